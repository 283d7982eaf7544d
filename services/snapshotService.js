import { joinLabels } from '../i18n/joinLabels';
import { buildTimerFields, SNAPSHOT_VERSION } from '../models/snapshot';
import { selectActiveSessions } from '../store/selectors';
import {
  selectHasLiveActivity,
  selectProgramsByRecentUse,
  selectTitledAppliance,
  selectTitledAppliances,
} from '../store/snapshotSelectors';

/** "Cotton on Washer 1". */
export const getProgramTitle = (state, program, t) =>
  t('system.programTitle', {
    program: program.name,
    appliance: selectTitledAppliance(state, program.applianceId).title,
  });

const buildProgram = (state, program, t) => ({
  id: program.id,
  title: getProgramTitle(state, program, t),
  name: program.name,
  applianceType: selectTitledAppliance(state, program.applianceId).type,
});

const buildSession = (state, session, appliance, t) => ({
  id: session.id,
  url: `appliancetimer://session/${session.id}`,
  applianceId: appliance.id,
  applianceName: appliance.title,
  applianceType: appliance.type,
  subtitle: joinLabels(
    session.programName ?? t(`kinds.${session.kind}`),
    session.note,
  ),
  hasLiveActivity: selectHasLiveActivity(state, session),
  ...buildTimerFields(session),
});

/** Returns everything that widgets, live activities, watches and voice display. It holds no null. */
const buildSnapshot = (state, t) => ({
  version: SNAPSHOT_VERSION,
  language: state.device.language,
  // Native code fills the placeholders, because their values depend on the clock.
  labels: t('system.labels', { returnObjects: true, skipInterpolation: true }),
  appliances: selectTitledAppliances(state).map(({ id, title }) => ({
    id,
    title,
  })),
  programs: selectProgramsByRecentUse(state).map(program =>
    buildProgram(state, program, t),
  ),
  sessions: selectActiveSessions(state).flatMap(session => {
    const appliance = selectTitledAppliance(state, session.applianceId);
    return appliance ? [buildSession(state, session, appliance, t)] : [];
  }),
});

export const publishSnapshot = ({ i18n, platform, store }) =>
  platform.systemIntegration.publishSnapshot(
    buildSnapshot(store.getState(), i18n.t),
  );

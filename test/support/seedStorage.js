import groupBy from 'lodash/groupBy';
import { isActive, isTerminal } from '../../models/session';
import { createRuntime } from '../../services/runtime';
import {
  buildSaveChange,
  changesReceived,
  sessionsImported,
} from '../../store/entitiesSlice';
import { selectCurrentHousehold } from '../../store/selectors';
import { settingsChanged } from '../../store/settingsSlice';
import { createFakePlatform } from '../fakes/fakePlatform';
import { buildHousehold } from './builders';

/** Fills empty `storage` through the app's own write paths, as an earlier launch would have. */
export const seedStorage = async (
  storage,
  {
    households = [buildHousehold()],
    appliances = [],
    programs = [],
    sessions = [],
    settings = {},
  },
) => {
  const runtime = createRuntime(
    createFakePlatform({ storage, isForeground: false }),
  );
  await runtime.launch();
  const { dispatch, getState } = runtime.store;
  const defaultId = selectCurrentHousehold(getState()).id;
  const entities = {
    households,
    appliances,
    programs,
    sessions: sessions.filter(isActive),
  };
  const changes = Object.entries(entities).flatMap(([collection, values]) =>
    values.map(value => buildSaveChange(collection, value)),
  );
  changes.push({ collection: 'households', id: defaultId, value: null });
  dispatch(changesReceived({ changes }));
  dispatch(
    settingsChanged({
      hasSeenWelcome: true,
      householdId: households[0].id,
      ...settings,
    }),
  );
  const history = groupBy(sessions.filter(isTerminal), 'householdId');
  for (const [householdId, rows] of Object.entries(history)) {
    await runtime.archive.writeSessions(householdId, rows);
    dispatch(sessionsImported(rows));
  }
  await runtime.flush();
  runtime.stop();
};

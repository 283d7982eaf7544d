import { joinLabels } from '../i18n/joinLabels';
import { ADJUSTMENT_STEP_MIN } from '../models/limits';
import { isFollowUp } from '../models/reminderPlan';
import { isActive } from '../models/session';
import { getFinishAt } from '../models/sessionTime';
import { selectSessionReminders } from '../store/reminderSelectors';
import {
  selectAppliance,
  selectIsStarter,
  selectSession,
} from '../store/selectors';

const buildActions = (t, canAdjust) => [
  { id: 'confirm', title: t('session.confirm') },
  ...(canAdjust
    ? [
        {
          id: 'addTime',
          title: t('session.addMinutes', { minutes: ADJUSTMENT_STEP_MIN }),
        },
      ]
    : []),
];

/**
 * Returns the text and buttons of a reminder, or null once its session has no
 * finish time. The body names the clock time, because Android may deliver it late.
 */
export const getReminderContent = (runtime, { sessionId, kind, fireAt }) => {
  const state = runtime.store.getState();
  const session = selectSession(state, sessionId);
  const appliance = selectAppliance(state, session?.applianceId);
  const finishAt = appliance && isActive(session) ? getFinishAt(session) : null;
  if (finishAt === null) {
    return null;
  }
  const { t } = runtime.i18n;
  const time = runtime.selectFormatters(state).formatMoment(finishAt, fireAt);
  const isFinished = kind === 'finish' || isFollowUp(kind);
  const nextReminder = selectSessionReminders(state, session, fireAt)[0];
  return {
    title: joinLabels(appliance.name, session.programName, session.note),
    body: t(`reminders.${isFollowUp(kind) ? 'followUp' : kind}`, { time }),
    channelName: t('reminders.channel'),
    isFinished,
    actions: isFinished ? buildActions(t, selectIsStarter(state, session)) : [],
    actionSets: [buildActions(t, true), buildActions(t, false)],
    supersededAt: nextReminder?.fireAt ?? null,
  };
};

import { limitReminders } from '../../models/reminderPlan';
import { deviceChanged } from '../../store/deviceSlice';
import { selectAllReminders } from '../../store/reminderSelectors';
import { selectActiveSessions } from '../../store/selectors';
import { getReminderContent } from '../reminderContent';
import { requestNotificationPermission } from '../reminderService';
import { PERSISTENT_FAILURE_COUNT } from './retryingTask';
import { startStoreWorker } from './storeWorker';

const isSameReminder = (first, second) =>
  first.sessionId === second.sessionId &&
  first.kind === second.kind &&
  first.fireAt === second.fireAt;

const includesReminder = (reminders, reminder) =>
  reminders.some(candidate => isSameReminder(candidate, reminder));

/** Keeps the system's pending and displayed notifications equal to the reminder plan. */
export const startReminderWorker = runtime => {
  const { notifier, store } = runtime;

  const hasCurrentText = reminder => {
    const content = getReminderContent(runtime, reminder);
    return reminder.title === content?.title && reminder.body === content?.body;
  };

  const requestPermissionOnce = () => {
    const { device, settings } = store.getState();
    if (device.isForeground && !settings.hasRequestedPermission) {
      // Not awaited: the system prompt stays open for as long as the user likes.
      store.dispatch(requestNotificationPermission()).catch(console.warn);
    }
  };

  const reconcileReminders = async () => {
    const [permissionStatus, pending, displayed] = await Promise.all([
      notifier.getPermissionStatus(),
      notifier.getScheduledReminders(),
      notifier.getDisplayedReminders(),
    ]);
    // Granting exact alarms does not upgrade the inexact ones that are already pending.
    const hasBecomeExact =
      store.getState().device.permissionStatus === 'inexact' &&
      permissionStatus === 'granted';
    store.dispatch(deviceChanged({ permissionStatus }));

    const nowMs = Date.now();
    const plan = selectAllReminders(store.getState(), -Infinity);
    // A due reminder stays: it is in the tray, or the system is about to deliver it.
    const due = plan.filter(({ fireAt }) => fireAt <= nowMs);
    const expected = limitReminders(
      plan.filter(({ fireAt }) => fireAt > nowMs),
    );
    const current = pending.filter(
      reminder =>
        !hasBecomeExact &&
        includesReminder(expected, reminder) &&
        hasCurrentText(reminder),
    );

    const obsolete = [...pending, ...displayed].filter(
      reminder => !includesReminder([...current, ...due], reminder),
    );
    for (const { id } of obsolete) {
      await notifier.cancelReminder(id);
    }
    const missing = expected.filter(item => !includesReminder(current, item));
    for (const { sessionId, kind, fireAt } of missing) {
      await notifier.scheduleReminder(sessionId, kind, fireAt);
    }
    if (expected.length > 0) {
      requestPermissionOnce();
    }
  };

  return startStoreWorker({
    store,
    selectInputs: state => [
      selectActiveSessions(state),
      state.entities.households,
      state.settings.reminderModes,
      state.device.isForeground,
      state.device.permissionStatus,
      runtime.selectFormatters(state),
    ],
    reconcile: reconcileReminders,
    onSettled: failureCount =>
      store.dispatch(
        deviceChanged({
          areRemindersFailing: failureCount >= PERSISTENT_FAILURE_COUNT,
        }),
      ),
  });
};

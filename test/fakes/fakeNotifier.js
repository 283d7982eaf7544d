import { getReminderId } from '../../models/reminderPlan';

/**
 * An in-memory notification system. It outlives a runtime, as the real one
 * outlives a process, and delivers each reminder when the clock reaches it.
 */
export const createFakeNotifier = ({
  permissionStatus = 'granted',
  permissionAnswer = 'granted',
} = {}) => {
  const scheduled = new Map();
  const displayed = new Map();
  const deliveryLog = [];
  const listeners = new Set();
  const system = { permissionStatus, settingsOpenCount: 0, error: null };
  let onAppAction;

  const notifyListeners = () => listeners.forEach(listener => listener());

  const deliverDueReminders = () =>
    [...scheduled.values()]
      .filter(({ fireAt }) => fireAt <= Date.now())
      .sort((first, second) => first.fireAt - second.fireAt)
      .forEach(reminder => {
        scheduled.delete(reminder.id);
        displayed.set(reminder.id, reminder);
        deliveryLog.push(reminder);
        notifyListeners();
      });

  const listAfterDelivery = reminders => {
    deliverDueReminders();
    return [...reminders.values()].sort(
      (first, second) => first.fireAt - second.fireAt,
    );
  };

  const createNotifier = ({ getReminderContent, onAction }) => {
    onAppAction = onAction;
    return {
      scheduleReminder: async (sessionId, kind, fireAt) => {
        if (system.error) {
          throw system.error;
        }
        const content = getReminderContent({ sessionId, kind, fireAt });
        const isAllowed = ['granted', 'inexact'].includes(
          system.permissionStatus,
        );
        if (!content || !isAllowed) {
          return null;
        }
        const id = getReminderId(sessionId, kind);
        scheduled.set(id, { id, sessionId, kind, fireAt, ...content });
        return id;
      },
      cancelReminder: async id => {
        scheduled.delete(id);
        displayed.delete(id);
        notifyListeners();
      },
      getScheduledReminders: async () => listAfterDelivery(scheduled),
      getDisplayedReminders: async () => listAfterDelivery(displayed),
      getPermissionStatus: async () => system.permissionStatus,
      requestPermission: async () => {
        if (system.permissionStatus === 'undetermined') {
          system.permissionStatus = permissionAnswer;
        }
      },
      openSettings: async () => {
        system.settingsOpenCount += 1;
      },
    };
  };

  return {
    createNotifier,
    /** Assign permissionStatus or error to change how the system answers. */
    system,
    deliverDueReminders,
    getScheduledReminders: () =>
      listAfterDelivery(scheduled).map(({ sessionId, kind, fireAt }) => ({
        sessionId,
        kind,
        fireAt,
      })),
    getScheduledNotifications: () => listAfterDelivery(scheduled),
    getDisplayedNotifications: () => listAfterDelivery(displayed),
    getDeliveredNotifications: () => listAfterDelivery(deliveryLog),
    /** action is 'open', or the id of one of the notification's actions. */
    pressNotification: ({ id, sessionId }, action) => {
      displayed.delete(id);
      notifyListeners();
      return onAppAction({ action, sessionId });
    },
    dismissNotification: ({ id }) => {
      displayed.delete(id);
      notifyListeners();
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};

import escapeHtml from 'lodash/escape';
import { Linking, Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';
import { getReminderId } from '../models/reminderPlan';
import { COLORS } from '../theme';

const CHANNEL_ID = 'reminders';

const getPermissionStatus = async () => {
  const { android, authorizationStatus } =
    await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  if (
    authorizationStatus === AuthorizationStatus.DENIED ||
    (await notifee.isChannelBlocked(CHANNEL_ID))
  ) {
    return 'denied';
  }
  return android.alarm === AndroidNotificationSetting.DISABLED
    ? 'inexact'
    : 'granted';
};

const openSettings = async () => {
  if (Platform.OS === 'ios') {
    await Linking.openSettings();
  } else if ((await getPermissionStatus()) === 'inexact') {
    await notifee.openAlarmPermissionSettings();
  } else {
    await notifee.openNotificationSettings();
  }
};

const buildAndroidFields = async (content, fireAt) => {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: content.channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    // The library renders both as HTML on Android.
    title: escapeHtml(content.title),
    body: escapeHtml(content.body),
    android: {
      channelId: CHANNEL_ID,
      category: AndroidCategory.REMINDER,
      smallIcon: 'ic_notification',
      color: COLORS.light.primary,
      pressAction: { id: 'default', launchActivity: 'default' },
      actions: content.actions.map(({ id, title }) => ({
        title,
        pressAction: { id },
      })),
      ...(content.supersededAt && {
        timeoutAfter: content.supersededAt - fireAt,
      }),
    },
  };
};

const getCategoryId = actions => actions.map(({ id }) => id).join('+');

const buildIosFields = async (content, sessionId) => {
  // iOS takes a notification's buttons from a category, and replaces all categories at once.
  await notifee.setNotificationCategories(
    content.actionSets.map(actions => ({
      id: getCategoryId(actions),
      actions,
    })),
  );
  return {
    title: content.title,
    body: content.body,
    ios: {
      threadId: sessionId,
      sound: 'default',
      interruptionLevel: content.isFinished ? 'timeSensitive' : 'active',
      ...(content.isFinished && { categoryId: getCategoryId(content.actions) }),
    },
  };
};

const toReminders = entries =>
  entries
    .map(({ notification }) => notification)
    .filter(({ data }) => data?.kind)
    .map(({ id, data }) => ({ ...data, id, fireAt: Number(data.fireAt) }));

const subscribeToActions = onAction => {
  const reportAction = async ({ notification, pressAction }) => {
    if (notification?.data?.kind) {
      const actionId = pressAction?.id ?? 'default';
      await onAction({
        action: actionId === 'default' ? 'open' : actionId,
        sessionId: notification.data.sessionId,
      });
    }
  };
  const handleEvent = async ({ type, detail }) => {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
      await reportAction(detail);
    }
  };
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // A button press also arrives as an event, and must not be applied twice.
  notifee.getInitialNotification().then(initial => {
    if (initial?.pressAction?.id === 'default') {
      reportAction(initial);
    }
  });
};

/** The Notifier on react-native-notify-kit. onAction receives { action, sessionId }. */
export const createNotifier = ({ getReminderContent, onAction }) => {
  subscribeToActions(onAction);

  /** Resolves to the reminder's id, or to null when it cannot or need not be shown. */
  const scheduleReminder = async (sessionId, kind, fireAt) => {
    const permissionStatus = await getPermissionStatus();
    const content = getReminderContent({ sessionId, kind, fireAt });
    if (!content || ['denied', 'undetermined'].includes(permissionStatus)) {
      return null;
    }
    const fields = await (Platform.OS === 'ios'
      ? buildIosFields(content, sessionId)
      : buildAndroidFields(content, fireAt));
    // iOS drops the fraction of a second, which would announce the finish early.
    const timestamp = Math.ceil(fireAt / 1000) * 1000;
    if (timestamp <= Date.now()) {
      return null;
    }
    const { title, body } = content;
    return notifee.createTriggerNotification(
      {
        id: getReminderId(sessionId, kind),
        data: { sessionId, kind, fireAt: String(fireAt), title, body },
        ...fields,
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp,
        // Doze delays the other alarm types to one in nine minutes.
        alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
      },
    );
  };

  return {
    scheduleReminder,
    cancelReminder: id => notifee.cancelNotification(id),
    getScheduledReminders: async () =>
      toReminders(await notifee.getTriggerNotifications()),
    getDisplayedReminders: async () =>
      toReminders(await notifee.getDisplayedNotifications()),
    getPermissionStatus,
    requestPermission: () => notifee.requestPermission(),
    openSettings,
  };
};

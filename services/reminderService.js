import { ADJUSTMENT_STEP_MIN } from '../models/limits';
import { deviceChanged } from '../store/deviceSlice';
import { settingsChanged } from '../store/settingsSlice';
import { openSession } from './selectionService';
import { adjustSessionDuration, confirmSession } from './sessionService';

export const requestNotificationPermission =
  () =>
  async (dispatch, getState, { notifier }) => {
    dispatch(settingsChanged({ hasRequestedPermission: true }));
    await notifier.requestPermission();
    const permissionStatus = await notifier.getPermissionStatus();
    dispatch(deviceChanged({ permissionStatus }));
  };

export const openNotificationSettings =
  () =>
  (dispatch, getState, { notifier }) =>
    notifier.openSettings();

const REMINDER_ACTIONS = {
  open: openSession,
  confirm: confirmSession,
  addTime: sessionId =>
    adjustSessionDuration(sessionId, { deltaSec: ADJUSTMENT_STEP_MIN * 60 }),
};

/** The system may end a background launch as soon as the returned promise resolves. */
export const handleReminderAction = async (runtime, { action, sessionId }) => {
  if (await runtime.launch()) {
    runtime.store.dispatch(REMINDER_ACTIONS[action](sessionId));
    await runtime.flush();
  }
};

import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { openNotificationSettings } from '../../services/reminderService';
import { selectAreRemindersOn } from '../../store/reminderSelectors';
import { selectHousehold } from '../../store/selectors';
import { reminderModeChanged } from '../../store/settingsSlice';
import Banner from '../common/Banner';
import SwitchRow from '../common/SwitchRow';

/** The permission banner, and in a shared household the switch for this device's reminders. */
const ReminderControls = ({ session }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const permissionStatus = useSelector(state => state.device.permissionStatus);
  const isOn = useSelector(state => selectAreRemindersOn(state, session));
  const isShared = useSelector(
    state => selectHousehold(state, session.householdId).isShared,
  );
  const setReminders = isTurnedOn =>
    dispatch(
      reminderModeChanged({
        sessionId: session.id,
        mode: isTurnedOn ? 'on' : 'off',
      }),
    );
  return (
    <>
      {isOn && ['denied', 'inexact'].includes(permissionStatus) && (
        <Banner
          icon="notifications-off-outline"
          message={t(`permission.banner.${permissionStatus}`)}
          action={{
            label: t('permission.openSettings'),
            onPress: () => dispatch(openNotificationSettings()),
          }}
        />
      )}
      {isShared && (
        <SwitchRow
          title={t('session.remindMe')}
          isOn={isOn}
          onChange={setReminders}
        />
      )}
    </>
  );
};

export default ReminderControls;

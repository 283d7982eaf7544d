import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useDisplayStatus } from '../../hooks/useClockValue';
import { openAppliance, openSession } from '../../services/selectionService';
import {
  confirmSession,
  pauseSession,
  resumeSession,
  stopSession,
} from '../../services/sessionService';
import { startLastTimer } from '../../services/startService';
import { selectIsStarter } from '../../store/selectors';
import IconButton from '../common/IconButton';
import ProgressRing from '../timer/ProgressRing';
import { STATUS_COLORS } from '../timer/statusColors';

const RING_SIZE = 54;

/** `run` takes the session's id, or the appliance's when it is idle. */
const ACTIONS = {
  open: { icon: 'play', run: openAppliance },
  start: { icon: 'play', run: startLastTimer, haptic: 'start' },
  view: { icon: 'chevron-forward', run: openSession },
  pause: { icon: 'pause', run: pauseSession },
  resume: { icon: 'play', run: resumeSession },
  stop: { icon: 'stop', run: stopSession },
  confirm: { icon: 'checkmark', run: confirmSession, haptic: 'confirm' },
};

const getActionName = ({ status, session, isStarter, lastTimerName }) => {
  if (status === 'idle') {
    return lastTimerName ? 'start' : 'open';
  }
  if (status === 'awaitingConfirm' || status === 'overdue') {
    return 'confirm';
  }
  if (!isStarter) {
    return 'view';
  }
  if (status === 'paused') {
    return 'resume';
  }
  return session.kind === 'measure' ? 'stop' : 'pause';
};

const CardButton = ({ appliance, session, lastTimerName }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const status = useDisplayStatus(session);
  const isStarter = useSelector(
    state => Boolean(session) && selectIsStarter(state, session),
  );
  const actionName = getActionName({
    status,
    session,
    isStarter,
    lastTimerName,
  });
  const { icon, run, haptic } = ACTIONS[actionName];
  const { accent, onAccent } = STATUS_COLORS[status];
  const hasRing = Boolean(session?.plannedSec) && actionName !== 'confirm';

  return (
    <View style={styles.container}>
      {hasRing && (
        <ProgressRing
          session={session}
          size={RING_SIZE}
          thickness={6}
          color={accent}
        />
      )}
      <IconButton
        ignoresDoubleTap
        icon={icon}
        label={t(`card.actions.${actionName}`, {
          name: appliance.name,
          program: lastTimerName,
        })}
        size={hasRing ? RING_SIZE : 48}
        iconSize={actionName === 'confirm' ? 26 : 20}
        fill={hasRing ? 'transparent' : accent}
        color={hasRing ? 'text' : onAccent}
        haptic={haptic}
        onPress={() => dispatch(run(session?.id ?? appliance.id))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { position: 'absolute', right: 12, bottom: 14 },
});

export default CardButton;

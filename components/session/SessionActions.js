import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { useStarterName } from '../../hooks/useSessionLabels';
import {
  cancelSession,
  confirmSession,
  finishSession,
  pauseSession,
  resumeSession,
  stopSession,
} from '../../services/sessionService';
import ConfirmDialog from '../common/ConfirmDialog';
import PillButton from '../common/PillButton';
import WrapRow from '../common/WrapRow';

/** The buttons that the session's status and the user's role allow. */
const SessionActions = ({ session, isFinished, isStarter }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const starterName = useStarterName(session);
  const [isAsking, setIsAsking] = useState(false);
  const bindService = service => () => dispatch(service(session.id));

  if (isFinished || !isStarter) {
    return (
      <>
        <PillButton
          icon="checkmark"
          label={t('session.confirm')}
          variant={isFinished ? 'primary' : 'secondary'}
          haptic="confirm"
          onPress={
            isFinished ? bindService(confirmSession) : () => setIsAsking(true)
          }
        />
        {isStarter && (
          <PillButton
            ignoresDoubleTap
            variant="quiet"
            label={t('session.discard')}
            onPress={bindService(cancelSession)}
          />
        )}
        {isAsking && (
          <ConfirmDialog
            title={t('session.confirmEarlyTitle')}
            message={t('session.confirmEarlyMessage', { name: starterName })}
            confirmLabel={t('session.confirm')}
            onConfirm={bindService(finishSession)}
            onClose={() => setIsAsking(false)}
          />
        )}
      </>
    );
  }

  const isPaused = session.status === 'paused';
  const isMeasure = session.kind === 'measure';
  const pauseButton = (
    <PillButton
      ignoresDoubleTap
      icon={isPaused ? 'play' : 'pause'}
      label={isPaused ? t('session.resume') : t('session.pause')}
      variant={isMeasure ? 'secondary' : 'primary'}
      style={styles.rowButton}
      onPress={bindService(isPaused ? resumeSession : pauseSession)}
    />
  );
  const cancelProps = {
    ignoresDoubleTap: true,
    label: t('session.cancel'),
    onPress: bindService(cancelSession),
  };

  return isMeasure ? (
    <>
      <WrapRow>
        {pauseButton}
        <PillButton
          ignoresDoubleTap
          icon="stop"
          label={t('session.stop')}
          style={styles.rowButton}
          onPress={bindService(stopSession)}
        />
      </WrapRow>
      <PillButton variant="quiet" {...cancelProps} />
    </>
  ) : (
    <>
      <WrapRow>
        <PillButton
          variant="secondary"
          style={styles.rowButton}
          {...cancelProps}
        />
        {pauseButton}
      </WrapRow>
      <PillButton
        variant="text"
        label={t('session.finishNow')}
        haptic="confirm"
        onPress={bindService(finishSession)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  rowButton: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});

export default SessionActions;

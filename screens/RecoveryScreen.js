import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../components/common/ConfirmDialog';
import EmptyState from '../components/common/EmptyState';
import FieldError from '../components/common/FieldError';
import PillButton from '../components/common/PillButton';
import PlainScreen from '../components/common/PlainScreen';
import { useRuntime } from '../context/RuntimeContext';

/** reason is 'crash' or the reason of a StoredDataError. */
const RecoveryScreen = ({ reason, onRetry }) => {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [isAsking, setIsAsking] = useState(false);
  const [error, setError] = useState();

  const startOver = () => {
    setIsAsking(false);
    runtime
      .launchWithoutCorruptState()
      .catch(() => setError('backup.errors.failed'));
  };

  return (
    <PlainScreen>
      <EmptyState
        badgeIcon="construct"
        title={t(`recovery.${reason}.title`)}
        message={t(`recovery.${reason}.message`)}
        action={{ label: t('common.tryAgain'), onPress: onRetry }}
      >
        {reason === 'corrupt' && (
          <PillButton
            variant="quiet"
            label={t('recovery.startOver')}
            onPress={() => setIsAsking(true)}
          />
        )}
        <FieldError error={error} />
      </EmptyState>
      {isAsking && (
        <ConfirmDialog
          isDestructive
          title={t('recovery.startOverTitle')}
          message={t('recovery.startOverMessage')}
          confirmLabel={t('recovery.startOver')}
          onConfirm={startOver}
          onClose={() => setIsAsking(false)}
        />
      )}
    </PlainScreen>
  );
};

export default RecoveryScreen;

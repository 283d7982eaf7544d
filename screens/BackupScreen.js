import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import RestorePreview from '../components/backup/RestorePreview';
import AppText from '../components/common/AppText';
import Banner from '../components/common/Banner';
import LinearProgress from '../components/common/LinearProgress';
import Panel from '../components/common/Panel';
import PillButton from '../components/common/PillButton';
import Screen from '../components/common/Screen';
import ScrollContent from '../components/common/ScrollContent';
import { BackupError } from '../models/backup';
import {
  createBackup,
  readBackup,
  restoreHouseholds,
} from '../services/backupService';
import { snackbarShown } from '../store/noticesSlice';

const BackupScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [progress, setProgress] = useState(null);
  const [errorReason, setErrorReason] = useState(null);
  const [backup, setBackup] = useState(null);
  const isBusy = progress !== null;

  const runWithProgress = async operation => {
    setErrorReason(null);
    setProgress(0);
    try {
      await operation();
    } catch (error) {
      setErrorReason(error instanceof BackupError ? error.reason : 'failed');
    }
    setProgress(null);
  };

  const handleCreate = () =>
    runWithProgress(async () => {
      if (await dispatch(createBackup(setProgress))) {
        dispatch(snackbarShown({ messageKey: 'backup.saved' }));
      }
    });

  const handleChooseFile = () =>
    runWithProgress(async () =>
      setBackup(await dispatch(readBackup(setProgress))),
    );

  const handleRestore = households =>
    runWithProgress(async () => {
      setBackup(null);
      await dispatch(restoreHouseholds(households, setProgress));
      dispatch(
        snackbarShown({
          messageKey: 'backup.restored',
          values: { count: households.length },
        }),
      );
    });

  return (
    <Screen title={t('backup.title')} onBack={navigation.goBack}>
      <ScrollContent>
        {errorReason && (
          <Banner tone="danger" message={t(`backup.errors.${errorReason}`)} />
        )}
        {isBusy && (
          <Panel title={t('backup.working')}>
            <LinearProgress label={t('backup.working')} progress={progress} />
          </Panel>
        )}
        {backup ? (
          <RestorePreview
            backup={backup}
            onRestore={handleRestore}
            onCancel={() => setBackup(null)}
          />
        ) : (
          <>
            <Panel title={t('backup.createTitle')}>
              <AppText color="textSecondary">
                {t('backup.createMessage')}
              </AppText>
              <PillButton
                icon="download-outline"
                label={t('backup.create')}
                disabled={isBusy}
                onPress={handleCreate}
              />
            </Panel>
            <Panel title={t('backup.restoreTitle')}>
              <AppText color="textSecondary">
                {t('backup.restoreMessage')}
              </AppText>
              <PillButton
                variant="secondary"
                icon="document-outline"
                label={t('backup.chooseFile')}
                disabled={isBusy}
                onPress={handleChooseFile}
              />
            </Panel>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
};

export default BackupScreen;

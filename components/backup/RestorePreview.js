import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../hooks/useFormatters';
import { joinLabels } from '../../i18n/joinLabels';
import { selectIsOnDevice } from '../../services/backupService';
import { SPACING } from '../../theme';
import AppText from '../common/AppText';
import ChipGroup from '../common/ChipGroup';
import ListRow from '../common/ListRow';
import Panel from '../common/Panel';
import PillButton from '../common/PillButton';

/** What a backup would add. onRestore receives the households that the user has not skipped. */
const RestorePreview = ({ backup, onRestore, onCancel }) => {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const todayMs = useToday();
  const [isCopiedById, setIsCopiedById] = useState({});
  const idsOnDevice = useSelector(
    state =>
      backup.households
        .filter(household => selectIsOnDevice(state, household))
        .map(({ id }) => id),
    shallowEqual,
  );
  const addedHouseholds = backup.households.filter(
    ({ id }) => !idsOnDevice.includes(id) || isCopiedById[id],
  );

  return (
    <Panel
      title={t('backup.previewTitle', {
        date: formatDayAndTime(backup.createdAt, todayMs),
      })}
    >
      {backup.households.map(({ id, name, appliances, sessions }) => (
        <View key={id} style={styles.household}>
          <ListRow
            accessible
            fill="background"
            icon={idsOnDevice.includes(id) ? 'home-outline' : 'add-circle'}
            title={name}
            subtitle={joinLabels(
              t('households.applianceCount', { count: appliances.length }),
              t('statistics.sessionCount', { count: sessions.length }),
              idsOnDevice.includes(id)
                ? t('backup.onDevice')
                : t('backup.willAdd'),
            )}
          />
          {idsOnDevice.includes(id) && (
            <ChipGroup
              label={name}
              value={Boolean(isCopiedById[id])}
              options={[
                { value: false, label: t('backup.skip') },
                { value: true, label: t('backup.addCopy') },
              ]}
              onChange={isCopied =>
                setIsCopiedById({ ...isCopiedById, [id]: isCopied })
              }
            />
          )}
        </View>
      ))}
      {addedHouseholds.length === 0 && (
        <AppText color="textSecondary">{t('backup.nothingToAdd')}</AppText>
      )}
      <PillButton
        ignoresDoubleTap
        label={t('backup.restore')}
        disabled={addedHouseholds.length === 0}
        onPress={() => onRestore(addedHouseholds)}
      />
      <PillButton
        variant="quiet"
        label={t('common.cancel')}
        onPress={onCancel}
      />
    </Panel>
  );
};

const styles = StyleSheet.create({
  household: { gap: SPACING.tight },
});

export default RestorePreview;

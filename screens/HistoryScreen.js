import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import ChipGroup from '../components/common/ChipGroup';
import Screen from '../components/common/Screen';
import HistoryList from '../components/history/HistoryList';
import HouseholdSwitcher from '../components/home/HouseholdSwitcher';
import { useDraft } from '../hooks/useDraft';
import { selectAppliances, selectCurrentHousehold } from '../store/selectors';
import { CONTENT_COLUMN, SPACING } from '../theme';

const HistoryScreen = () => {
  const { t } = useTranslation();
  const householdId = useSelector(selectCurrentHousehold).id;
  const appliances = useSelector(state => selectAppliances(state, householdId));
  const [filter, changeFilter] = useDraft('historyFilter', {});
  const applianceId =
    appliances.find(({ id }) => id === filter.applianceId)?.id ?? null;

  return (
    <Screen headerContent={<HouseholdSwitcher title={t('tabs.History')} />}>
      <View style={styles.filter}>
        {appliances.length > 0 && (
          <ScrollView horizontal showsHorizontalScrollIndicator={false}>
            <ChipGroup
              label={t('history.filter')}
              value={applianceId}
              options={[
                { value: null, label: t('history.all') },
                ...appliances.map(({ id, name }) => ({
                  value: id,
                  label: name,
                })),
              ]}
              style={styles.chips}
              chipStyle={styles.chip}
              onChange={id => changeFilter({ applianceId: id })}
            />
          </ScrollView>
        )}
      </View>
      <HistoryList
        key={`${householdId}:${applianceId}`}
        householdId={householdId}
        applianceId={applianceId}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  filter: {
    ...CONTENT_COLUMN,
    paddingTop: SPACING.gutter,
    paddingBottom: SPACING.tight,
  },
  chips: { flexWrap: 'nowrap', paddingHorizontal: SPACING.gutter },
  chip: { flexGrow: 0, paddingHorizontal: SPACING.gutter },
});

export default HistoryScreen;

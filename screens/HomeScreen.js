import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import SyncBanner from '../components/account/SyncBanner';
import EmptyState from '../components/common/EmptyState';
import Grid from '../components/common/Grid';
import IconButton from '../components/common/IconButton';
import PillButton from '../components/common/PillButton';
import Screen from '../components/common/Screen';
import ScrollContent from '../components/common/ScrollContent';
import ApplianceCard from '../components/home/ApplianceCard';
import HouseholdSwitcher from '../components/home/HouseholdSwitcher';
import { useLayout } from '../context/LayoutContext';
import { useHouseholdDialog } from '../hooks/useHouseholdDialog';
import {
  selectAppliances,
  selectCurrentHousehold,
  selectIsOwner,
  selectSelectedApplianceId,
} from '../store/selectors';
import { SPACING } from '../theme';

const MIN_CARD_WIDTH = 158;

const HomeScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isTwoPane } = useLayout();
  const [, setDialog] = useHouseholdDialog();
  const householdId = useSelector(selectCurrentHousehold).id;
  const appliances = useSelector(state => selectAppliances(state, householdId));
  const isOwner = useSelector(state => selectIsOwner(state, householdId));
  const selectedId = useSelector(state =>
    isTwoPane ? selectSelectedApplianceId(state) : null,
  );
  const addAppliance = () =>
    navigation.navigate('ApplianceEditor', { householdId });

  return (
    <Screen
      headerContent={<HouseholdSwitcher />}
      action={
        isOwner && (
          <IconButton
            icon="add"
            label={t('home.addAppliance')}
            size={48}
            iconSize={26}
            fill="headerButton"
            color="onHeaderButton"
            style={styles.addButton}
            onPress={addAppliance}
          />
        )
      }
    >
      <ScrollContent contentStyle={styles.content}>
        <SyncBanner />
        {appliances.length === 0 ? (
          <EmptyState
            badgeIcon={isOwner ? 'add' : 'people'}
            message={isOwner ? t('home.emptyMessage') : t('home.noAppliances')}
            action={
              isOwner && { label: t('home.addFirst'), onPress: addAppliance }
            }
          />
        ) : (
          <Grid
            items={appliances}
            minColumnWidth={MIN_CARD_WIDTH}
            getKey={appliance => appliance.id}
            renderItem={(appliance, width) => (
              <ApplianceCard
                appliance={appliance}
                width={width}
                isSelected={appliance.id === selectedId}
              />
            )}
          />
        )}
        {isOwner && appliances.length > 1 && (
          <PillButton
            variant="quiet"
            icon="swap-vertical"
            label={t('home.reorder')}
            onPress={() => setDialog('reorder')}
          />
        )}
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { maxWidth: '100%' },
  addButton: { marginRight: SPACING.tight },
});

export default HomeScreen;

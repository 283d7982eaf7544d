import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useSessionCount } from '../../hooks/useSessionCount';
import { joinLabels } from '../../i18n/joinLabels';
import { switchHousehold } from '../../services/householdService';
import { selectHouseholds } from '../../store/selectors';
import { SPACING } from '../../theme';
import ConfirmDialog from '../common/ConfirmDialog';
import RadioRow from '../common/RadioRow';
import AttentionDot from './AttentionDot';

const HouseholdOption = ({ household, ...props }) => {
  const { t } = useTranslation();
  const count = useSessionCount('awaitingConfirm', id => id === household.id);
  return (
    <RadioRow
      fill="background"
      title={household.name}
      // Every household starts with the same name, so a joined one may differ only in this.
      subtitle={joinLabels(
        household.isShared && t('members.shared'),
        count && t('home.toConfirm', { count }),
      )}
      trailing={count > 0 && <AttentionDot />}
      {...props}
    />
  );
};

const SwitchDialog = ({ householdId, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const households = useSelector(selectHouseholds);
  return (
    <ConfirmDialog
      title={t('households.switchTitle')}
      cancelLabel={t('common.close')}
      confirmLabel={t('households.manage')}
      onConfirm={() => {
        onClose();
        navigation.navigate('Households');
      }}
      onClose={onClose}
    >
      <View
        role="radiogroup"
        aria-label={t('households.title')}
        style={styles.options}
      >
        {households.map(household => (
          <HouseholdOption
            key={household.id}
            household={household}
            isSelected={household.id === householdId}
            onPress={() => {
              onClose();
              dispatch(switchHousehold(household.id));
            }}
          />
        ))}
      </View>
    </ConfirmDialog>
  );
};

const styles = StyleSheet.create({
  options: { gap: SPACING.tight },
});

export default SwitchDialog;

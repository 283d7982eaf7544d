import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useHouseholdDialog } from '../../hooks/useHouseholdDialog';
import { useSessionCount } from '../../hooks/useSessionCount';
import { selectCurrentHousehold } from '../../store/selectors';
import { SIZES } from '../../theme';
import HeaderText from '../common/HeaderText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import AttentionDot from './AttentionDot';
import HouseholdSummary from './HouseholdSummary';

/** The header of a tab: the household's name under `title`, or as the title over its summary. */
const HouseholdSwitcher = ({ title }) => {
  const { t } = useTranslation();
  const [, setDialog] = useHouseholdDialog();
  const household = useSelector(selectCurrentHousehold);
  const isOtherWaiting =
    useSessionCount('awaitingConfirm', id => id !== household.id) > 0;
  const color = title ? 'onHeaderSecondary' : 'onHeader';
  const label = [
    t('households.switchLabel', { name: household.name }),
    isOtherWaiting && t('households.otherWaiting'),
  ];
  return (
    <View>
      {title && <HeaderText role="heading">{title}</HeaderText>}
      <Touchable
        aria-label={label.filter(Boolean).join(', ')}
        style={[styles.button, title ? styles.asSubtitle : styles.asTitle]}
        onPress={() => setDialog('switch')}
      >
        <HeaderText isSubtitle={Boolean(title)}>{household.name}</HeaderText>
        <Icon name="chevron-down" size={title ? 13 : 18} color={color} />
        {isOtherWaiting && <AttentionDot />}
      </Touchable>
      {!title && <HouseholdSummary householdId={household.id} />}
    </View>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  // The touch target reaches beyond the text, without moving the line next to it.
  asTitle: { paddingVertical: 6, marginVertical: -6 },
  asSubtitle: { paddingVertical: 13, marginVertical: -13 },
});

export default HouseholdSwitcher;

import { StyleSheet } from 'react-native';
import { useLayout } from '../../context/LayoutContext';
import { RADIUS, SIZES } from '../../theme';
import AppText from './AppText';
import Touchable from './Touchable';

const Chip = ({ label, isSelected, style, ...props }) => (
  <Touchable
    fill={isSelected ? 'primary' : 'surfaceRaised'}
    style={[styles.chip, useLayout().isNarrow && styles.narrowChip, style]}
    {...props}
  >
    <AppText
      variant={isSelected ? 'strong' : 'label'}
      color={isSelected ? 'onPrimary' : 'text'}
      isCentered
      style={styles.label}
    >
      {label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  chip: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    flexGrow: 1,
    borderRadius: RADIUS.full,
    paddingHorizontal: 10,
    paddingVertical: 4,
    justifyContent: 'center',
  },
  // Keeps three tabs or four presets in one row at 320 dp.
  narrowChip: { paddingHorizontal: 6 },
  label: { fontSize: 14 },
});

export default Chip;

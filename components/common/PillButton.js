import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from '../../context/ThemeContext';
import { RADIUS, SIZES, SPACING } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', color: 'onPrimary' },
  secondary: { fill: 'surfaceRaised', color: 'text' },
  danger: { fill: 'dangerText', color: 'onDanger' },
  text: { fill: 'transparent', color: 'primary' },
  quiet: { fill: 'transparent', color: 'textSecondary' },
  dangerText: { fill: 'transparent', color: 'dangerText' },
};

const PillButton = ({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isBusy,
  disabled,
  style,
  ...props
}) => {
  const colors = useColors();
  const { fill, color } = VARIANTS[variant];
  return (
    <Touchable
      fill={fill}
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        (isCompact || fill === 'transparent') && styles.compact,
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && <Icon name={icon} color={color} size={18} />}
      <AppText variant="strong" color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    borderRadius: RADIUS.full,
    paddingHorizontal: 20,
    paddingVertical: SPACING.tight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tight,
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.gutter },
  label: { flexShrink: 1 },
});

export default PillButton;

import { StyleSheet } from 'react-native';
import { SIZES } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A line of text that can be pressed, aligned with the text around it. */
const InlineButton = ({
  label,
  icon,
  hasChevron,
  variant = 'body',
  color = 'textSecondary',
  ...props
}) => (
  <Touchable aria-label={label} style={styles.button} {...props}>
    {icon && <Icon name={icon} size={16} color={color} />}
    <AppText variant={variant} color={color} style={styles.label}>
      {label}
    </AppText>
    {hasChevron && <Icon name="chevron-down" size={14} color={color} />}
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
  },
  label: { flexShrink: 1 },
});

export default InlineButton;

import { StyleSheet } from 'react-native';
import { RADIUS, SIZES } from '../../theme';
import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({
  icon,
  label,
  color,
  size = SIZES.touchTarget,
  iconSize = 22,
  style,
  ...props
}) => (
  <Touchable
    aria-label={label}
    style={[styles.button, { width: size, height: size }, style]}
    {...props}
  >
    <Icon name={icon} size={iconSize} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default IconButton;

import { Pressable, StyleSheet } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { useColors } from '../../context/ThemeContext';

const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS = 24;

// Shared, because the second tap lands on whichever control replaced the first.
let guardedTap = null;

const isSecondTap = tap =>
  guardedTap !== null &&
  Math.abs(tap.timeMs - guardedTap.timeMs) < DOUBLE_TAP_INTERVAL_MS &&
  Math.hypot(tap.x - guardedTap.x, tap.y - guardedTap.y) < DOUBLE_TAP_RADIUS;

/**
 * The base of every control. `fill` names a theme color. Set ignoresDoubleTap
 * when a press changes what is under the finger; `haptic` implies it.
 */
const Touchable = ({
  role = 'button',
  fill = 'transparent',
  haptic,
  ignoresDoubleTap = Boolean(haptic),
  onPress,
  disabled,
  style,
  pressedStyle = styles.pressed,
  ...props
}) => {
  const colors = useColors();
  const { platform } = useRuntime();

  const handlePress = event => {
    const { pageX, pageY } = event?.nativeEvent ?? {};
    // A keyboard or screen reader reports no position, and never double-taps.
    const tap = { x: pageX || NaN, y: pageY, timeMs: Date.now() };
    if (isSecondTap(tap)) {
      return;
    }
    guardedTap = ignoresDoubleTap ? tap : null;
    if (haptic) {
      platform.triggerHaptic(haptic);
    }
    onPress();
  };

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [
        { backgroundColor: colors[fill] },
        style,
        pressed && pressedStyle,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});

export default Touchable;

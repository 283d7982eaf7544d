import { StyleSheet, View } from 'react-native';
import { useColors } from '../../context/ThemeContext';
import { RADIUS } from '../../theme';
import Touchable from './Touchable';

/**
 * A pressable card that a screen reader hears as the one sentence in
 * spokenParts. Its ticking content stays outside the button, and hidden.
 */
const SummaryButton = ({ spokenParts, fill, onPress, style, children }) => {
  const colors = useColors();
  return (
    <View testID="summary" style={styles.container}>
      <View
        aria-hidden
        style={[
          styles.container,
          styles.shape,
          { backgroundColor: colors[fill] },
          style,
        ]}
      >
        {children}
      </View>
      <Touchable
        aria-label={spokenParts.filter(Boolean).join(', ')}
        style={[StyleSheet.absoluteFill, styles.shape]}
        pressedStyle={{ backgroundColor: colors.pressedOverlay }}
        onPress={onPress}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  shape: { borderRadius: RADIUS.card },
});

export default SummaryButton;

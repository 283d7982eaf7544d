import { StyleSheet, View } from 'react-native';
import { useColors } from '../../context/ThemeContext';
import { RADIUS } from '../../theme';
import ApplianceIllustration from './ApplianceIllustration';

const WelcomeIllustration = ({ size }) => (
  <View
    style={[
      styles.circle,
      {
        width: size,
        height: size,
        backgroundColor: useColors().runningSurface,
      },
    ]}
  >
    <View style={[styles.side, styles.left]}>
      <ApplianceIllustration type="oven" size={size * 0.41} />
    </View>
    <View style={[styles.side, styles.right]}>
      <ApplianceIllustration type="dishwasher" size={size * 0.41} />
    </View>
    <View style={styles.center}>
      <ApplianceIllustration type="washer" size={size * 0.62} isRunning />
    </View>
  </View>
);

const styles = StyleSheet.create({
  circle: { borderRadius: RADIUS.full, alignItems: 'center' },
  side: { position: 'absolute', top: '40%' },
  left: { left: '-2%' },
  right: { right: '-2%' },
  center: { position: 'absolute', top: '23%' },
});

export default WelcomeIllustration;

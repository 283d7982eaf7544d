import { StyleSheet, View } from 'react-native';
import ApplianceIllustration from '../components/illustrations/ApplianceIllustration';

/** Continues the system's launch screen until the stored data is loaded. No language is loaded yet. */
const LaunchScreen = () => (
  <View testID="launch-screen" style={styles.screen}>
    <ApplianceIllustration type="washer" size={144} />
  </View>
);

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

export default LaunchScreen;

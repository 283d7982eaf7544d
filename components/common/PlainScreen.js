import { StatusBar, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useColors } from '../../context/ThemeContext';
import { COLORS } from '../../theme';
import ScrollContent from './ScrollContent';

/** A screen without the forest header. Unless isCovered, it sets the status bar to match. */
const PlainScreen = ({ isCovered, children }) => {
  const isDark = useColors() === COLORS.dark;
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      {!isCovered && (
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      )}
      <ScrollContent contentStyle={styles.content}>{children}</ScrollContent>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { maxWidth: 440, paddingHorizontal: 28 },
});

export default PlainScreen;

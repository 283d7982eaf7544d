import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, SPACING } from '../../theme';

/** The scrolling column of a screen, centered at a readable width. */
const ScrollContent = ({ contentStyle, ...props }) => {
  const { bottom } = useSafeAreaInsets();
  // Inside the tabs, the footer below the screen already clears the home indicator.
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: SPACING.gutter + (isInTabs ? 0 : bottom) },
        contentStyle,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    ...CONTENT_COLUMN,
    padding: SPACING.gutter,
    gap: SPACING.gap,
  },
});

export default ScrollContent;

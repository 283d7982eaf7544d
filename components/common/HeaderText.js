import { StyleSheet } from 'react-native';
import { useHeaderColors } from '../../hooks/useHeaderColors';
import AppText from './AppText';

const LONG_TITLE_LENGTH = 22;

// The header does not scroll, so its text grows less than the content's.
const MAX_FONT_SCALE = 1.3;

/** A title, set smaller when it is long, or with isSubtitle the line below it. */
const HeaderText = ({ isSubtitle, children, ...props }) => {
  const { titleColor, subtitleColor } = useHeaderColors();
  const titleVariant =
    children.length > LONG_TITLE_LENGTH ? 'section' : 'title';
  return (
    <AppText
      variant={isSubtitle ? 'caption' : titleVariant}
      color={isSubtitle ? subtitleColor : titleColor}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.text}
      {...props}
    >
      {children}
    </AppText>
  );
};

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});

export default HeaderText;

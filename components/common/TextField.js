import { StyleSheet, TextInput, View } from 'react-native';
import { useColors } from '../../context/ThemeContext';
import { useInputAppearance } from '../../hooks/useInputAppearance';
import { FONTS, RADIUS, SIZES, SPACING } from '../../theme';
import AppText from './AppText';
import FieldError from './FieldError';

/** `error` is a translation key. Inside a panel or dialog, pass fill="background". */
const TextField = ({ label, error, fill = 'surface', style, ...props }) => {
  const colors = useColors();
  const { borderColor, inputProps } = useInputAppearance({
    fill,
    isInvalid: Boolean(error),
  });
  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" color="textSecondary">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        style={[
          styles.input,
          {
            color: colors.text,
            backgroundColor: colors[fill],
            borderColor,
          },
          style,
        ]}
        {...inputProps}
        {...props}
      />
      <FieldError error={error} />
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: SIZES.button,
    borderRadius: RADIUS.row,
    borderWidth: 2,
    outlineWidth: 0,
    outlineStyle: 'solid',
    paddingHorizontal: 14,
    paddingVertical: SPACING.tight,
    fontFamily: FONTS.regular,
    fontSize: 17,
  },
});

export default TextField;

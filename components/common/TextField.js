import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useColors } from '../../context/ThemeContext';
import { FONTS, RADIUS, SIZES, SPACING } from '../../theme';
import AppText from './AppText';
import FieldError from './FieldError';

/** `error` is a translation key. Inside a panel or dialog, pass fill="background". */
const TextField = ({ label, error, fill = 'surface', style, ...props }) => {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? colors.primary : colors[fill];
  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" color="textSecondary">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.primary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          {
            color: colors.text,
            backgroundColor: colors[fill],
            borderColor: error ? colors.dangerText : focusColor,
          },
          style,
        ]}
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

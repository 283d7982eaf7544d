import { useState } from 'react';
import { Platform } from 'react-native';
import { useColors } from '../context/ThemeContext';

/** Returns the props and border color of a TextInput on the theme color `fill`. */
export const useInputAppearance = ({ fill, isInvalid }) => {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? colors.primary : colors[fill];
  return {
    borderColor: isInvalid ? colors.dangerText : focusColor,
    inputProps: {
      'aria-invalid': isInvalid,
      // Android paints selectionColor behind the text as it is; iOS derives a translucent one.
      selectionColor:
        Platform.OS === 'android' ? colors.pressedOverlay : colors.primary,
      cursorColor: colors.primary,
      selectionHandleColor: colors.primary,
      onFocus: () => setIsFocused(true),
      onBlur: () => setIsFocused(false),
    },
  };
};

import { StyleSheet, Text } from 'react-native';
import { useColors } from '../../context/ThemeContext';
import { TYPOGRAPHY } from '../../theme';

/** variant names an entry of TYPOGRAPHY, and color one of the theme's colors. */
const AppText = ({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}) => {
  const colors = useColors();
  return (
    <Text
      style={[
        styles[variant],
        isCentered && styles.centered,
        { color: colors[color] },
        style,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  centered: { textAlign: 'center' },
});

export default AppText;

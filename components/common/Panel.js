import { StyleSheet, View } from 'react-native';
import { useColors } from '../../context/ThemeContext';
import { RADIUS, SPACING } from '../../theme';
import SectionTitle from './SectionTitle';

const Panel = ({ title, fill = 'surface', style, children, ...props }) => {
  const colors = useColors();
  return (
    <View
      style={[styles.panel, { backgroundColor: colors[fill] }, style]}
      {...props}
    >
      {title && <SectionTitle isInPanel>{title}</SectionTitle>}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    borderRadius: RADIUS.card,
    padding: SPACING.gutter,
    gap: SPACING.gap,
  },
});

export default Panel;

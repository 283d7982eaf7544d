import { StyleSheet, View } from 'react-native';
import { useColors } from '../../context/ThemeContext';
import { RADIUS } from '../../theme';

const AttentionDot = () => (
  <View style={[styles.dot, { backgroundColor: useColors().warningFill }]} />
);

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: RADIUS.full },
});

export default AttentionDot;

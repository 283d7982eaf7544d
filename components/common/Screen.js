import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useColors } from '../../context/ThemeContext';
import { useSideInsets } from '../../hooks/useSideInsets';
import ScreenHeader from './ScreenHeader';

/** A header over `children`. Other props go to ScreenHeader; headerContent becomes its children. */
const Screen = ({ headerContent, children, ...headerProps }) => (
  <KeyboardAvoidingView
    behavior="padding"
    style={[styles.fill, { backgroundColor: useColors().background }]}
  >
    <ScreenHeader {...headerProps}>{headerContent}</ScreenHeader>
    <View style={[styles.fill, useSideInsets()]}>{children}</View>
  </KeyboardAvoidingView>
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

export default Screen;

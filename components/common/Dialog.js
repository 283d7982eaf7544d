import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../context/ThemeContext';
import { SPACING } from '../../theme';
import AppText from './AppText';
import Panel from './Panel';
import PillButton from './PillButton';
import WrapRow from './WrapRow';

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/** Shown for as long as it is rendered. `actions` are PillButton props, the main one last. */
const Dialog = ({ title, message, actions, onClose, children }) => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  // Undefined on the recovery screen, which has no navigator.
  const navigation = useContext(NavigationContext);

  // A notification or link can open another screen, which the dialog would cover.
  useEffect(
    () => navigation?.addListener('blur', onClose),
    [navigation, onClose],
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.scrim,
          { backgroundColor: colors.scrim, paddingTop: insets.top },
        ]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Panel
            accessibilityViewIsModal
            onAccessibilityEscape={onClose}
            style={[styles.panel, { marginBottom: insets.bottom }]}
          >
            <AppText role="heading" variant="section" style={styles.title}>
              {title}
            </AppText>
            {message && <AppText color="textSecondary">{message}</AppText>}
            {children}
            <WrapRow style={styles.actions}>
              {actions.map(action => (
                <PillButton
                  key={action.label}
                  isCompact
                  ignoresDoubleTap
                  style={styles.action}
                  {...action}
                />
              ))}
            </WrapRow>
          </Panel>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.gutter },
  panel: { width: '100%', maxWidth: 400, alignSelf: 'center', padding: 20 },
  title: { fontSize: 20, lineHeight: 28 },
  actions: { marginTop: SPACING.tight },
  action: { flexGrow: 1, minHeight: 48, maxWidth: '100%' },
});

export default Dialog;

import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { FooterHeightContext } from '../../context/LayoutContext';
import { useColors } from '../../context/ThemeContext';
import { UNDO_PERIOD_MS } from '../../models/limits';
import { undoLastAction } from '../../services/undoService';
import { snackbarDismissed } from '../../store/noticesSlice';
import { RADIUS, SPACING } from '../../theme';
import AppText from '../common/AppText';
import InlineButton from '../common/InlineButton';

const Snackbar = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const colors = useColors();
  const footerHeight = useContext(FooterHeightContext);
  const insets = useSafeAreaInsets();
  const snackbar = useSelector(state => state.notices.snackbar);
  const isForeground = useSelector(state => state.device.isForeground);
  const message = snackbar && t(snackbar.messageKey, snackbar.values);

  useEffect(() => {
    if (!snackbar) {
      return undefined;
    }
    // A hidden app fires no timer, so the remaining time is computed again on return.
    const durationMs = snackbar.undo
      ? snackbar.undo.expiresAt - Date.now()
      : UNDO_PERIOD_MS;
    if (durationMs > 0 && isForeground) {
      AccessibilityInfo.announceForAccessibility(message);
    }
    const timer = setTimeout(
      () => dispatch(snackbarDismissed()),
      Math.min(durationMs, UNDO_PERIOD_MS),
    );
    return () => clearTimeout(timer);
  }, [dispatch, isForeground, message, snackbar]);

  if (!snackbar) {
    return null;
  }
  // Before the tabs are first shown, no footer clears the home indicator.
  const bottom = Math.max(footerHeight, insets.bottom) + SPACING.gap;
  return (
    <View style={[styles.layer, { bottom }]}>
      <View style={[styles.bar, { backgroundColor: colors.inverseSurface }]}>
        <AppText role="status" color="onInverse" style={styles.message}>
          {message}
        </AppText>
        {snackbar.undo && (
          <InlineButton
            ignoresDoubleTap
            variant="strong"
            color="inversePrimary"
            label={t('common.undo')}
            onPress={() => dispatch(undoLastAction())}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: 480,
    borderRadius: RADIUS.row,
    paddingHorizontal: SPACING.gutter,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.gap,
  },
  message: { flexGrow: 1, minWidth: 0, flexBasis: 150, paddingVertical: 15 },
});

export default Snackbar;

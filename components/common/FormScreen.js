import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { useLayout } from '../../context/LayoutContext';
import { snackbarDismissed } from '../../store/noticesSlice';
import { CONTENT_COLUMN, SPACING } from '../../theme';
import ConfirmDialog from './ConfirmDialog';
import PillButton from './PillButton';
import Screen from './Screen';
import ScrollContent from './ScrollContent';

/** The screen of a useForm form. Save stays in view, above the keyboard, where there is room. */
const FormScreen = ({ form, onSave, children, ...headerProps }) => {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { isShort } = useLayout();
  const dispatch = useDispatch();

  // A snackbar from the previous screen would cover Save with its Undo.
  useEffect(() => {
    dispatch(snackbarDismissed());
  }, [dispatch]);

  const saveButton = (
    <PillButton ignoresDoubleTap label={t('common.save')} onPress={onSave} />
  );
  return (
    <Screen {...headerProps}>
      <ScrollContent>
        {children}
        {isShort && saveButton}
      </ScrollContent>
      {!isShort && (
        <View
          style={[
            styles.footer,
            { paddingBottom: Math.max(bottom, SPACING.gutter) },
          ]}
        >
          {saveButton}
        </View>
      )}
      {form.discardPrompt && (
        <ConfirmDialog
          isDestructive
          title={t('common.discardTitle')}
          message={t('common.discardMessage')}
          confirmLabel={t('common.discard')}
          cancelLabel={t('common.keepEditing')}
          {...form.discardPrompt}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  footer: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.tight,
  },
});

export default FormScreen;

import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PaneContext, useLayout } from '../../context/LayoutContext';
import { useColors } from '../../context/ThemeContext';
import { useHeaderColors } from '../../hooks/useHeaderColors';
import { useSideInsets } from '../../hooks/useSideInsets';
import { RADIUS, SPACING } from '../../theme';
import HeaderText from './HeaderText';
import IconButton from './IconButton';

/** `children` replace the title and subtitle when those need to be pressable. */
const ScreenHeader = ({ title, subtitle, onBack, action, children }) => {
  const { t } = useTranslation();
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const { isShort } = useLayout();
  const pane = useContext(PaneContext);
  const { fill, titleColor } = useHeaderColors();
  return (
    <View
      style={[
        styles.header,
        pane === 'primary' && styles.primaryPane,
        useSideInsets(),
        { backgroundColor: colors[fill] },
      ]}
    >
      {/* The status bar's light icons need the forest color across both panes. */}
      <View style={{ height: top, backgroundColor: colors.header }} />
      <View style={[styles.row, isShort && styles.shortRow]}>
        {onBack && (
          <IconButton
            icon="chevron-back"
            iconSize={24}
            label={t('common.back')}
            color={titleColor}
            onPress={onBack}
          />
        )}
        <View style={[styles.texts, !onBack && styles.textsWithoutBack]}>
          {children ?? (
            <>
              <HeaderText role="heading">{title}</HeaderText>
              {subtitle ? <HeaderText isSubtitle>{subtitle}</HeaderText> : null}
            </>
          )}
        </View>
        {action}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  primaryPane: { borderBottomLeftRadius: 0 },
  row: {
    minHeight: 80,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.tight,
    gap: 4,
  },
  shortRow: { minHeight: 56, paddingVertical: 4 },
  texts: { flex: 1 },
  textsWithoutBack: { paddingLeft: SPACING.tight },
});

export default ScreenHeader;

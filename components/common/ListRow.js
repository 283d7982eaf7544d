import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../context/LayoutContext';
import { useColors } from '../../context/ThemeContext';
import { RADIUS, SPACING } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** `leading` and `trailing` are elements; `icon` and hasChevron are shorthands for them. */
const ListRow = ({
  title,
  subtitle,
  value,
  valueVariant = 'body',
  icon,
  leading,
  trailing,
  hasChevron,
  fill = 'surface',
  onPress,
  style,
  ...props
}) => {
  const colors = useColors();
  const { isLargeText, isNarrow } = useLayout();
  const isValueBelow = isLargeText || isNarrow;
  const valueText = value && (
    <AppText
      variant={valueVariant}
      color={valueVariant === 'body' ? 'textSecondary' : 'text'}
      style={!isValueBelow && styles.value}
    >
      {value}
    </AppText>
  );
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color="primary" />}
      {leading}
      <View style={styles.texts}>
        <AppText variant="strong">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {isValueBelow && valueText}
      </View>
      {!isValueBelow && valueText}
      {trailing}
      {hasChevron && (
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      )}
    </>
  );

  if (!onPress) {
    return (
      <View
        style={[styles.row, { backgroundColor: colors[fill] }, style]}
        {...props}
      >
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      fill={fill}
      onPress={onPress}
      style={[styles.row, style]}
      {...props}
    >
      {content}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    borderRadius: RADIUS.row,
    paddingHorizontal: 14,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
  },
  texts: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
});

export default ListRow;

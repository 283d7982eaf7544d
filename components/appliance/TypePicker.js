import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useColors } from '../../context/ThemeContext';
import { APPLIANCE_TYPES } from '../../models/appliance';
import { RADIUS, SPACING } from '../../theme';
import AppText from '../common/AppText';
import Grid from '../common/Grid';
import Touchable from '../common/Touchable';
import ApplianceIllustration from '../illustrations/ApplianceIllustration';

const TypePicker = ({ value, customIcon, onChange }) => {
  const { t } = useTranslation();
  const colors = useColors();
  const renderType = type => {
    const isSelected = type === value;
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={t(`applianceTypes.${type}`)}
        fill={isSelected ? 'runningSurface' : 'surface'}
        style={[
          styles.tile,
          { borderColor: isSelected ? colors.primary : colors.transparent },
        ]}
        onPress={() => onChange(type)}
      >
        <ApplianceIllustration
          type={type}
          customIcon={type === 'custom' ? customIcon : null}
          size={56}
        />
        <AppText variant="caption" isCentered>
          {t(`applianceTypes.${type}`)}
        </AppText>
      </Touchable>
    );
  };
  return (
    <Grid
      role="radiogroup"
      aria-label={t('appliance.type')}
      items={APPLIANCE_TYPES}
      minColumnWidth={108}
      gap={SPACING.tight}
      getKey={type => type}
      renderItem={renderType}
    />
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    borderRadius: RADIUS.row,
    borderWidth: 2,
    paddingVertical: SPACING.tight,
    paddingHorizontal: 2,
    gap: 2,
  },
});

export default TypePicker;

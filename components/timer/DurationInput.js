import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';
import { useLayout } from '../../context/LayoutContext';
import { useRuntime } from '../../context/RuntimeContext';
import { useColors } from '../../context/ThemeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useInputAppearance } from '../../hooks/useInputAppearance';
import { parseDuration, toDurationFields } from '../../models/input';
import { FONTS, RADIUS, SPACING } from '../../theme';
import AppText from '../common/AppText';
import ChipGroup from '../common/ChipGroup';
import FieldError from '../common/FieldError';
import IconButton from '../common/IconButton';
import WrapRow from '../common/WrapRow';

const DEFAULT_PRESETS_MIN = [15, 30, 45, 60];
const MAX_FONT_SCALE = 1.3;

const NumberField = ({ label, unit, value, isInvalid, onChangeText }) => {
  const colors = useColors();
  const { borderColor, inputProps } = useInputAppearance({
    fill: 'background',
    isInvalid,
  });
  const { fontScale, isNarrow } = useLayout();
  const fontSize = (isNarrow ? 30 : 44) * Math.min(fontScale, MAX_FONT_SCALE);
  const width = Math.min(Math.max(value.length, 1.5), 4) * fontSize * 0.72;
  return (
    <View
      style={[
        styles.field,
        { backgroundColor: colors.background, borderColor },
      ]}
    >
      <TextInput
        aria-label={label}
        inputMode="numeric"
        selectTextOnFocus
        allowFontScaling={false}
        value={value}
        onChangeText={onChangeText}
        style={[styles.input, { color: colors.text, fontSize, width }]}
        {...inputProps}
      />
      <AppText
        aria-hidden
        variant="caption"
        color="textSecondary"
        style={styles.unit}
      >
        {unit}
      </AppText>
    </View>
  );
};

/** Edits `fields`, { hours, minutes } as typed, by keyboard, preset or the system's wheel. */
const DurationInput = ({
  fields,
  onChange,
  error,
  errorValues,
  presetsMin = DEFAULT_PRESETS_MIN,
}) => {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { DurationPicker } = useRuntime().platform;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const durationMin = parseDuration(fields).value;
  const setDuration = valueMin => onChange(toDurationFields(valueMin));

  return (
    <View style={styles.container}>
      <WrapRow style={styles.fields}>
        <NumberField
          label={t('duration.hours')}
          unit={t('duration.hoursUnit')}
          value={fields.hours}
          isInvalid={Boolean(error)}
          onChangeText={hours => onChange({ hours })}
        />
        <NumberField
          label={t('duration.minutes')}
          unit={t('duration.minutesUnit')}
          value={fields.minutes}
          isInvalid={Boolean(error)}
          onChangeText={minutes => onChange({ minutes })}
        />
        <IconButton
          icon="timer-outline"
          label={t('duration.openPicker')}
          aria-expanded={isPickerOpen}
          size={48}
          fill={isPickerOpen ? 'primary' : 'surfaceRaised'}
          color={isPickerOpen ? 'onPrimary' : 'text'}
          onPress={() => {
            Keyboard.dismiss();
            setIsPickerOpen(!isPickerOpen);
          }}
        />
      </WrapRow>
      <FieldError error={error} values={errorValues} />
      {isPickerOpen && (
        <DurationPicker
          durationMin={durationMin ?? 0}
          onChange={setDuration}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      <ChipGroup
        label={t('duration.title')}
        value={durationMin}
        options={presetsMin.map(value => ({
          value,
          label: formatDuration(value * 60),
        }))}
        onChange={setDuration}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: SPACING.gap },
  fields: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 4,
  },
  field: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderRadius: RADIUS.row,
    borderWidth: 2,
    paddingHorizontal: 10,
  },
  input: {
    height: 72,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: FONTS.bold,
    textAlign: 'center',
  },
  unit: { paddingBottom: SPACING.gutter },
});

export default DurationInput;

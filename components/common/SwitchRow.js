import { StyleSheet, View } from 'react-native';
import { useColors } from '../../context/ThemeContext';
import { RADIUS } from '../../theme';
import ListRow from './ListRow';

/** The whole row is the switch, so the indicator is only drawn. */
const SwitchRow = ({ title, hint, isOn, onChange, ...props }) => {
  const colors = useColors();
  const trackColor = isOn ? colors.primary : colors.progressTrack;
  const thumbColor = isOn ? colors.onPrimary : colors.textSecondary;
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      aria-label={title}
      accessibilityHint={hint}
      title={title}
      subtitle={hint}
      onPress={() => onChange(!isOn)}
      trailing={
        <View
          style={[
            styles.track,
            isOn && styles.trackOn,
            { backgroundColor: trackColor },
          ]}
        >
          <View style={[styles.thumb, { backgroundColor: thumbColor }]} />
        </View>
      }
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  track: { width: 50, padding: 4, borderRadius: RADIUS.full },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.full },
});

export default SwitchRow;

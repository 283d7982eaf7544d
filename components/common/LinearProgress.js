import { StyleSheet, View } from 'react-native';
import { useColors } from '../../context/ThemeContext';
import { RADIUS } from '../../theme';

/** `progress` is a fraction from 0 to 1. */
const LinearProgress = ({ progress, label, color = 'primary' }) => {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={[styles.track, { backgroundColor: colors.progressTrack }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${progress * 100}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: RADIUS.full, overflow: 'hidden' },
  bar: { flex: 1, borderRadius: RADIUS.full },
});

export default LinearProgress;

import { create } from 'qrcode';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { COLORS, RADIUS } from '../../theme';

const SIZE = 240;
// The clear margin that scanners need, in modules.
const QUIET_ZONE = 4;

const buildDrawing = text => {
  const { data, size } = create(text).modules;
  const squares = Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  );
  const width = size + 2 * QUIET_ZONE;
  return {
    path: squares.join(''),
    viewBox: `${-QUIET_ZONE} ${-QUIET_ZONE} ${width} ${width}`,
  };
};

/** Dark on light in both color schemes, since some scanners cannot read the inverse. */
const QrCode = ({ text, label }) => {
  const { path, viewBox } = useMemo(() => buildDrawing(text), [text]);
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width={SIZE} height={SIZE} viewBox={viewBox}>
        <Path d={path} fill={COLORS.light.text} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.row, backgroundColor: COLORS.light.surface },
});

export default QrCode;

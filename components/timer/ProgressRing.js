import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '../../context/ThemeContext';
import { useProgress } from '../../hooks/useClockValue';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Fills its parent. It eases to each step on the UI thread, and rests in between to save battery. */
const ProgressRing = ({ session, size, thickness, color, isFull }) => {
  const colors = useColors();
  const center = size / 2;
  const radius = center - thickness / 2;
  const circumference = 2 * Math.PI * radius;
  // One step for each point of the ring's length.
  const sessionProgress = useProgress(session, Math.round(circumference));
  const progress = isFull ? 1 : sessionProgress;
  const animatedProgress = useSharedValue(progress);

  useEffect(() => {
    animatedProgress.value = withTiming(progress);
  }, [animatedProgress, progress]);

  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedProgress.value),
  }));
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth: thickness,
  };

  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={size} height={size}>
        <Circle {...circleProps} stroke={colors.progressTrack} />
        <AnimatedCircle
          {...circleProps}
          stroke={colors[color]}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          animatedProps={animatedProps}
        />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    top: 0,
    left: 0,
    pointerEvents: 'none',
    transform: [{ rotate: '-90deg' }],
  },
});

export default ProgressRing;

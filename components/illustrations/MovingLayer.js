import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useIsVisible } from '../../hooks/useIsVisible';

const PULSE = {
  animationDuration: 1200,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

const MOTIONS = {
  spin: {
    animationName: {
      from: { transform: [{ rotate: '0deg' }] },
      to: { transform: [{ rotate: '360deg' }] },
    },
    animationDuration: 5000,
    animationIterationCount: 'infinite',
    animationTimingFunction: 'linear',
  },
  drift: {
    ...PULSE,
    animationName: {
      from: { opacity: 1, transform: [{ translateY: 0 }] },
      to: { opacity: 0.5, transform: [{ translateY: -2 }] },
    },
  },
  glow: {
    ...PULSE,
    animationName: { from: { opacity: 1 }, to: { opacity: 0.4 } },
  },
};

/** Animates `children` on the UI thread, around transformOrigin. */
const MovingLayer = ({ motion, transformOrigin, children }) => {
  const isMotionReduced = useReducedMotion();
  const isMoving = useIsVisible() && !isMotionReduced;
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        { transformOrigin },
        isMoving && MOTIONS[motion],
      ]}
    >
      {children}
    </Animated.View>
  );
};

export default MovingLayer;

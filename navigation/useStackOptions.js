import { useReducedMotion } from 'react-native-reanimated';

export const useStackOptions = ({ isAnimated = true } = {}) => ({
  headerShown: false,
  animation: !useReducedMotion() && isAnimated ? 'default' : 'none',
});

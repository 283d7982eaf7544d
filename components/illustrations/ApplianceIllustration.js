import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { CUSTOM_ICONS } from '../../models/appliance';
import Icon from '../common/Icon';
import { DRAWINGS } from './drawings';
import MovingLayer from './MovingLayer';

const CANVAS_SIZE = 120;

const Canvas = ({ size, children }) => (
  <Svg width={size} height={size} viewBox={`0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}`}>
    {children}
  </Svg>
);

const ApplianceIllustration = ({ type, customIcon, size, isRunning }) => {
  const { body, movingPart, motion, pivot = [0, 0] } = DRAWINGS[type];
  const [pivotX, pivotY] = pivot.map(value => (value * size) / CANVAS_SIZE);
  const icon = CUSTOM_ICONS.includes(customIcon) && (
    <View style={styles.icon}>
      <Icon name={customIcon} size={size * 0.28} color="onHeader" />
    </View>
  );
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Canvas size={size}>
        {body}
        {!isRunning && movingPart}
      </Canvas>
      {isRunning ? (
        <MovingLayer motion={motion} transformOrigin={[pivotX, pivotY, 0]}>
          {icon || <Canvas size={size}>{movingPart}</Canvas>}
        </MovingLayer>
      ) : (
        icon
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // Centered on the circle of the custom drawing.
  icon: {
    position: 'absolute',
    left: '26%',
    top: '30%',
    width: '46.5%',
    height: '46.5%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default memo(ApplianceIllustration);

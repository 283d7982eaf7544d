import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { ILLUSTRATION_COLORS as PALETTE } from '../../theme';

// Shapes that several appliances share, on a 120 × 120 canvas.

export const Stroke = ({ color, width, ...props }) => (
  <Path
    fill="none"
    stroke={color}
    strokeWidth={width}
    strokeLinecap="round"
    {...props}
  />
);

export const Shadow = () => (
  <Ellipse
    cx={60}
    cy={112}
    rx={42}
    ry={4}
    fill={PALETTE.shadow}
    opacity={0.14}
  />
);

export const Foot = ({ x }) => (
  <Rect x={x} y={103} width={12} height={9} rx={2} fill={PALETTE.outline} />
);

/** A rounded body with a shaded right side. `children` are drawn under its outline. */
export const Casing = ({ children, width, ...shape }) => (
  <>
    <Rect {...shape} width={width} fill={PALETTE.side} />
    <Rect {...shape} width={width - 6} fill={PALETTE.body} />
    {children}
    <Rect
      {...shape}
      width={width}
      fill="none"
      stroke={PALETTE.sage}
      strokeWidth={1.5}
    />
  </>
);

export const Cabinet = () => (
  <>
    <Shadow />
    <Foot x={27} />
    <Foot x={81} />
    <Casing x={18} y={10} width={84} height={97} rx={12}>
      <Path
        d="M18 22a12 12 0 0 1 12-12h60a12 12 0 0 1 12 12v9H18z"
        fill={PALETTE.sage}
      />
    </Casing>
  </>
);

export const Dial = ({ x }) => (
  <>
    <Circle cx={x} cy={21} r={5} fill={PALETTE.body} />
    <Stroke d={`M${x} 21v-3.5`} color={PALETTE.outline} width={1.8} />
  </>
);

export const Lamp = ({ x }) => (
  <Circle cx={x} cy={21} r={2.5} fill={PALETTE.body} />
);

export const Display = ({ x, width, fill = PALETTE.outline }) => (
  <Rect x={x} y={17} width={width} height={8} rx={3} fill={fill} />
);

/** `circles` is an array of [cx, cy, r]. */
export const Bubbles = ({ circles }) =>
  circles.map(([cx, cy, r]) => (
    <Circle key={cx} cx={cx} cy={cy} r={r} fill={PALETTE.white} />
  ));

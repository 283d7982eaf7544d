import { Circle, G, Path, Rect } from 'react-native-svg';
import { ILLUSTRATION_COLORS as PALETTE } from '../../theme';
import {
  Bubbles,
  Cabinet,
  Casing,
  Dial,
  Display,
  Foot,
  Lamp,
  Shadow,
  Stroke,
} from './parts';

const washer = {
  body: (
    <>
      <Cabinet />
      <Display x={27} width={22} fill={PALETTE.body} />
      <Dial x={64} />
      <Display x={76} width={17} />
      <Circle cx={59} cy={68} r={29} fill={PALETTE.forest} />
      <Circle cx={59} cy={68} r={22} fill={PALETTE.glass} />
    </>
  ),
  movingPart: (
    <>
      <Path
        d="M37 68c7-7 14-7 22 0s15 7 22 0a22 22 0 0 1-44 0z"
        fill={PALETTE.water}
      />
      <Bubbles
        circles={[
          [51, 77, 3.5],
          [63, 82, 2.2],
          [66, 59, 4],
          [57, 54, 2],
        ]}
      />
    </>
  ),
  motion: 'spin',
  pivot: [59, 68],
};

const dryer = {
  body: (
    <>
      <Cabinet />
      <Dial x={33} />
      <Display x={46} width={26} />
      <Lamp x={81} />
      <Lamp x={90} />
      <Circle cx={59} cy={65} r={27} fill={PALETTE.forest} />
      <Circle cx={59} cy={65} r={20.5} fill={PALETTE.cream} />
      <Stroke d="M42 99h8m5 0h8m5 0h8" color={PALETTE.sage} width={3} />
    </>
  ),
  movingPart: (
    <Path
      d="M52 55l-8 5 3 6 4-2v13h16V64l4 2 3-6-8-5c-2 4-12 4-14 0z"
      fill={PALETTE.coral}
      transform="rotate(-18 59 65)"
    />
  ),
  motion: 'spin',
  pivot: [59, 65],
};

const dishwasher = {
  body: (
    <>
      <Cabinet />
      <Display x={44} width={32} />
      <Lamp x={30} />
      <Lamp x={90} />
      <Rect x={26} y={39} width={66} height={58} rx={8} fill={PALETTE.forest} />
      <Rect x={31} y={44} width={56} height={48} rx={5} fill={PALETTE.water} />
      {[46, 59, 72].map(x => (
        <G key={x}>
          <Circle
            cx={x}
            cy={74}
            r={12}
            fill={PALETTE.white}
            stroke={PALETTE.water}
            strokeWidth={1.5}
          />
          <Circle cx={x} cy={74} r={6.5} fill={PALETTE.glass} />
        </G>
      ))}
      <Stroke
        d="M33 82h52M33 88h52M41 82v6m12-6v6m12-6v6m12-6v6"
        color={PALETTE.outline}
        width={2}
      />
    </>
  ),
  movingPart: (
    <Bubbles
      circles={[
        [42, 53, 3],
        [58, 51, 2],
        [75, 54, 3.5],
      ]}
    />
  ),
  motion: 'drift',
};

const oven = {
  body: (
    <>
      <Cabinet />
      <Dial x={32} />
      <Dial x={88} />
      <Display x={46} width={28} />
      <Rect
        x={30}
        y={37}
        width={58}
        height={5}
        rx={2.5}
        fill={PALETTE.outline}
      />
      <Rect x={26} y={48} width={66} height={49} rx={8} fill={PALETTE.forest} />
      <Rect x={31} y={53} width={56} height={39} rx={5} fill={PALETTE.amber} />
      <Path d="M43 79c0-15 32-15 32 0z" fill={PALETTE.cream} />
      <Stroke d="M52 73l2-3m5 3l2-3m5 4l2-3" color={PALETTE.coral} width={2} />
      <Path d="M39 79h40l-3 6H42z" fill={PALETTE.outline} />
    </>
  ),
  movingPart: <Stroke d="M39 59h40" color={PALETTE.coral} width={2.5} />,
  motion: 'glow',
};

const cooker = {
  body: (
    <>
      <Shadow />
      <Rect x={12} y={90} width={96} height={20} rx={8} fill={PALETTE.sage} />
      <Circle cx={34} cy={100} r={4.5} fill={PALETTE.body} />
      <Circle cx={86} cy={100} r={4.5} fill={PALETTE.body} />
      <Rect x={49} y={97} width={22} height={6} rx={3} fill={PALETTE.outline} />
      <Rect x={34} y={85} width={52} height={5} rx={2.5} fill={PALETTE.amber} />
      <Rect
        x={15}
        y={54}
        width={90}
        height={7}
        rx={3.5}
        fill={PALETTE.forest}
      />
      <Path
        d="M27 48h66v25a12 12 0 0 1-12 12H39a12 12 0 0 1-12-12z"
        fill={PALETTE.coral}
      />
      <Stroke d="M35 57v13" color={PALETTE.white} width={4} opacity={0.5} />
      <Circle cx={60} cy={34} r={5} fill={PALETTE.forest} />
      <Path d="M25 48c4-16 66-16 70 0z" fill={PALETTE.side} />
    </>
  ),
  movingPart: (
    <Stroke
      d="M42 28c-6-7 6-10 0-17M78 28c-6-7 6-10 0-17M60 21c-5-6 5-8 0-14"
      color={PALETTE.sage}
      width={3.5}
    />
  ),
  motion: 'drift',
};

const airConditioner = {
  body: (
    <>
      <Casing x={6} y={24} width={108} height={46} rx={13}>
        <Path
          d="M6 54h108v3a13 13 0 0 1-13 13H19A13 13 0 0 1 6 57z"
          fill={PALETTE.sage}
        />
      </Casing>
      <Rect
        x={20}
        y={59}
        width={80}
        height={5}
        rx={2.5}
        fill={PALETTE.outline}
      />
      <Rect
        x={80}
        y={34}
        width={20}
        height={10}
        rx={3}
        fill={PALETTE.outline}
      />
      <Circle cx={20} cy={39} r={3} fill={PALETTE.water} />
    </>
  ),
  movingPart: (
    <Stroke
      d="M32 79c0 10-3 16-10 22M88 79c0 10 3 16 10 22M60 80v26M49 86.5l22 13M71 86.5l-22 13"
      color={PALETTE.water}
      width={4}
    />
  ),
  motion: 'drift',
};

const custom = {
  body: (
    <>
      <Shadow />
      <Foot x={30} />
      <Foot x={78} />
      <Casing x={18} y={22} width={84} height={84} rx={22} />
      <Rect x={48} y={13} width={22} height={9} rx={4} fill={PALETTE.sage} />
      <Circle cx={59} cy={64} r={28} fill={PALETTE.forest} />
    </>
  ),
  motion: 'glow',
};

/** By appliance type. movingPart is drawn over body and follows `motion` while the appliance runs. */
export const DRAWINGS = {
  washer,
  dryer,
  dishwasher,
  oven,
  cooker,
  airConditioner,
  custom,
};

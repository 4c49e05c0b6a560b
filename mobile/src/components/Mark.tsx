import type { ReactNode } from 'react';
import { Rect, Svg } from 'react-native-svg';

import { MARK_BACKGROUND_COLOUR, MEMBER_COLOURS, usePalette } from '../theme';

const BARS = [
  { x: 18, y: 35, height: 30, fill: MEMBER_COLOURS[0].value },
  { x: 35, y: 21, height: 46, fill: MEMBER_COLOURS[1].value },
  { x: 52, y: 39, height: 40, fill: MEMBER_COLOURS[2].value },
  { x: 69, y: 29, height: 25, fill: MEMBER_COLOURS[3].value },
];

export function Mark({ size }: { size: number }): ReactNode {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect
        x={0.5}
        y={0.5}
        width={99}
        height={99}
        rx={23}
        fill={MARK_BACKGROUND_COLOUR}
        stroke={palette.border}
      />
      {BARS.map((bar) => (
        <Rect key={bar.x} {...bar} width={13} rx={6.5} />
      ))}
    </Svg>
  );
}

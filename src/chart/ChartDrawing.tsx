import { memo, type ReactElement } from 'react';
import Svg, { Circle, Path, Text } from 'react-native-svg';

import type { Point } from '../solver';
import { face, ink, line, surface } from '../theme/tokens';
import { type ChartLayout, DOT_RADIUS } from './layoutChart';
import { areaOpacity, ROLE_COLOURS } from './roleColours';
import { LABEL_SIZE } from './textWidth';

interface ChartDrawingProps {
  layout: ChartLayout;
}

const STROKE_STYLES = {
  solid: { strokeWidth: 2 },
  dashed: { strokeWidth: 2, strokeDasharray: '7 5' },
  guide: { strokeWidth: 1, strokeDasharray: '3 3' },
  span: { strokeWidth: 1.5 },
};

// From a label's bottom edge up to its baseline. Native SVG text has no dependable vertical alignment of its own.
const BASELINE = 2.7;

// Their props are all plain values, so a slider redraws only what moved.
const StillPath = memo(Path);
const StillText = memo(Text);

function tenths(value: number): number {
  return Math.round(value * 10) / 10;
}

function pathData(runs: Point[][], ending = ''): string {
  return runs
    .filter((run) => run.length > 1)
    .map((run) => `M${run.map((point) => `${tenths(point[0])} ${tenths(point[1])}`).join('L')}${ending}`)
    .join('');
}

export function ChartDrawing({ layout }: ChartDrawingProps): ReactElement {
  const { width, height, grid, axes, areas, strokes, dots, labels } = layout;
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
      <StillPath d={pathData(grid)} stroke={line.faint} fill="none" />
      {areas.map(({ role, outlined, polygons }, index) => (
        <StillPath
          key={index}
          d={pathData(polygons, 'Z')}
          fill={ROLE_COLOURS[role]}
          fillOpacity={areaOpacity(role, outlined)}
          stroke={outlined ? ROLE_COLOURS[role] : 'none'}
        />
      ))}
      <StillPath d={pathData(axes)} stroke={ink.supporting} fill="none" />
      {strokes.map(({ role, style, runs }, index) => (
        <StillPath
          key={index}
          d={pathData(runs)}
          stroke={ROLE_COLOURS[role]}
          fill="none"
          strokeLinejoin="round"
          {...STROKE_STYLES[style]}
        />
      ))}
      {dots.map(({ role, at }, index) => (
        <Circle
          key={index}
          cx={tenths(at[0])}
          cy={tenths(at[1])}
          r={role === 'answer' ? DOT_RADIUS + 1 : DOT_RADIUS - 0.5}
          fill={ROLE_COLOURS[role]}
          stroke={surface.page}
        />
      ))}
      {labels.map(({ text, box, role, quiet, align }, index) => (
        <StillText
          key={index}
          x={tenths({ start: box.left, middle: (box.left + box.right) / 2, end: box.right }[align])}
          y={tenths(box.bottom - BASELINE)}
          textAnchor={align}
          fill={ROLE_COLOURS[role]}
          fontFamily={quiet ? face.regular : face.bold}
          fontSize={LABEL_SIZE}
        >
          {text}
        </StillText>
      ))}
    </Svg>
  );
}

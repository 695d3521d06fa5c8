import type { Point, Shape } from '../solver';
import type { Axis } from './axis';
import { type Box, clipLine, clipPath, holds } from './geometry';

const SAMPLES = 28;

/** The plot's place in pixels, and how the problem's units map onto it. */
export interface Plot {
  box: Box;
  x: Axis;
  y: Axis;
  toPixels: (point: Point) => Point;
}

function evenly({ low, high }: Axis): number[] {
  return Array.from({ length: SAMPLES + 1 }, (_, index) => low + ((high - low) * index) / SAMPLES);
}

/** Samples a monotone curve along both axes, which keeps it smooth however steep it is and ends it on the frame. */
function sample(plot: Plot, yAt: (x: number) => number, xAt: (y: number) => number, isRising: boolean): Point[] {
  const points = [...evenly(plot.x).map((x): Point => [x, yAt(x)]), ...evenly(plot.y).map((y): Point => [xAt(y), y])];
  const progress = ([x, y]: Point): number => (isRising ? x - y : x + y);
  return points
    .map(plot.toPixels)
    .filter((point) => holds(plot.box, point))
    .sort((one, other) => progress(one) - progress(other));
}

function samplePower(plot: Plot, { through: [x0, y0], exponent, from }: Shape & { kind: 'power' }): Point[] {
  const flipX = (x: number): number => (from ? Math.max(0, from[0] - x) : x);
  const flipY = (y: number): number => (from ? from[1] - y : y);
  return sample(
    plot,
    (x) => flipY(y0 * (flipX(x) / x0) ** exponent),
    (y) => (from ? from[0] - x0 * (flipY(y) / y0) ** (1 / exponent) : x0 * (y / y0) ** (1 / exponent)),
    exponent > 0,
  );
}

/** A shape as runs of pixels, cut to `within`. */
export function trace(plot: Plot, shape: Shape, within: Box): Point[][] {
  const { box, x, y, toPixels } = plot;
  switch (shape.kind) {
    case 'line': {
      const across = (shape.direction[0] * (box.right - box.left)) / (x.high - x.low);
      const down = (shape.direction[1] * (box.top - box.bottom)) / (y.high - y.low);
      const ends = clipLine(within, toPixels(shape.through), [across, down], -Infinity, Infinity);
      return ends ? [ends] : [];
    }
    case 'path':
      return clipPath(within, shape.points.map(toPixels));
    case 'elbow': {
      const [left, bottom] = toPixels(shape.corner);
      return clipPath(within, [
        [left, Math.min(box.top, bottom)],
        [left, bottom],
        [Math.max(box.right, left), bottom],
      ]);
    }
    case 'power':
      return clipPath(within, samplePower(plot, shape));
    case 'logarithm':
      return clipPath(within, sample(plot, Math.log, Math.exp, true));
  }
}

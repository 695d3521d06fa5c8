import { magnitude, roundTo } from './printNumber';

/** The smallest of 1, 2 and 5 times a power of ten that is at least `least`. */
export function roundStep(least: number): number {
  const power = Number(`1e${magnitude(least)}`);
  return power * ([1, 2, 5].find((factor) => factor * power >= least * (1 - 1e-12)) ?? 10);
}

/** The multiples of a round step from `low` to `high`, free of rounding noise. */
export function multiplesBetween(low: number, high: number, step: number): number[] {
  const first = Math.ceil(low / step - 1e-9);
  const length = Math.floor(high / step + 1e-9) - first + 1;
  return Array.from({ length }, (_, index) => roundTo((first + index) * step, -magnitude(step)));
}

import type { Display } from '../text/locale';
import { magnitude, placesFor, printPlain, printScientific, roundTo, shiftPoint } from '../text/printNumber';
import { multiplesBetween, roundStep } from '../text/roundSteps';

const MAX_INTERVALS = 6;

export interface Axis {
  low: number;
  high: number;
  ticks: number[];
  /** " (×10⁶)" where the numbers on the axis are in such units. */
  unit: string;
  print: (value: number) => string;
  /** As wide as any value on the axis can print. */
  widest: string;
}

export function makeAxis(from: number, to: number, { mark, decimals }: Display): Axis {
  const isUsable = to - from > Math.max(1e-290, Math.abs(to) * 1e-12) && to - from < 1e300;
  const [low, high] = isUsable ? [from, to] : [0, 1];
  const order = magnitude(high - low);
  const power = order >= 5 || order < -3 ? 3 * Math.floor(order / 3) : 0;
  const span = shiftPoint(high - low, -power);
  const wanted = power === 0 ? Math.max(decimals, placesFor(span, 3)) : placesFor(span, 4);
  const places = Math.max(0, Math.min(wanted, placesFor(span, 5)));
  const wholeDigits = Math.max(1, magnitude(Math.max(-low, high)) - power + 1);
  return {
    low,
    high,
    ticks: multiplesBetween(low, high, roundStep((high - low) / MAX_INTERVALS)),
    unit: power === 0 ? '' : ` (${printScientific(shiftPoint(1, power), mark).slice(1)})`,
    print: (value) => printPlain(roundTo(power === 0 ? value : shiftPoint(value, -power), places), mark),
    widest: `${low < 0 ? '−' : ''}${'4'.repeat(wholeDigits + places)}${places > 0 ? '.' : ''}`,
  };
}

import { simpleFraction } from './fraction';
import type { Display } from './locale';
import { placesFor, printFixed, printFraction, printPlain, roundTo, shiftPoint } from './printNumber';

/** A row of the results table, which holds either a number or words. */
export interface Reported {
  value: number | string;
  /** A share or a rate, which is shown as a percentage. */
  isShare?: boolean;
}

function inItsUnit(value: number, isShare = false): [amount: number, unit: string] {
  return isShare ? [shiftPoint(value, 2), '\u00a0%'] : [value, ''];
}

export function printValue({ value, isShare }: Reported, display: Display): string {
  if (typeof value === 'string') return value;
  const [amount, unit] = inItsUnit(value, isShare);
  return printFixed(amount, display) + unit;
}

/** What stands beside a rounded value: its exact fraction, or its first digits where it rounds to zero. */
export function printAside({ value, isShare }: Reported, { mark, decimals }: Display): string | undefined {
  if (typeof value === 'string') return undefined;
  const fraction = simpleFraction(value);
  if (fraction) return printFraction(fraction);
  const [amount, unit] = inItsUnit(value, isShare);
  if (amount === 0 || roundTo(amount, decimals) !== 0) return undefined;
  return `≈ ${printPlain(roundTo(amount, placesFor(amount, 3)), mark)}${unit}`;
}

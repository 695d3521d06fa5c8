import { simpleFraction } from '../../text/fraction';
import type { Display } from '../../text/locale';
import { placesFor, printFraction, printGiven, printPlain, roundTo } from '../../text/printNumber';
import type { Term } from './term';

/** A number as a step prints it, with the value that a reader of that text gets. */
export interface Numeral {
  text: string;
  value: number;
  isRounded: boolean;
}

const MAX_EXACT_DIGITS = 13;

/** A short decimal or a simple fraction that is the value itself. */
export function exactNumeral(value: number, { mark, decimals }: Display): Numeral | undefined {
  const places = Math.min(Math.max(decimals, 4, placesFor(value, 4)), placesFor(value, MAX_EXACT_DIGITS));
  const short = roundTo(value, places);
  if (Math.abs(short - value) <= Math.min(Math.abs(value) * 1e-12, 10 ** (-places - 3))) {
    return { text: printPlain(short, mark), value: short, isRounded: false };
  }
  const fraction = simpleFraction(value);
  return fraction && { text: printFraction(fraction), value, isRounded: false };
}

/** The chosen decimals, and more for a small value, which must never read as 0. */
export function shownPlaces(value: number, decimals: number): number {
  return Math.abs(value) >= 1e15 ? placesFor(value, 6) : Math.max(decimals, placesFor(value, 2));
}

export function roundedNumeral(value: number, { mark, decimals }: Display, extraPlaces = 0): Numeral {
  const rounded = roundTo(value, shownPlaces(value, decimals) + extraPlaces);
  return { text: printPlain(rounded, mark), value: rounded, isRounded: true };
}

export function numeralOf({ value, kind }: Term, display: Display): Numeral {
  if (kind === 'given') return { text: printGiven(value, display.mark), value, isRounded: false };
  if (kind === 'constant' && value === 0.5) return { text: '½', value, isRounded: false };
  return exactNumeral(value, display) ?? roundedNumeral(value, display);
}

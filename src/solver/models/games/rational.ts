import { nearbyFraction } from '../../../text/fraction';
import { plainDigits } from '../../../text/printNumber';

/** In lowest terms, with a positive denominator. */
export interface Rational {
  top: bigint;
  bottom: bigint;
}

const MAX_READ_DENOMINATOR = 1e6;
const DOUBLE_LIMIT = 1n << 1000n;

export function greatestDivisor(first: bigint, second: bigint): bigint {
  let [larger, smaller] = [first < 0n ? -first : first, second];
  while (smaller !== 0n) {
    const rest = larger % smaller;
    larger = smaller;
    smaller = rest;
  }
  return larger;
}

export function rational(top: bigint, bottom: bigint): Rational {
  const divisor = greatestDivisor(top, bottom);
  return { top: top / divisor, bottom: bottom / divisor };
}

/** The fraction that the student meant: 0.1 is 1/10, and a typed 1/3 is 1/3. */
export function readRational(value: number): Rational {
  if (Number.isInteger(value)) return { top: BigInt(value), bottom: 1n };
  const lastPlace = 2 ** (Math.floor(Math.log2(Math.abs(value))) - 52);
  const fraction = nearbyFraction(value, 2 * lastPlace, MAX_READ_DENOMINATOR);
  if (fraction) return { top: BigInt(fraction.numerator), bottom: BigInt(fraction.denominator) };
  const [whole, decimals] = plainDigits(value).split('.');
  return rational(BigInt(whole + decimals), BigInt(`1${'0'.repeat(decimals.length)}`));
}

export function toNumber({ top, bottom }: Rational): number {
  if (bottom < DOUBLE_LIMIT && top < DOUBLE_LIMIT && -top < DOUBLE_LIMIT) return Number(top) / Number(bottom);
  return toNumber({ top: top / (1n << 64n), bottom: bottom >> 64n });
}

/** Player 2's payoff in a constant-sum game, exact where 100 − 99.9 in doubles is not. */
export function restOfSum(sum: number, payoff: number): number {
  const [whole, part] = [readRational(sum), readRational(payoff)];
  return toNumber(rational(whole.top * part.bottom - part.top * whole.bottom, whole.bottom * part.bottom));
}

export function printRational({ top, bottom }: Rational): string {
  return `${top}${bottom === 1n ? '' : `/${bottom}`}`.replace('-', '−');
}

import { DECIMAL_SEPARATOR, type Locale } from './locale';
import { type Phrase, translate } from './phrase';
import { printPlain, shiftPoint } from './printNumber';
import { numberText } from './strings/numbers';

/** Rates, probabilities and exponents may be typed as percentages. */
export type NumberKind = 'number' | 'rate' | 'probability' | 'exponent';

/** Neither a value nor a fault means that the field is empty. */
export interface Reading {
  value?: number;
  fault?: string;
}

export const LARGEST_INPUT = 1e12;
const SMALLEST_TYPED_INPUT = 1e-9;
const MAX_LENGTH = 32;

const VULGAR_FRACTIONS = /[¼-¾⅐-⅞]/g;
const INVISIBLE_MARKS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const SIGN_AND_UNITS = /^([+-]?) ?([$€£¥₹]?) ?([+-]?) ?(.*?) ?([$€£¥₹%]?)$/;

/** digits × 10^exponent, kept apart so that percentages and quotients round only once. */
interface Decimal {
  digits: string;
  exponent: number;
}

class Unreadable extends Error {}

interface Context {
  locale: Locale;
  hasCurrency: boolean;
}

function refuse(message: Phrase, locale: Locale): never {
  throw new Unreadable(message[locale]);
}

function normalise(text: string): string {
  return text
    .replace(INVISIBLE_MARKS, '')
    .replace(VULGAR_FRACTIONS, (glyph) => ` ${glyph.normalize('NFKC')}`)
    .replace(/[！-～]/g, (glyph) => glyph.normalize('NFKC'))
    .replace(/[−‐-—]/g, '-')
    .replace(/[⁄∕÷]/g, '/')
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

/** Splits unsigned text into its whole digits and its decimals, dropping any grouping. */
function splitDigits(text: string, { locale, hasCurrency }: Context): [string, string] {
  const doubtful = /^([1-9]\d{0,2})([.,])(\d{3})$/.exec(text);
  if (doubtful && doubtful[2] !== DECIMAL_SEPARATOR[locale]) {
    const [, head, , tail] = doubtful;
    if (tail === '000' || hasCurrency) return [head + tail, ''];
    throw new Unreadable(translate(numberText.ambiguous, locale, { grouped: head + tail, decimal: `${text}0` }));
  }
  const plain = /^(\d*)[.,]?(\d*)$/.exec(text);
  if (plain && /\d/.test(text)) return [plain[1], plain[2]];
  const grouped = /^([1-9]\d{0,2}([., '])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/.exec(text);
  return grouped ? [grouped[1].replace(/\D/g, ''), grouped[3] ?? ''] : refuse(numberText.notANumber, locale);
}

function readDecimal(text: string, context: Context): Decimal {
  const [, mantissa, power = '0'] = /^(.*?)(?:e([+-]?\d{1,4}))?$/i.exec(text)!;
  const [whole, decimals] = splitDigits(mantissa, context);
  return { digits: whole + decimals, exponent: Number(power) - decimals.length };
}

function readQuotient(text: string, context: Context): [Decimal, Decimal] {
  const mixed = /^(\d+) ([1-9]\d*) ?\/ ?(\d+)$/.exec(text);
  if (mixed && Number(mixed[2]) < Number(mixed[3])) {
    const [whole, numerator, denominator] = mixed.slice(1).map(BigInt);
    // "1 200/300" could as well be 1200 over 300.
    if (mixed[2].length === 3) refuse(numberText.notANumber, context.locale);
    return [readDecimal(String(whole * denominator + numerator), context), readDecimal(mixed[3], context)];
  }
  const [top, bottom = '1', ...more] = text.split(/ ?\/ ?/);
  if (more.length > 0) refuse(numberText.notANumber, context.locale);
  return [readDecimal(top, context), readDecimal(bottom, context)];
}

function readSize(text: string, context: Context, isPercent: boolean): number {
  const [top, bottom] = readQuotient(text, context);
  if (Number(bottom.digits) === 0) refuse(numberText.dividesByZero, context.locale);
  if (Number(top.digits) === 0) return 0;
  const shift = top.exponent - bottom.exponent - (isPercent ? 2 : 0);
  const size =
    bottom.digits === '1' || shift >= 0
      ? Number(`${top.digits}e${shift}`) / Number(bottom.digits)
      : Number(top.digits) / Number(`${bottom.digits}e${-shift}`);
  if (size > LARGEST_INPUT) refuse(numberText.tooLarge, context.locale);
  if (size < SMALLEST_TYPED_INPUT) refuse(numberText.tooSmall, context.locale);
  return size;
}

function readValue(text: string, kind: NumberKind, locale: Locale): number {
  const [, outerSign, prefix, innerSign, body, suffix] = SIGN_AND_UNITS.exec(text)!;
  if ((outerSign && innerSign) || (prefix && suffix)) refuse(numberText.notANumber, locale);
  const isPercent = suffix === '%';
  const size = readSize(body, { locale, hasCurrency: !isPercent && prefix + suffix !== '' }, isPercent);
  if (isPercent && kind === 'number') refuse(numberText.noPercent, locale);
  const isNegative = outerSign + innerSign === '-' && size > 0;
  if (isShare(kind) && !isPercent && !isNegative && size > 1) {
    const shown = (places: number): string => printPlain(Number(shiftPoint(size, places).toPrecision(12)), locale);
    throw new Unreadable(
      translate(numberText.missingPercent, locale, { meaning: shown(2), percent: shown(0), share: shown(-2) }),
    );
  }
  return isNegative ? -size : size;
}

/** Kinds that are spoken of in per cent. */
export function isShare(kind: NumberKind): boolean {
  return kind === 'rate' || kind === 'probability';
}

/** Gives the number that the student meant, or a message that names the cause. Never another number. */
export function readNumber(typed: string, kind: NumberKind, locale: Locale): Reading {
  if (typed.trim().length > MAX_LENGTH) return { fault: numberText.tooLong[locale] };
  const text = normalise(typed);
  if (text === '') return {};
  try {
    return { value: readValue(text, kind, locale) };
  } catch (error) {
    if (error instanceof Unreadable) return { fault: error.message };
    throw error;
  }
}

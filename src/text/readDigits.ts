import type { DecimalMark } from './locale';

/** The digits before and after the decimal mark. */
export type Digits = [whole: string, decimals: string];

const ONE_SEPARATOR_THREE_DIGITS = /^([1-9]\d{0,2})([.,])(\d{3})$/;
const PLAIN = /^(?=.*\d)(\d*)[.,]?(\d*)$/;
const GROUPED = /^([1-9]\d{0,2}([., '])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const INDIAN = /^([1-9]\d?(,)(?:\d\d,)+\d{3})(?:\.(\d*))?$/;

/** Every way to read an unsigned number, without its grouping: none if it is no number, and two if it is doubtful. */
export function readDigits(text: string, mark: DecimalMark, isMoney: boolean): Digits[] {
  const [, head, separator, tail] = ONE_SEPARATOR_THREE_DIGITS.exec(text) ?? [];
  if (separator) {
    const grouped: Digits = [head + tail, ''];
    const decimal: Digits = [head, tail];
    // Few people write a decimal's last 0, or a price to three places. Books print round thousands.
    if (separator === mark && !tail.endsWith('0') && !isMoney) return [decimal];
    return separator !== mark && tail.endsWith('00') ? [grouped] : [grouped, decimal];
  }
  const plain = PLAIN.exec(text);
  if (plain) return [[plain[1], plain[2]]];
  const grouped = GROUPED.exec(text) ?? INDIAN.exec(text);
  return grouped ? [[grouped[1].replace(/\D/g, ''), grouped[3] ?? '']] : [];
}

/** The digits in a form that has one reading. */
export function spellDigits([whole, decimals]: Digits, mark: DecimalMark): string {
  const needed = decimals.replace(/0+$/, '');
  return needed ? whole + mark + needed : whole;
}

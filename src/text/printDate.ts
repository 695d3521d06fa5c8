import type { Locale } from './locale';
import { phrase, translate } from './phrase';

const DATE = phrase('{month} {day}, {year}', '{day} {month} {year}', '{day}. {month} {year}');

const MONTHS = phrase(
  'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec',
  'ene feb mar abr may jun jul ago sept oct nov dic',
  'Jan. Feb. März Apr. Mai Juni Juli Aug. Sept. Okt. Nov. Dez.',
);

export function printDate(date: Date, locale: Locale): string {
  const month = MONTHS[locale].split(' ')[date.getMonth()];
  return translate(DATE, locale, { day: date.getDate(), month, year: date.getFullYear() });
}

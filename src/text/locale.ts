export const LOCALES = ['en', 'es', 'de'] as const;
export const DECIMAL_MARKS = ['.', ','] as const;

export type Locale = (typeof LOCALES)[number];
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

/** How the student writes. The mark goes by region too, so it does not follow from the language. */
export interface Notation {
  locale: Locale;
  mark: DecimalMark;
}

/** How numbers and words are shown. It never changes a value. */
export interface Display extends Notation {
  decimals: number;
}

export const DEFAULT_DECIMALS = 2;
export const MAX_DECIMALS = 6;

export const LANGUAGE_MARKS: Record<Locale, DecimalMark> = { en: '.', es: ',', de: ',' };

export const LANGUAGE_NAMES: Record<Locale, string> = { en: 'English', es: 'Español', de: 'Deutsch' };

function languageOf(tag: string): string {
  return tag.toLowerCase().split(/[-_]/)[0];
}

/** The language of a tag such as "de-AT", or English where we have no tables for it. */
export function closestLocale(tag: string): Locale {
  return LOCALES.find((locale) => locale === languageOf(tag)) ?? 'en';
}

const regionalMarks: Record<string, DecimalMark> = {};

/** The device's mark while the app is in the device's language, and otherwise the language's own. */
export function usualMark(locale: Locale, deviceTag: string): DecimalMark {
  if (languageOf(deviceTag) !== locale) return LANGUAGE_MARKS[locale];
  // Intl refuses a tag such as "en-US@posix", which browsers on Linux report.
  const [tag] = deviceTag.split(/[@_.]/);
  return (regionalMarks[tag] ??= new Intl.NumberFormat(tag).format(1.5).includes(',') ? ',' : '.');
}

export function knownMark(value: unknown): DecimalMark | undefined {
  return DECIMAL_MARKS.find((mark) => mark === value);
}

export function isDecimalsSetting(value: unknown): value is number {
  return typeof value === 'number' && Number.isInteger(value) && value >= 0 && value <= MAX_DECIMALS;
}

/** A decimal comma leaves the semicolon to separate numbers: (30,5; 40). */
export function listSeparator(mark: DecimalMark): string {
  return mark === ',' ? '; ' : ', ';
}

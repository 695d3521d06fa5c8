export const LOCALES = ['en', 'es', 'de'] as const;

export type Locale = (typeof LOCALES)[number];

/** How numbers and words are shown. It never changes a value. */
export interface Display {
  locale: Locale;
  decimals: number;
}

export const DEFAULT_DECIMALS = 2;
export const MAX_DECIMALS = 6;

export const DECIMAL_SEPARATOR: Record<Locale, '.' | ','> = { en: '.', es: ',', de: ',' };

export const LANGUAGE_NAMES: Record<Locale, string> = { en: 'English', es: 'Español', de: 'Deutsch' };

/** The language of a tag such as "de-AT", or English where we have no tables for it. */
export function closestLocale(tag: string): Locale {
  const language = tag.toLowerCase().split(/[-_]/)[0];
  return LOCALES.find((locale) => locale === language) ?? 'en';
}

export function isDecimalsSetting(value: unknown): value is number {
  return typeof value === 'number' && Number.isInteger(value) && value >= 0 && value <= MAX_DECIMALS;
}

/** A decimal comma leaves the semicolon to separate numbers: (30,5; 40). */
export function listSeparator(locale: Locale): string {
  return DECIMAL_SEPARATOR[locale] === ',' ? '; ' : ', ';
}

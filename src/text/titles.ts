import { charactersOf, isLongerThan } from './characters';
import { type Locale, LOCALES } from './locale';
import { savingText } from './strings/saving';

export const MAX_TITLE_LENGTH = 60;

const COPY_NOTE = new RegExp(` \\((?:${LOCALES.map((locale) => savingText.copy[locale]).join('|')})(?: \\d+)?\\)$`);

export function titleFault(title: string): 'blank' | 'long' | undefined {
  if (/^[\s\u200b-\u200f\u2060]*$/.test(title)) return 'blank';
  return isLongerThan(title.trim(), MAX_TITLE_LENGTH) ? 'long' : undefined;
}

/** "HW3 (copy)", or "HW3 (copy 2)" if that is taken. A long title gives up its end. */
export function copyTitle(title: string, taken: Set<string>, locale: Locale): string {
  const stem = charactersOf(title.trim().replace(COPY_NOTE, ''));
  for (let number = 1; ; number++) {
    const note = ` (${savingText.copy[locale]}${number > 1 ? ` ${number}` : ''})`;
    const copy = stem.slice(0, MAX_TITLE_LENGTH - note.length).join('') + note;
    if (!taken.has(copy)) return copy;
  }
}

export function isCopyTitleOf(candidate: string, title: string): boolean {
  return COPY_NOTE.test(candidate) && title.trim().startsWith(candidate.replace(COPY_NOTE, ''));
}

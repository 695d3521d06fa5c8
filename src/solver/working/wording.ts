import { type Display, listSeparator } from '../../text/locale';
import { fillSlots, type Phrase, type SlotNames } from '../../text/phrase';
import { numeralOf } from './numeral';
import { Term } from './term';

/** Carries the display through one piece of text, and notes whether any number in it was rounded. */
export interface Pen extends Display {
  hasRounded?: boolean;
}

/** Anything that can be put into words once the language and the decimals are known. */
export type Wording = string | Phrase | Term | ((pen: Pen) => string);

export function write(wording: Wording, pen: Pen): string {
  if (typeof wording === 'string') return wording;
  if (typeof wording === 'function') return wording(pen);
  if (!(wording instanceof Term)) return wording[pen.locale];
  const numeral = numeralOf(wording, pen);
  if (numeral.isRounded) pen.hasRounded = true;
  return numeral.text;
}

export function say<English extends string>(
  entry: Phrase<English>,
  slots: Record<SlotNames<English>, Wording>,
): Wording {
  return (pen) => fillSlots(entry[pen.locale], (name) => write(slots[name as SlotNames<English>], pen));
}

export function joined(parts: Wording[], separator: Wording = ' '): Wording {
  return (pen) => parts.map((part) => write(part, pen)).join(write(separator, pen));
}

export function listed(parts: Wording[]): Wording {
  return joined(parts, (pen) => listSeparator(pen.mark));
}

export function tuple(...parts: Wording[]): Wording {
  return joined(['(', listed(parts), ')'], '');
}

/** A line of algebra with numbers in it. Its = becomes ≈ if one of them had to be rounded. */
export function math(literals: TemplateStringsArray, ...slots: Wording[]): Wording {
  return (outer) => {
    const pen: Pen = { ...outer, hasRounded: false };
    const line = slots.reduce<string>((text, slot, index) => {
      const written = write(slot, pen);
      const after = literals[index + 1];
      const needsBrackets =
        slot instanceof Term &&
        ((written.startsWith('−') && /[+−×/] $/.test(text)) ||
          (/[/×]/.test(written) && (/(\/ |\^)$/.test(text) || /^[a-z(^]/i.test(after))));
      return text + (needsBrackets ? `(${written})` : written) + after;
    }, literals[0]);
    if (!pen.hasRounded) return line;
    outer.hasRounded = true;
    return line.replace(/ = /g, ' ≈ ');
  };
}

/** A sum such as "120 − 4P" as one would write it: signs folded in, no zero terms, no coefficient 1. */
export function polynomial(...terms: [coefficient: Term, variable?: Wording][]): Wording {
  return (pen) => {
    let text = '';
    for (const [coefficient, wording = ''] of terms) {
      if (coefficient.value === 0) continue;
      const variable = write(wording, pen);
      const isNegative = coefficient.value < 0;
      const leaf = coefficient.kind === 'negate' ? coefficient.left! : coefficient;
      let size = write(leaf.worth(Math.abs(leaf.value)), pen);
      if (variable && size === '1') size = '';
      if (variable && /[/×]/.test(size)) size = `(${size})`;
      const sign = isNegative ? '−' : '+';
      text += (text ? ` ${sign} ` : isNegative ? sign : '') + size + variable;
    }
    return text || '0';
  };
}

import { type DecimalMark, type Display, listSeparator, type Locale } from '../../text/locale';
import type { Phrase } from '../../text/phrase';
import { roundTo } from '../../text/printNumber';
import { exactNumeral, type Numeral, numeralOf, roundedNumeral, shownPlaces } from './numeral';
import { OPERATIONS, type Operator, type Term } from './term';

/** How tightly a piece of text holds together, which decides where brackets go. */
const SIGNED = 0;
const SUM = 1;
const PRODUCT = 2;
const POWER = 3;
const ATOM = 4;

const MAX_EXTRA_PLACES = 16;

interface Piece {
  text: string;
  binding: number;
  isQuotient?: boolean;
}

function bracket({ text, binding }: Piece, needed: number): string {
  return binding < needed ? `(${text})` : text;
}

function leafPiece(text: string): Piece {
  if (text.startsWith('−')) return { text, binding: SIGNED };
  return { text, binding: /[/×]/.test(text) ? PRODUCT : ATOM };
}

function joinProduct(left: Piece, right: Piece): string {
  const isCoefficient = /^\d$/.test(left.text) && /^[a-zα-ω]/i.test(right.text) && !right.text.includes('(');
  return [left, right]
    .map((factor) => bracket(factor, factor.isQuotient ? POWER : PRODUCT))
    .join(isCoefficient ? '' : ' × ');
}

function join(operator: Operator, left: Piece, right: Piece, mark: DecimalMark): Piece {
  switch (operator) {
    case '+': {
      // Two differences that are added, such as the sides of a trapezoid, keep their brackets.
      const needed = right.binding === SUM ? PRODUCT : SUM;
      return { text: `${bracket(left, needed)} + ${bracket(right, needed)}`, binding: SUM };
    }
    case '−':
      return { text: `${bracket(left, SUM)} − ${bracket(right, PRODUCT)}`, binding: SUM };
    case '×':
      return { text: joinProduct(left, right), binding: PRODUCT };
    case '/':
      return {
        text: `${bracket(left, left.text.includes('/') ? POWER : PRODUCT)} / ${bracket(right, POWER)}`,
        binding: PRODUCT,
        isQuotient: true,
      };
    case '^':
      return { text: bracket(left, ATOM) + (right.text === '2' ? '²' : `^${bracket(right, ATOM)}`), binding: POWER };
    case 'negate':
      return { text: `−${bracket(left, PRODUCT)}`, binding: SIGNED };
    case 'sqrt':
      return { text: `√${bracket(left, ATOM)}`, binding: POWER };
    case 'abs':
      return { text: `|${left.text}|`, binding: ATOM };
    default:
      return {
        text: `${operator}(${left.text}${left === right ? '' : listSeparator(mark) + right.text})`,
        binding: ATOM,
      };
  }
}

function print(term: Term, mark: DecimalMark, leafText: (leaf: Term) => string): Piece {
  if (!term.left) return leafPiece(leafText(term));
  const left = print(term.left, mark, leafText);
  return join(term.kind as Operator, left, term.right ? print(term.right, mark, leafText) : left, mark);
}

function recompute(term: Term, numerals: Map<Term, Numeral>): number {
  if (!term.left) return numerals.get(term)!.value;
  const right = term.right ? recompute(term.right, numerals) : 0;
  return OPERATIONS[term.kind as Operator](recompute(term.left, numerals), right);
}

function symbolText(symbol: string | Phrase, locale: Locale): string {
  return typeof symbol === 'string' ? symbol : symbol[locale];
}

/** Rounded operands get further digits until a reader who redoes the arithmetic reaches the printed result. */
function refine(term: Term, numerals: Map<Term, Numeral>, rounded: Term[], display: Display): void {
  const places = shownPlaces(term.value, display.decimals);
  const target = roundTo(term.value, places);
  for (let extra = 1; extra <= MAX_EXTRA_PLACES; extra++) {
    const redone = recompute(term, numerals);
    if (Number.isFinite(redone) && roundTo(redone, places) === target) return;
    for (const leaf of rounded) numerals.set(leaf, roundedNumeral(leaf.value, display, extra));
  }
}

/** "CS = ½ × (a − P) × Q = ½ × (100 − 40) × 30 = 900", with ≈ wherever something was rounded. */
export function printDerivation(symbol: string | Phrase, term: Term, display: Display): string {
  const { locale, mark } = display;
  const numerals = new Map<Term, Numeral>();
  const formula = print(term, mark, (leaf) => {
    if (!numerals.has(leaf)) numerals.set(leaf, numeralOf(leaf, display));
    return leaf.symbol ? symbolText(leaf.symbol, locale) : numerals.get(leaf)!.text;
  }).text;
  // Where operands all but cancel, digits that looked like noise decide the result.
  const hidesDigits = term.value !== 0 && Math.abs(recompute(term, numerals) / term.value - 1) > 1e-9;
  const roundedLeaves = [...numerals]
    .filter(([leaf, { isRounded, value }]) => isRounded || (hidesDigits && value !== leaf.value))
    .map(([leaf]) => leaf);
  const isExact = roundedLeaves.length === 0;
  if (!isExact) refine(term, numerals, roundedLeaves, display);

  let line = symbolText(symbol, locale);
  let last = line;
  const append = (text: string, isEqual: boolean): void => {
    if (text !== last) line += ` ${isEqual ? '=' : '≈'} ${text}`;
    last = text;
  };
  append(formula, true);
  append(print(term, mark, (leaf) => numerals.get(leaf)!.text).text, isExact);
  if (term.kind === 'given') return line;
  const exact = exactNumeral(term.value, display);
  if (exact && isExact) append(exact.text, true);
  append(roundedNumeral(term.value, display).text, false);
  return line;
}

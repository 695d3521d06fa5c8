import type { Phrase } from '../../text/phrase';
import { compare, isTie } from '../compare';

export type Operator = '+' | '−' | '×' | '/' | '^' | 'min' | 'max' | 'negate' | 'sqrt' | 'ln' | 'exp' | 'abs';

/** A number that the student typed, one that a step computed, or one that belongs to the formula. */
export type Leaf = 'given' | 'computed' | 'constant';

export type Operand = Term | number;

export const OPERATIONS: Record<Operator, (left: number, right: number) => number> = {
  '+': (left, right) => left + right,
  '−': (left, right) => left - right,
  '×': (left, right) => left * right,
  '/': (left, right) => left / right,
  '^': (left, right) => left ** right,
  min: (left, right) => Math.min(left, right),
  max: (left, right) => Math.max(left, right),
  negate: (value) => -value,
  sqrt: (value) => Math.sqrt(value),
  ln: (value) => Math.log(value),
  exp: (value) => Math.exp(value),
  abs: (value) => Math.abs(value),
};

const SMALLEST_NORMAL = 2.3e-308;

/** Terms that cancel give exactly 0, and an underflow gives NaN rather than a false 0. */
function evaluate(operator: Operator, left: number, right: number): number {
  if ((operator === '−' && isTie(left, right)) || (operator === '+' && isTie(left, -right))) return 0;
  if (operator === 'ln' && isTie(left, 1)) return 0;
  const value = OPERATIONS[operator](left, right);
  if (!(Math.abs(value) < SMALLEST_NORMAL)) return value;
  const scales = operator === '×' || operator === '/' || operator === '^';
  return operator === 'exp' || (scales && left !== 0 && right !== 0) ? NaN : 0;
}

/** A number that remembers its formula, so that the calculation and the printed step cannot disagree. */
export class Term {
  constructor(
    readonly value: number,
    readonly kind: Leaf | Operator,
    readonly symbol?: string | Phrase,
    readonly left?: Term,
    readonly right?: Term,
  ) {}

  plus(other: Operand): Term {
    return combine('+', this, other);
  }

  minus(other: Operand): Term {
    return combine('−', this, other);
  }

  /** For the side of a loss, which is real however small. */
  minusExactly(other: Term): Term {
    return this.minus(other).worth(this.value - other.value);
  }

  times(other: Operand): Term {
    return combine('×', this, other);
  }

  over(other: Operand): Term {
    return combine('/', this, other);
  }

  toThe(exponent: Operand): Term {
    return combine('^', this, exponent);
  }

  negated(): Term {
    return combine('negate', this);
  }

  /** The same formula, with its value taken from an equal one that loses fewer digits. */
  worth(precise: Operand): Term {
    return new Term(valueOf(precise), this.kind, this.symbol, this.left, this.right);
  }

  /** The same number under another symbol, with its formula forgotten. */
  named(symbol: string | Phrase): Term {
    return new Term(this.value, this.kind === 'given' ? 'given' : 'computed', symbol);
  }

  exceeds(other: Operand): boolean {
    return compare(this.value, valueOf(other)) > 0;
  }

  ties(other: Operand): boolean {
    return isTie(this.value, valueOf(other));
  }
}

export function valueOf(operand: Operand): number {
  return typeof operand === 'number' ? operand : operand.value;
}

export function constant(operand: Operand): Term {
  return typeof operand === 'number' ? new Term(operand, 'constant') : operand;
}

export function combine(operator: Operator, first: Operand, second?: Operand): Term {
  const left = constant(first);
  const right = second === undefined ? undefined : constant(second);
  return new Term(evaluate(operator, left.value, right?.value ?? 0), operator, undefined, left, right);
}

/** Prints its max only where that changes the number. */
export function atLeastZero(term: Term): Term {
  return term.value < 0 ? combine('max', 0, term) : term;
}

export function total(terms: Term[]): Term {
  return terms.reduce((sum, term) => sum.plus(term));
}

export const ZERO = constant(0);
export const HALF = constant(0.5);
export const ONE = constant(1);
export const TWO = constant(2);

import type { Phrase } from '../../text/phrase';
import type { Figure } from '../figure/figure';
import type { ParamDef } from '../model';
import type { GameResult, Options, Problem, Status } from '../types';
import { printDerivation } from './printTerm';
import { Term } from './term';
import type { Wording } from './wording';

/** A result overflowed, or underflowed to a false 0. */
export class OutOfRange extends Error {}

export interface Entry {
  key: string;
  label: Wording;
  value: number | Wording;
  isShare?: boolean;
}

function requireFinite(value: number): number {
  if (!Number.isFinite(value)) throw new OutOfRange();
  return value + 0;
}

/** The page that a model works on: it reads its inputs here, and leaves its steps, values, notes and figure. */
export class Worksheet {
  status: Status = 'ok';
  game?: Omit<GameResult, 'names'> & { names: Wording[][] };
  drawing?: (figure: Figure) => void;
  readonly notes: Wording[] = [];
  readonly entries: Entry[] = [];
  readonly steps: { reason: Wording; lines: Wording[] }[] = [];

  constructor(
    readonly problem: Problem,
    readonly options: Options,
    private readonly params: ParamDef[],
  ) {}

  has(key: string): boolean {
    return this.problem.inputs[key] !== undefined;
  }

  /** The student's number under its symbol. An optional one that was left empty is 0. */
  input(key: string): Term {
    const { symbol } = this.params.find((param) => param.key === key)!;
    return new Term((this.problem.inputs[key] ?? 0) + 0, 'given', symbol);
  }

  /** Starts a step, with any lines of algebra that open it. */
  step(reason: Wording, ...lines: Wording[]): this {
    this.steps.push({ reason, lines });
    return this;
  }

  line(...lines: Wording[]): this {
    this.steps[this.steps.length - 1].lines.push(...lines);
    return this;
  }

  /** Works out a formula in the current step, and returns the result under its symbol for later steps. */
  derive(symbol: string | Phrase, formula: Term): Term {
    requireFinite(formula.value);
    this.line((pen) => printDerivation(symbol, formula, pen));
    return formula.named(symbol);
  }

  /** Adds a row to the results table. */
  report(key: string, label: Wording, value: Wording | number): void {
    const plain = value instanceof Term ? value.value : value;
    this.entries.push({ key, label, value: typeof plain === 'number' ? requireFinite(plain) : plain });
  }

  reportShare(key: string, label: Wording, share: Term): void {
    this.entries.push({ key, label, value: requireFinite(share.value), isShare: true });
  }

  /** Reports each value under the label that the table holds for its key. */
  reportAll<Key extends string>(labels: Record<NoInfer<Key>, Wording>, values: Record<Key, Wording | number>): void {
    for (const key of Object.keys(values) as Key[]) this.report(key, labels[key], values[key]);
  }

  note(message: Wording): void {
    this.notes.push(message);
  }

  conclude(status: Status, ...messages: Wording[]): void {
    this.status = status;
    this.notes.unshift(...messages);
  }

  draw(drawing: (figure: Figure) => void): void {
    this.drawing = drawing;
  }
}

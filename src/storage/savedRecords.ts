import { isRecord, isSolvable, type Problem } from '../solver';

export const MAX_TITLE_LENGTH = 60;

export interface SavedProblem extends Problem {
  id: string;
  title: string;
  createdAt: string;
  updatedAt: string;
  order: number;
}

/** One item of the stored list. It has no `problem` if it cannot be opened, and is then written back untouched. */
export interface SavedEntry {
  key: string;
  stored: unknown;
  problem?: SavedProblem;
}

/** Counts a letter with its accents, or an emoji with its parts, as one character. */
export function isLongerThan(text: string, limit: number): boolean {
  const whole =
    /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:[\u0300-\u036f\ufe0f\u20e3\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]|\u200d[^]){0,16}/gu;
  return text.length > limit && text.match(whole)!.length > limit;
}

export function titleFault(title: string): 'blank' | 'long' | undefined {
  if (/^[\s\u200b-\u200f\u2060]*$/.test(title)) return 'blank';
  return isLongerThan(title.trim(), MAX_TITLE_LENGTH) ? 'long' : undefined;
}

function isDate(value: unknown): boolean {
  return typeof value === 'string' && !Number.isNaN(Date.parse(value));
}

function isSavedProblem(stored: unknown): stored is SavedProblem {
  return (
    isRecord(stored) &&
    typeof stored.id === 'string' &&
    typeof stored.title === 'string' &&
    !titleFault(stored.title) &&
    isDate(stored.createdAt) &&
    isDate(stored.updatedAt) &&
    Number.isFinite(stored.order) &&
    isSolvable(stored as unknown as Problem)
  );
}

export function entryOf(problem: SavedProblem, key: string = problem.id): SavedEntry {
  return { key, stored: problem, problem };
}

/** The stored items in their order. Those that cannot be opened keep their places in the list. */
export function entriesFrom(items: unknown[]): SavedEntry[] {
  const seen = new Map<string, number>();
  const entries = items.map((stored): SavedEntry => {
    const problem = isSavedProblem(stored) ? stored : undefined;
    const name = problem?.id ?? JSON.stringify(stored);
    const repeats = seen.get(name) ?? 0;
    seen.set(name, repeats + 1);
    return { key: repeats === 0 ? name : `${name}#${repeats}`, stored, problem };
  });
  const ordered = entries
    .filter(({ problem }) => problem)
    .sort((one, other) => one.problem!.order - other.problem!.order);
  let next = 0;
  return entries.map((entry) => (entry.problem ? ordered[next++] : entry));
}

/** Just the problem, without the record around it. */
export function problemOf({ modelId, inputs, options, payoffs, strategyNames }: Problem): Problem {
  const hasOptions = options !== undefined && Object.keys(options).length > 0;
  return { modelId, inputs, options: hasOptions ? options : undefined, payoffs, strategyNames };
}

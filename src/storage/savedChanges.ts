import { entryOf, type SavedEntry, type SavedProblem } from './savedRecords';

/** A change to the list. It is applied again to whatever storage holds when it is written, and twice does no harm. */
export type Change = (entries: SavedEntry[]) => SavedEntry[];

/** Puts a problem at the top, unless it is already there. */
export function adding(problem: Omit<SavedProblem, 'order'>): Change {
  return (entries) => {
    if (entries.some(({ key }) => key === problem.id)) return entries;
    const first = entries.find((entry) => entry.problem)?.problem;
    return [entryOf({ ...problem, order: first ? first.order - 1 : 0 }), ...entries];
  };
}

export function amending(key: string, fields: Partial<SavedProblem>): Change {
  return (entries) =>
    entries.map((entry) =>
      entry.key === key && entry.problem ? entryOf({ ...entry.problem, ...fields }, key) : entry,
    );
}

export function removing(key: string): Change {
  return (entries) => entries.filter((entry) => entry.key !== key);
}

export function moving(key: string, side: 'before' | 'after', neighbourKey: string): Change {
  return (entries) => {
    const moved = entries.find((entry) => entry.key === key);
    const rest = entries.filter((entry) => entry !== moved);
    const place = rest.findIndex((entry) => entry.key === neighbourKey);
    if (!moved || place < 0) return entries;
    rest.splice(side === 'before' ? place : place + 1, 0, moved);
    return rest.map((entry, order) =>
      entry.problem && entry.problem.order !== order ? entryOf({ ...entry.problem, order }, entry.key) : entry,
    );
  };
}

export const clearing: Change = () => [];

export const unchanged: Change = (entries) => entries;

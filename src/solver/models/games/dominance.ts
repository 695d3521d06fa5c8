import type { Dominant } from '../../types';
import type { PayoffTable } from './payoffTable';

export interface Elimination {
  round: number;
  player: number;
  worse: number;
  better: number;
  /** The other player's strategies that were still there. */
  against: number[];
}

export function isBestResponse({ cells }: PayoffTable, own: number, other: number): boolean {
  return cells.every((row) => row[other] <= cells[own][other]);
}

export function dominantStrategy({ cells }: PayoffTable): Dominant | null {
  for (const [strategy, own] of cells.entries()) {
    const rivals = cells.filter((row) => row !== own);
    const beats = (rival: bigint[]): boolean[] => rival.map((payoff, other) => own[other] > payoff);
    if (rivals.every((rival) => beats(rival).every(Boolean))) return { strategy, kind: 'strict' };
    const isNeverWorse = rivals.every((rival) => rival.every((payoff, other) => own[other] >= payoff));
    if (isNeverWorse && rivals.every((rival) => beats(rival).some(Boolean))) return { strategy, kind: 'weak' };
  }
  return null;
}

/** Removes, round by round and for both players at once, each strategy that another pure one strictly dominates. */
export function eliminate(tables: PayoffTable[]): { eliminations: Elimination[]; survivors: [number[], number[]] } {
  let left = tables.map(({ cells }) => cells.map((_, strategy) => strategy));
  const eliminations: Elimination[] = [];
  for (let round = 1; ; round++) {
    const removed = tables.flatMap(({ cells }, player) => {
      const against = left[1 - player];
      return left[player].flatMap((worse) => {
        const better = left[player].find((rival) =>
          against.every((other) => cells[rival][other] > cells[worse][other]),
        );
        return better === undefined ? [] : [{ round, player, worse, better, against }];
      });
    });
    if (removed.length === 0) return { eliminations, survivors: [left[0], left[1]] };
    eliminations.push(...removed);
    left = left.map((strategies, player) =>
      strategies.filter((strategy) => !removed.some((gone) => gone.player === player && gone.worse === strategy)),
    );
  }
}

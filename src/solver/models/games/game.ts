import type { Phrase } from '../../../text/phrase';
import { classicText } from '../../../text/strings/games';
import type { Dominant, Problem } from '../../types';
import { dominantStrategy, eliminate, type Elimination } from './dominance';
import { extremeEquilibria, membersOf, type Mix } from './equilibria';
import { ownPayoffs, type PayoffTable, payoffTable } from './payoffTable';
import { type Rational, rational } from './rational';

export const PLAYERS = [0, 1];

/** A game and all that is known of it. Each list is by player. */
export interface Game {
  names: (string | Phrase)[][];
  /** As typed, by own strategy and then the other's. */
  typed: number[][][];
  tables: PayoffTable[];
  /** Pure ones first. */
  equilibria: Mix[][];
  dominant: [Dominant | null, Dominant | null];
  eliminations: Elimination[];
  survivors: [number[], number[]];
}

/** The name of a strategy that the student has not named. */
export function defaultStrategyName(player: number, strategy: number, rows: number, columns: number): string | Phrase {
  if (rows === 2 && columns === 2) return strategy === 0 ? classicText.cooperate : classicText.defect;
  return (player === 0 ? 'ABCD' : 'WXYZ')[strategy];
}

export function isPure({ support }: Mix): boolean {
  return membersOf(support).length === 1;
}

function sumOf(values: bigint[]): bigint {
  return values.reduce((sum, value) => sum + value);
}

export function probabilities({ weights }: Mix): Rational[] {
  const sum = sumOf(weights);
  return weights.map((weight) => rational(weight, sum));
}

/** What one strategy earns against the other player's mix. */
export function payoffAgainst({ cells, denominator }: PayoffTable, strategy: number, { weights }: Mix): Rational {
  return rational(sumOf(cells[strategy].map((payoff, other) => payoff * weights[other])), sumOf(weights) * denominator);
}

export function equilibriumPayoffs({ tables }: Game, mixes: Mix[]): Rational[] {
  return PLAYERS.map((player) => payoffAgainst(tables[player], membersOf(mixes[player].support)[0], mixes[1 - player]));
}

export function analyse({ payoffs = [], strategyNames }: Problem): Game {
  const tables = PLAYERS.map((player) => payoffTable(payoffs, player));
  const found = extremeEquilibria(tables);
  return {
    names: tables.map(({ cells }, player) =>
      cells.map(
        (_, strategy) =>
          strategyNames?.[player][strategy].trim() ||
          defaultStrategyName(player, strategy, payoffs.length, payoffs[0].length),
      ),
    ),
    typed: PLAYERS.map((player) => ownPayoffs(payoffs, player)),
    tables,
    equilibria: [...found.filter((mixes) => mixes.every(isPure)), ...found.filter((mixes) => !mixes.every(isPure))],
    dominant: [dominantStrategy(tables[0]), dominantStrategy(tables[1])],
    ...eliminate(tables),
  };
}

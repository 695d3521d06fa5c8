import { gameText as text } from '../../../text/strings/games';
import { Term } from '../../working/term';
import { joined, listed, math, polynomial, say, type Wording } from '../../working/wording';
import type { Worksheet } from '../../working/worksheet';
import { isBestResponse } from './dominance';
import { membersOf, type Mix } from './equilibria';
import { type Game, isPure, payoffAgainst, PLAYERS, probabilities } from './game';
import { describeProfile, namesOf, playerNumber, withDecimal } from './gameWording';
import { printRational } from './rational';

const SUBSCRIPTS = '₁₂₃₄';

function given(payoff: number): Term {
  return new Term(payoff, 'given');
}

function markBestResponses(sheet: Worksheet, game: Game, player: number): void {
  const own = game.typed[player];
  const lines = game.names[1 - player].map((against, other) => {
    const best = own.flatMap((_, strategy) => (isBestResponse(game.tables[player], strategy, other) ? [strategy] : []));
    const payoffs = listed(own.map((row) => given(row[other])));
    return math`${against}: max(${payoffs}) = ${given(own[best[0]][other])} → ${namesOf(game, player, best)}`;
  });
  sheet.step(say(text.bestResponses, { player: playerNumber(player) }), ...lines);
}

function explainDominance(sheet: Worksheet, { dominant, names, typed, eliminations }: Game): void {
  const verdicts = dominant.map((found, index): Wording => {
    const player = playerNumber(index);
    if (!found) return say(text.noDominant, { player });
    return say(found.kind === 'strict' ? text.strictlyDominant : text.weaklyDominant, {
      player,
      name: names[index][found.strategy],
    });
  });
  sheet.step(joined(verdicts));
  if (eliminations.length === 0) sheet.step(text.nothingEliminated);
  for (const { round, player, worse, better, against } of eliminations) {
    const slots = {
      round: String(round),
      player: playerNumber(player),
      worse: names[player][worse],
      better: names[player][better],
    };
    const compare = (other: number): Wording =>
      math`${names[1 - player][other]}: ${given(typed[player][better][other])} > ${given(typed[player][worse][other])}`;
    sheet.step(say(text.eliminated, slots), ...against.map(compare));
  }
}

/** The equations that fix a mix, and the check that no reply does better against it. */
function explainMix(sheet: Worksheet, game: Game, player: number, mix: Mix): void {
  const other = 1 - player;
  const [played, tied, chances] = [membersOf(mix.support), membersOf(mix.replies), probabilities(mix)];
  const letter = 'pq'[player];
  const isPair = played.length === 2;
  const bare = isPair ? [letter, `1 − ${letter}`] : played.map((strategy) => letter + SUBSCRIPTS[strategy]);
  const unknowns = isPair ? [letter, `(${bare[1]})`] : bare;
  const utilityOf = (reply: number): Wording => math`u${SUBSCRIPTS[other]}(${game.names[other][reply]})`;
  const earnings = (reply: number): Wording =>
    polynomial(
      ...played.map((strategy, index): [Term, string] => [given(game.typed[other][reply][strategy]), unknowns[index]]),
    );
  sheet.step(
    say(text.indifference, {
      player: playerNumber(player),
      other: playerNumber(other),
      mixed: joined(
        played.map((strategy, index) => joined([game.names[player][strategy], `(${bare[index]})`])),
        ', ',
      ),
      tied: namesOf(game, other, tied),
    }),
    ...tied.map((reply) => math`${utilityOf(reply)} = ${earnings(reply)}`),
    joined(tied.map(earnings), ' = '),
    ...(isPair ? [] : [`${unknowns.join(' + ')} = 1`]),
    ...played.map((strategy, index) => math`${bare[index]} = ${withDecimal(chances[strategy])}`),
  );

  const checks = game.names[other].map((_, reply) => {
    const products = played.map(
      (strategy) => math`${printRational(chances[strategy])} × ${given(game.typed[other][reply][strategy])}`,
    );
    return math`${utilityOf(reply)} = ${joined(products, ' + ')} = ${withDecimal(payoffAgainst(game.tables[other], reply, mix))}`;
  });
  sheet.step(say(text.checkMix, { player: playerNumber(other) }), ...checks);
}

export function writeSteps(sheet: Worksheet, game: Game): void {
  for (const player of PLAYERS) markBestResponses(sheet, game, player);
  const pure = game.equilibria.filter((mixes) => mixes.every(isPure));
  sheet.step(pure.length > 0 ? text.pureCells : text.noPure, ...pure.map((mixes) => describeProfile(game, mixes)));
  explainDominance(sheet, game);
  const explained = new Set<Mix>();
  for (const mixes of game.equilibria) {
    for (const [player, mix] of mixes.entries()) {
      if (!isPure(mix) && !explained.has(mix)) explainMix(sheet, game, player, mix);
      explained.add(mix);
    }
  }
}

import { monopolyText, symbols } from '../../../../text/strings/economics';
import { cournotText as text } from '../../../../text/strings/oligopoly';
import type { Figure } from '../../../figure/figure';
import type { Demand } from '../../../linear/curves';
import { consumerSurplus } from '../../../linear/surplus';
import { HALF, ONE, type Term, total } from '../../../working/term';
import { math, polynomial, say } from '../../../working/wording';
import type { Worksheet } from '../../../working/worksheet';
import {
  clearMarket,
  deriveReaction,
  drawOutputs,
  drawReaction,
  type Firm,
  labels,
  type Reaction,
  readFirms,
  refusesDearFirms,
  reportSplit,
  shutsOut,
  type Split,
  standAlone,
} from '../duopoly';
import { reportCartel, workCompetition } from './benchmarks';

function findSplit(sheet: Worksheet, demand: Demand, [first, second]: Firm[], [one, two]: Reaction[]): Split {
  if (shutsOut(demand, first, second)) return standAlone(sheet, demand, first, second);
  if (shutsOut(demand, second, first)) return standAlone(sheet, demand, second, first);
  const rivalOutput = polynomial([two.intercept], [two.fall.negated(), 'q₁']);
  sheet.step(text.solvePair, math`q₁ = ${one.intercept} − ${one.fall}(${rivalOutput})`);
  const room = one.intercept.minusExactly(one.fall.times(two.intercept));
  const q1 = sheet.derive('q₁', room.over(ONE.minus(one.fall.times(two.fall))));
  return clearMarket(sheet, demand, [q1, sheet.derive('q₂', two.intercept.minusExactly(two.fall.times(q1)))]);
}

/** Each part is an area of its own, so that a small loss is not a difference of large totals. */
function deriveLoss(sheet: Worksheet, firms: Firm[], actual: Split, best: Split): Term {
  const triangle = HALF.times(actual.price.minusExactly(best.price)).times(best.quantity.minusExactly(actual.quantity));
  const waste = firms.flatMap(({ c, d, index }) => {
    const output = actual.outputs[index];
    return [
      ...(c.exceeds(best.price) && output.value > 0 ? [c.minus(best.price).times(output)] : []),
      ...(d.value > 0 ? [HALF.times(d).times(output.minusExactly(best.outputs[index]).toThe(2))] : []),
    ];
  });
  sheet.step(waste.length > 0 ? text.lossWithWaste : monopolyText.loss);
  return sheet.derive(symbols.deadweightLoss, total([triangle, ...waste]));
}

function draw(
  figure: Figure,
  firms: Firm[],
  reactions: Reaction[],
  outputs: Term[],
  cartel: Term[],
  competitive: Term[],
): void {
  const reach = firms.map(({ index }) => {
    const [own, rival] = [reactions[index], reactions[1 - index]];
    const rivalLeaves = rival.intercept.value / rival.fall.value;
    const wanted = outputs[index].value > 0 ? Math.min(rivalLeaves, 3.5 * own.intercept.value) : rivalLeaves;
    return Math.max(wanted, own.intercept.value, competitive[index].value);
  });
  drawOutputs(figure, reach, outputs, text.cournot);
  for (const firm of firms) drawReaction(figure, firm, reactions[firm.index]);
  figure.mark([cartel[0], cartel[1]], text.cartel, 'third');
  figure.mark([competitive[0], competitive[1]], text.competition);
}

export function workTwoFirms(sheet: Worksheet, demand: Demand): void {
  const firms = readFirms(sheet);
  if (refusesDearFirms(sheet, demand, firms)) return;
  const reactions = firms.map((firm) => deriveReaction(sheet, demand, firm, firms[1 - firm.index]));
  const split = findSplit(sheet, demand, firms, reactions);
  reportSplit(sheet, firms, split);
  const buyersGain = consumerSurplus(sheet, demand, split);
  const best = workCompetition(sheet, demand, firms);
  sheet.reportAll(labels, { consumerSurplus: buyersGain, deadweightLoss: deriveLoss(sheet, firms, split, best) });
  for (const { index, number } of firms) {
    sheet.report(`reaction${number}Intercept`, say(text.intercept, { firm: number }), reactions[index].intercept);
    sheet.report(`reaction${number}Slope`, say(text.slope, { firm: number }), reactions[index].fall.negated());
  }
  const cartel = reportCartel(sheet, demand, firms);
  sheet.reportAll(labels, { competitiveQuantity: best.quantity, competitivePrice: best.price });
  sheet.draw((figure) => draw(figure, firms, reactions, split.outputs, cartel, best.outputs));
}

import { bertrandText as text, duopolyText } from '../../../text/strings/oligopoly';
import { type Demand, DEMAND_FIELDS, quantityDemanded, readDemand } from '../../linear/curves';
import { drawDemand, drawPriceLine, drawSupply, markOutcome } from '../../linear/marketFigure';
import { monopolyChoice } from '../../linear/monopolist';
import { defineModel } from '../../model';
import { COST, param } from '../../params';
import { say } from '../../working/wording';
import type { Worksheet } from '../../working/worksheet';
import {
  costLabel,
  duopolyTemplates,
  type Firm,
  readFirms,
  refusesDearFirms,
  reportSplit,
  soldBy,
  type Split,
  standAlone,
} from './duopoly';

function findSplit(sheet: Worksheet, demand: Demand, firms: Firm[]): Split {
  const [cheap, dear] = firms[0].c.exceeds(firms[1].c) ? [firms[1], firms[0]] : firms;
  if (dear.c.exceeds(monopolyChoice(demand, cheap).price)) return standAlone(sheet, demand, cheap, dear);
  const areEqual = cheap.c.ties(dear.c);
  const price = sheet
    .step(areEqual ? text.priceAtCost : say(text.undercut, { firm: cheap.number }))
    .derive('P', dear.c);
  const quantity = sheet.derive('Q', quantityDemanded(demand, price));
  if (!areEqual) return soldBy(cheap, { quantity, price });
  return { quantity, price, outputs: firms.map(({ output }) => sheet.derive(output, quantity.over(2))) };
}

export const bertrand = defineModel({
  id: 'bertrand',
  form: () => [
    ...DEMAND_FIELDS,
    param('c1', 'c₁', duopolyText.cost1, COST),
    param('c2', 'c₂', duopolyText.cost2, COST),
  ],
  equations: duopolyTemplates,
  work(sheet) {
    const demand = readDemand(sheet);
    const [first, second] = readFirms(sheet);
    // Costs that tie are one cost, which leaves a profit of exactly 0.
    const firms = [first, first.c.ties(second.c) ? { ...second, c: second.c.worth(first.c) } : second];
    if (refusesDearFirms(sheet, demand, firms)) return;
    const split = findSplit(sheet, demand, firms);
    reportSplit(sheet, firms, split);
    sheet.draw((figure) => {
      drawDemand(figure, demand, [split.quantity], [split.price]);
      drawSupply(figure, first, costLabel(first));
      drawPriceLine(figure, costLabel(second), second.c);
      markOutcome(figure, split);
    });
  },
  headline: ['price', 'quantity'],
  examples: [{ inputs: { a: 120, b: 1, c1: 30, c2: 50 } }],
  hasChart: true,
});

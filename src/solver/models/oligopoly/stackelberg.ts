import { stackelbergText as text } from '../../../text/strings/oligopoly';
import { type Demand, DEMAND_FIELDS, quantityDemanded, readDemand } from '../../linear/curves';
import { defineModel } from '../../model';
import { COST, param } from '../../params';
import { TWO } from '../../working/term';
import type { Worksheet } from '../../working/worksheet';
import {
  clearMarket,
  deriveReaction,
  drawOutputs,
  drawReaction,
  duopolyTemplates,
  type Firm,
  type Reaction,
  readFirms,
  refusesDearFirms,
  reportSplit,
  shutsOut,
  soldBy,
  type Split,
  standAlone,
} from './duopoly';

function findSplit(sheet: Worksheet, demand: Demand, [leader, follower]: Firm[], reaction: Reaction): Split {
  const { a, b } = demand;
  if (shutsOut(demand, leader, follower)) return standAlone(sheet, demand, leader, follower);
  if (shutsOut(demand, follower, leader)) return standAlone(sheet, demand, follower, leader);
  if (!a.plus(TWO.times(leader.c)).exceeds(follower.c.times(3))) {
    sheet.conclude('corner', text.keptOut);
    const price = sheet.step(text.keptOut).derive('P', follower.c);
    return soldBy(leader, { price, quantity: sheet.derive('q₁', quantityDemanded(demand, price)) });
  }
  const q1 = sheet.step(text.lead).derive('q₁', a.plus(follower.c).minus(TWO.times(leader.c)).over(TWO.times(b)));
  return clearMarket(sheet, demand, [q1, sheet.derive('q₂', reaction.intercept.minusExactly(reaction.fall.times(q1)))]);
}

export const stackelberg = defineModel({
  id: 'stackelberg',
  form: () => [...DEMAND_FIELDS, param('c1', 'c₁', text.leaderCost, COST), param('c2', 'c₂', text.followerCost, COST)],
  equations: duopolyTemplates,
  work(sheet) {
    const demand = readDemand(sheet);
    const firms = readFirms(sheet);
    if (refusesDearFirms(sheet, demand, firms)) return;
    const reaction = deriveReaction(sheet, demand, firms[1], firms[0]);
    const split = findSplit(sheet, demand, firms, reaction);
    reportSplit(sheet, firms, split);
    sheet.draw((figure) => {
      const alone = reaction.intercept.value;
      drawOutputs(figure, [Math.max(2 * alone, 1.3 * split.outputs[0].value), 1.15 * alone], split.outputs);
      drawReaction(figure, firms[1], reaction);
    });
  },
  headline: ['q1', 'q2'],
  examples: [{ inputs: { a: 120, b: 1, c1: 30, c2: 30 } }],
  hasChart: true,
});

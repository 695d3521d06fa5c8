import { monopolyText, symbols } from '../../../../text/strings/economics';
import { cournotText as text, duopolyText } from '../../../../text/strings/oligopoly';
import { crossing, type Demand, demandPrice } from '../../../linear/curves';
import {
  betweenCurves,
  drawDemand,
  drawSupply,
  markOutcome,
  shadeConsumerSurplus,
  shadeLoss,
} from '../../../linear/marketFigure';
import { constantCost, monopolyChoice, profitOf, refusesDearCosts } from '../../../linear/monopolist';
import { consumerSurplus } from '../../../linear/surplus';
import { HALF } from '../../../working/term';
import type { Worksheet } from '../../../working/worksheet';
import { labels, profitLines } from '../duopoly';
import { reportCartelShares } from './benchmarks';

export function workManyFirms(sheet: Worksheet, demand: Demand): void {
  const { a, b } = demand;
  const [n, c] = [sheet.input('n'), sheet.input('c')];
  const cost = constantCost(c);
  if (refusesDearCosts(sheet, demand, [[symbols.marginalCost, cost]])) return;

  sheet.step(text.symmetricReaction, ...profitLines(demand, cost, '', 'R'));
  const each = sheet.step(text.symmetry).derive('q', a.minus(c).over(n.plus(1).times(b)));
  const quantity = sheet.step(duopolyText.marketPrice).derive('Q', n.times(each));
  const price = sheet.derive('P', demandPrice(demand, quantity));
  const margin = price.minus(c).worth(b.times(each));
  const profit = sheet.step(monopolyText.profit).derive('π', margin.times(each));
  const buyersGain = consumerSurplus(sheet, demand, { quantity, price });

  const competitiveQuantity = sheet.step(monopolyText.competitive).derive('Qc', crossing(demand, cost));
  const unsold = competitiveQuantity.minus(quantity);
  const loss = sheet.step(monopolyText.loss).derive(symbols.deadweightLoss, HALF.times(margin).times(unsold));
  const cartelQuantity = sheet.step(text.cartelRule).derive('Qm', monopolyChoice(demand, cost).quantity);
  const cartelPrice = sheet.derive('Pm', demandPrice(demand, cartelQuantity));
  const cartelProfit = sheet.derive('πm', profitOf(cost, cartelQuantity, cartelPrice));

  sheet.reportAll(
    { ...labels, q1: labels.eachOutput, profit1: labels.eachProfit },
    { q1: each, quantity, price, profit1: profit, consumerSurplus: buyersGain, deadweightLoss: loss },
  );
  sheet.reportAll(labels, { cartelQuantity, cartelPrice, cartelProfit });
  reportCartelShares(sheet, cartelQuantity, cartelProfit, n);
  sheet.reportAll(labels, { competitiveQuantity, competitivePrice: c });

  sheet.draw((figure) => {
    drawDemand(figure, demand, [cartelQuantity, competitiveQuantity], [cartelPrice]);
    drawSupply(figure, cost, symbols.marginalCost);
    shadeConsumerSurplus(figure, demand, { quantity, price });
    shadeLoss(figure, betweenCurves(demand, cost, quantity, competitiveQuantity));
    markOutcome(figure, { quantity, price }, text.cournot);
    figure.mark([cartelQuantity, cartelPrice], text.cartel, 'third', 'both');
    figure.mark([competitiveQuantity, c], text.competition, 'reference', 'both');
  });
}

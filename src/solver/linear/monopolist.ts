import { curveText, monopolyText as text, symbols, valueLabels } from '../../text/strings/economics';
import { type Figure, lineThrough } from '../figure/figure';
import { COST, param } from '../params';
import { HALF, type Term, TWO, ZERO } from '../working/term';
import { math, type Wording } from '../working/wording';
import type { Worksheet } from '../working/worksheet';
import {
  concludeNoMeeting,
  crossing,
  type Demand,
  demandPrice,
  demandSide,
  type Outcome,
  type Supply,
  supplyPrice,
  supplySide,
} from './curves';
import {
  betweenCurves,
  drawDemand,
  drawSupply,
  markOutcome,
  shadeConsumerSurplus,
  shadeLoss,
  shadeSellers,
} from './marketFigure';
import { consumerSurplus } from './surplus';

export const COST_FIELD = param('c', 'c', curveText.marginalCost, COST);

export function constantCost(c: Term): Supply {
  return { c, d: ZERO };
}

export function marginalRevenue({ a, b }: Demand): Demand {
  return { a, b: TWO.times(b) };
}

/** What a firm that is alone would choose, without any steps. */
export function monopolyChoice(demand: Demand, cost: Supply): Outcome {
  const quantity = crossing(marginalRevenue(demand), cost);
  return { quantity, price: demandPrice(demand, quantity) };
}

/** Works out the choice of a firm that is alone, calling its output `symbol`. */
export function workMonopoly(sheet: Worksheet, demand: Demand, cost: Supply, symbol = 'Q'): Outcome {
  const condition = math`${demandSide(marginalRevenue(demand), symbol)} = ${supplySide(cost, symbol)}`;
  const quantity = sheet.step(text.equateMargins, condition).derive(symbol, monopolyChoice(demand, cost).quantity);
  return { quantity, price: sheet.step(curveText.readPrice).derive('P', demandPrice(demand, quantity)) };
}

export function profitOf({ c, d }: Supply, quantity: Term, price: Term): Term {
  if (quantity.value === 0) return ZERO;
  const overFirstCost = (c.value === 0 ? price : price.minusExactly(c)).times(quantity);
  return d.value === 0 ? overFirstCost : overFirstCost.minus(HALF.times(d).times(quantity.toThe(2)));
}

/** Ends the problem, with its curves drawn, if no firm's cost is below demand. Says whether it did. */
export function refusesDearCosts(sheet: Worksheet, demand: Demand, costs: [label: Wording, cost: Supply][]): boolean {
  if (costs.some(([, { c }]) => demand.a.exceeds(c))) return false;
  concludeNoMeeting(sheet);
  sheet.draw((figure) => {
    drawDemand(
      figure,
      demand,
      [],
      costs.map(([, { c }]) => c),
    );
    for (const [label, cost] of costs) drawSupply(figure, cost, label);
  });
  return true;
}

function drawMonopoly(figure: Figure, demand: Demand, cost: Supply, outcome: Outcome, competitive: Outcome): void {
  drawDemand(figure, demand, [outcome.quantity, competitive.quantity], [outcome.price]);
  drawSupply(figure, cost, symbols.marginalCost);
  figure.dashedCurve(symbols.marginalRevenue, 'third', lineThrough([0, demand.a], -2 * demand.b.value));
  shadeConsumerSurplus(figure, demand, outcome);
  shadeSellers(figure, cost, outcome, 'profit');
  shadeLoss(figure, betweenCurves(demand, cost, outcome.quantity, competitive.quantity));
  figure.mark([outcome.quantity, supplyPrice(cost, outcome.quantity)], '', 'reference', 'y');
  figure.mark([competitive.quantity, competitive.price], '', 'reference', 'x');
  markOutcome(figure, outcome);
}

/** A single price for all buyers, with its surpluses and figure. Returns the competitive outcome that it displaces. */
export function solveMonopoly(
  sheet: Worksheet,
  demand: Demand,
  cost: Supply,
  profitLabel: Wording,
): Outcome | undefined {
  if (refusesDearCosts(sheet, demand, [[symbols.marginalCost, cost]])) return undefined;
  const outcome = workMonopoly(sheet, demand, cost);
  const { quantity, price } = outcome;
  const profit = sheet.step(text.profit).derive('π', profitOf(cost, quantity, price));
  const buyersGain = consumerSurplus(sheet, demand, outcome);

  const efficient = sheet.step(text.competitive).derive('Qc', crossing(demand, cost));
  const competitive = { quantity: efficient, price: sheet.derive('Pc', supplyPrice(cost, efficient)) };
  const markup = demand.b.value * quantity.value;
  const unsold = efficient.minus(quantity).worth(markup / (demand.b.value + cost.d.value));
  const lastCost = sheet.step(text.loss).derive(symbols.marginalCost, supplyPrice(cost, quantity));
  const loss = sheet.derive(symbols.deadweightLoss, HALF.times(price.minus(lastCost).worth(markup)).times(unsold));

  sheet.reportAll(
    { ...valueLabels, profit: profitLabel },
    { quantity, price, profit, consumerSurplus: buyersGain, deadweightLoss: loss },
  );
  sheet.draw((figure) => drawMonopoly(figure, demand, cost, outcome, competitive));
  return competitive;
}

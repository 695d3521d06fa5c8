import { curveText as text, valueLabels } from '../../text/strings/economics';
import { type Figure, lineThrough, type Place } from '../figure/figure';
import { type Operand, valueOf } from '../working/term';
import { say, type Wording } from '../working/wording';
import type { Demand, Outcome, Supply } from './curves';

const QUANTITY_ROOM = 1.55;
const PRICE_ROOM = 1.08;
// Demand's intercept is left out of the frame once it would press the prices of interest against the axis.
const MAX_INTERCEPT_RATIO = 10;

/** Draws the axes and demand, framed around the quantities and prices that matter. */
export function drawDemand(figure: Figure, { a, b }: Demand, quantities: Operand[], prices: Operand[]): void {
  const mainQuantity = Math.max(0, valueOf(quantities[0] ?? 0));
  const widest = Math.max(mainQuantity * QUANTITY_ROOM, ...quantities.map((quantity) => valueOf(quantity) * 1.15));
  const topPrice = Math.max(0, ...prices.map(valueOf));
  const isInterceptFar = topPrice > 0 && a.value > topPrice * MAX_INTERCEPT_RATIO;
  const highest = isInterceptFar ? topPrice * 4 : Math.max(a.value * PRICE_ROOM, topPrice * 1.25);
  figure.axes(text.quantityAxis, text.priceAxis, [widest > 0 ? widest : (a.value / b.value) * 1.2, highest]);
  figure.describe(text.describeCurves);
  figure.curve(text.demand, 'demand', lineThrough([0, a], -b.value));
}

export function drawSupply(figure: Figure, { c, d }: Supply, label: Wording = text.supply): void {
  figure.curve(label, 'supply', lineThrough([0, c], d));
}

export function drawPriceLine(figure: Figure, label: Wording, price: Operand): void {
  figure.dashedCurve(label, 'third', lineThrough([0, price], 0));
}

export function markOutcome(figure: Figure, { quantity, price }: Outcome, label?: Wording): void {
  figure.solution([quantity, price], label);
  figure.describe(say(text.describeOutcome, { quantity, price }));
}

/** The points along demand between two quantities. */
export function alongDemand({ a, b }: Demand, from: Operand, to: Operand): Place[] {
  return [from, to].map((quantity) => [quantity, a.value - b.value * valueOf(quantity)]);
}

/** The points along supply between two quantities, counted as 0 below the axis and then raised by `lift`. */
export function alongSupply({ c, d }: Supply, from: Operand, to: Operand, lift = 0): Place[] {
  const [start, end, kink] = [valueOf(from), valueOf(to), -c.value / d.value];
  const quantities = (start - kink) * (end - kink) < 0 ? [start, kink, end] : [start, end];
  return quantities.map((quantity) => [quantity, Math.max(0, c.value + d.value * quantity) + lift]);
}

/** The points along a price, from one quantity to another. */
export function alongPrice(price: Operand, from: Operand, to: Operand): Place[] {
  return [
    [from, price],
    [to, price],
  ];
}

/** The polygon from a quantity of 0 up to `quantity`, under demand and above a price. */
export function underDemand(demand: Demand, quantity: Operand, price: Operand): Place[] {
  return [...alongDemand(demand, 0, quantity), ...alongPrice(price, quantity, 0)];
}

export function betweenCurves(demand: Demand, supply: Supply, from: Operand, to: Operand, lift = 0): Place[] {
  return [...alongDemand(demand, from, to), ...alongSupply(supply, to, from, lift)];
}

export function shadeConsumerSurplus(figure: Figure, demand: Demand, { quantity, price }: Outcome): void {
  figure.shade('consumerSurplus', valueLabels.consumerSurplus, 'demand', underDemand(demand, quantity, price));
}

export function shadeSellers(
  figure: Figure,
  supply: Supply,
  { quantity, price }: Outcome,
  key: 'producerSurplus' | 'profit' = 'producerSurplus',
): void {
  figure.shade(key, valueLabels[key], 'supply', [
    ...alongPrice(price, 0, quantity),
    ...alongSupply(supply, quantity, 0),
  ]);
}

export function shadeLoss(figure: Figure, ...polygons: Place[][]): void {
  figure.shade('deadweightLoss', valueLabels.deadweightLoss, 'loss', ...polygons);
}

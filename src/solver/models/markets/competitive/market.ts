import { curveText, symbols, valueLabels } from '../../../../text/strings/economics';
import { marketLabels, marketText as text } from '../../../../text/strings/market';
import type { Figure } from '../../../figure/figure';
import { type Demand, demandPrice, type Outcome, type Supply } from '../../../linear/curves';
import {
  betweenCurves,
  drawDemand,
  drawSupply,
  markOutcome,
  shadeConsumerSurplus,
  shadeLoss,
  shadeSellers,
} from '../../../linear/marketFigure';
import { consumerSurplus, freeUnits, producerSurplus } from '../../../linear/surplus';
import { HALF, ONE, type Term, total, ZERO } from '../../../working/term';
import type { Wording } from '../../../working/wording';
import type { Worksheet } from '../../../working/worksheet';

/** The market before any policy. It has no `free` outcome where the curves do not meet. */
export interface Market {
  sheet: Worksheet;
  demand: Demand;
  supply: Supply;
  free?: Outcome;
}

export type TradingMarket = Required<Market>;

/** What is traded under a policy, at the buyers' price. */
export interface Trade extends Outcome {
  sellerPrice?: Term;
  /** What the last unit is worth or costs, where that is not its price. */
  lastValue?: Term;
  lastCost?: Term;
  revenue?: Term;
}

/** A policy's part of the figure, and what the frame must hold for it. */
export interface Overlay {
  draw?: (figure: Figure) => void;
  quantities?: Term[];
  prices?: Term[];
}

export const labels = { ...valueLabels, ...marketLabels };

export function drawMarket({ sheet, demand, supply, free }: Market, overlay: Overlay, trade?: Trade): void {
  const outcomes = [free, trade].filter((outcome) => outcome !== undefined);
  const quantities = [...outcomes.map(({ quantity }) => quantity), ...(overlay.quantities ?? [])];
  const prices = [supply.c, ...outcomes.map(({ price }) => price), ...(overlay.prices ?? [])];
  sheet.draw((figure) => {
    drawDemand(figure, demand, quantities, prices);
    drawSupply(figure, supply);
    if (trade && trade.quantity.value > 0) {
      shadeConsumerSurplus(figure, demand, trade);
      shadeSellers(figure, supply, { quantity: trade.quantity, price: trade.sellerPrice ?? trade.price });
      markOutcome(figure, trade);
    }
    overlay.draw?.(figure);
    if (!trade || trade.quantity === free?.quantity) return;
    shadeLoss(figure, betweenCurves(demand, supply, trade.quantity, free?.quantity ?? 0));
    if (free) figure.mark([free.quantity, free.price], '', 'reference', 'both');
  });
}

/** The loss from trading only `quantity`. `wedge` is the gap between the curves there. */
export function lostTrades({ sheet, demand, supply, free }: TradingMarket, quantity: Term, wedge: Term): Term {
  if (supply.c.value >= 0 || !freeUnits(supply).exceeds(quantity)) {
    const lost = free.quantity.minus(quantity).worth(wedge.value / (demand.b.value + supply.d.value));
    return sheet.step(text.lostTrades).derive(symbols.deadweightLoss, HALF.times(wedge).times(lost));
  }
  const kink = sheet.step(curveText.freeUnits).derive('Q₀', freeUnits(supply));
  const first = sheet.step(text.lostTrades).derive('Pd', demandPrice(demand, quantity));
  const atKink = sheet.derive('P₀', demandPrice(demand, kink));
  const trapezoid = HALF.times(first.plus(atKink)).times(kink.minus(quantity));
  return sheet.derive(symbols.deadweightLoss, trapezoid.plus(HALF.times(atKink).times(free.quantity.minus(kink))));
}

function reportFreeOutcome({ sheet, free }: Market): void {
  sheet.report('freeQuantity', labels.freeQuantity, free?.quantity ?? 0);
  if (free) sheet.report('freePrice', labels.freePrice, free.price);
}

/** Works out and reports the surpluses, the loss and the elasticities. */
export function reportWelfare(market: Market, trade: Trade, workLoss?: () => Term): void {
  const { sheet, demand, supply, free } = market;
  const buyers = consumerSurplus(sheet, demand, trade, trade.lastValue);
  const sold = { quantity: trade.quantity, price: trade.sellerPrice ?? trade.price };
  const sellers = producerSurplus(sheet, supply, sold, trade.lastCost);
  const gains = total(trade.revenue ? [buyers, sellers, trade.revenue] : [buyers, sellers]);
  sheet.reportAll(labels, {
    consumerSurplus: buyers,
    producerSurplus: sellers,
    totalSurplus: sheet.step(text.totalSurplus).derive(symbols.totalSurplus, gains),
    deadweightLoss: workLoss ? workLoss() : sheet.step(text.noLoss).derive(symbols.deadweightLoss, ZERO),
  });
  if (sheet.options.policy !== 'none') reportFreeOutcome(market);
  if (!free) return;
  const ratio = free.price.over(free.quantity);
  sheet.step(text.elasticities).reportAll(labels, {
    demandElasticity: sheet.derive('εd', ONE.over(demand.b).times(ratio).negated()),
    supplyElasticity: sheet.derive('εs', ONE.over(supply.d).times(ratio)),
  });
}

/** The free equilibrium holds, because there is no policy or it does not bind. */
export function settleFreely(
  market: TradingMarket,
  overlay: Overlay,
  extra: Partial<Record<keyof typeof labels, Term>> = {},
): void {
  market.sheet.reportAll(labels, { ...market.free, ...(extra as Record<keyof typeof labels, Term>) });
  reportWelfare(market, market.free);
  drawMarket(market, overlay, market.free);
}

/** The policy leaves nothing to trade, so the whole surplus is lost. */
export function stopTrade(market: TradingMarket, overlay: Overlay, cause: Wording): void {
  const { sheet, demand, supply, free } = market;
  const quantity = sheet.step(cause).derive('Q', ZERO);
  sheet.report('quantity', labels.quantity, quantity);
  if (free.price.value < 0) return drawMarket(market, overlay);
  sheet.report('deadweightLoss', labels.deadweightLoss, lostTrades(market, quantity, demand.a.minus(supply.c)));
  reportFreeOutcome(market);
  drawMarket(market, overlay, { quantity, price: demand.a });
}

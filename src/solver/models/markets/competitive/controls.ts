import { marketText as text, policyNames } from '../../../../text/strings/market';
import { type Figure, verticalAt } from '../../../figure/figure';
import {
  demandPrice,
  quantityDemanded,
  quantitySupplied,
  refusesNegativePrice,
  supplyPrice,
} from '../../../linear/curves';
import { drawPriceLine } from '../../../linear/marketFigure';
import { atLeastZero, type Term, ZERO } from '../../../working/term';
import type { Wording } from '../../../working/wording';
import {
  drawMarket,
  labels,
  lostTrades,
  type Overlay,
  reportWelfare,
  settleFreely,
  stopTrade,
  type TradingMarket,
} from './market';

const PRICE_CONTROLS = {
  ceiling: { gapKey: 'shortage', binds: text.ceilingBinds, slack: text.ceilingSlack, stops: text.ceilingStops },
  floor: { gapKey: 'excessSupply', binds: text.floorBinds, slack: text.floorSlack, stops: text.floorStops },
} as const;

function noteSlack({ sheet }: TradingMarket, message: Wording): void {
  sheet.note(message);
  sheet.step(message);
}

function refusesFreePrice(market: TradingMarket, overlay: Overlay): boolean {
  drawMarket(market, overlay);
  return refusesNegativePrice(market.sheet, market.free.price);
}

/** The cost of the last unit traded, which is never below 0. */
function deriveLastCost({ sheet, supply }: TradingMarket, quantity: Term): Term {
  return sheet.derive('Ps', atLeastZero(supplyPrice(supply, quantity)));
}

export function applyPriceControl(market: TradingMarket, kind: keyof typeof PRICE_CONTROLS): void {
  const { sheet, demand, supply, free } = market;
  const { gapKey, binds, slack, stops } = PRICE_CONTROLS[kind];
  const isCeiling = kind === 'ceiling';
  const price = sheet.input(kind);
  const drawLine = (figure: Figure): void => drawPriceLine(figure, policyNames[kind], price);
  const line = { draw: drawLine, prices: price.value < 5 * demand.a.value ? [price] : [] };

  if (refusesFreePrice(market, line)) return;
  if (!(isCeiling ? free.price.exceeds(price) : price.exceeds(free.price))) {
    noteSlack(market, slack);
    return settleFreely(market, line, {
      quantityDemanded: free.quantity,
      quantitySupplied: free.quantity,
      [gapKey]: ZERO,
    });
  }

  const demanded = sheet.step(binds).derive('Qd', atLeastZero(quantityDemanded(demand, price)));
  const supplied = sheet.derive('Qs', atLeastZero(quantitySupplied(supply, price)));
  const [short, long] = isCeiling ? [supplied, demanded] : [demanded, supplied];
  const gap = sheet.derive(labels[gapKey], long.minusExactly(short));
  const isTrading = short.value > 0;
  const reportGap = (): void => {
    sheet.reportAll(labels, { quantityDemanded: demanded, quantitySupplied: supplied });
    sheet.report(gapKey, labels[gapKey], gap);
  };
  const draw = (figure: Figure): void => {
    drawLine(figure);
    figure.mark([long, price], '', isCeiling ? 'demand' : 'supply', isTrading ? 'x' : 'both');
    // With no trade the gap starts at the axis, so the mark already measures it.
    if (isTrading) figure.measure(labels[gapKey], 'third', [short, price], [long, price], { lane: isCeiling ? -1 : 1 });
  };
  const quantities = long.value < 6 * free.quantity.value ? [long] : [];
  if (!isTrading) {
    sheet.conclude('corner', stops);
    stopTrade(market, { ...line, draw, quantities }, stops);
    reportGap();
    return sheet.reportAll(labels, { consumerSurplus: 0, producerSurplus: 0, totalSurplus: 0 });
  }

  const quantity = sheet.step(text.shortSide).derive('Q', short);
  const lastValue = sheet.derive('Pd', isCeiling ? demandPrice(demand, quantity) : price);
  const lastCost = isCeiling ? sheet.derive('Ps', price) : deriveLastCost(market, quantity);
  const trade = isCeiling ? { quantity, price, lastValue } : { quantity, price, lastCost };
  sheet.reportAll(labels, { quantity, price });
  reportGap();
  reportWelfare(market, trade, () => lostTrades(market, quantity, lastValue.minusExactly(lastCost)));
  drawMarket(market, { draw, quantities }, trade);
}

export function applyQuota(market: TradingMarket): void {
  const { sheet, demand, free } = market;
  const quota = sheet.input('quota');
  const drawLine = (figure: Figure): void => figure.dashedCurve(policyNames.quota, 'third', verticalAt(quota));
  const line = { draw: drawLine, quantities: quota.value < 5 * free.quantity.value ? [quota] : [] };
  if (refusesFreePrice(market, line)) return;
  if (!free.quantity.exceeds(quota)) {
    noteSlack(market, text.quotaSlack);
    return settleFreely(market, line, { quotaRent: ZERO });
  }

  const price = sheet.step(text.quotaBinds).derive('P', demandPrice(demand, quota));
  const lastCost = deriveLastCost(market, quota);
  const wedge = price.minusExactly(lastCost);
  const quotaRent = sheet.step(text.quotaRent).derive(labels.quotaRent, wedge.times(quota));
  const trade = { quantity: quota, price, lastCost };
  sheet.reportAll(labels, { quantity: quota, price, quotaRent });
  reportWelfare(market, trade, () => lostTrades(market, quota, wedge));
  const draw = (figure: Figure): void => {
    drawLine(figure);
    figure.mark([quota, lastCost], '', 'supply', 'y');
  };
  drawMarket(market, { draw }, trade);
}

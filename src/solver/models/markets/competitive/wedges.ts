import { symbols } from '../../../../text/strings/economics';
import { marketText as text } from '../../../../text/strings/market';
import { type Figure, lineThrough, type Place } from '../../../figure/figure';
import {
  concludeNoMeeting,
  crossing,
  crossingPrice,
  equateCurves,
  refusesNegativePrice,
  type Supply,
  supplyPrice,
} from '../../../linear/curves';
import { alongPrice } from '../../../linear/marketFigure';
import { HALF, ONE, type Term } from '../../../working/term';
import type { Wording } from '../../../working/wording';
import {
  drawMarket,
  labels,
  lostTrades,
  type Market,
  type Overlay,
  reportWelfare,
  stopTrade,
  type Trade,
} from './market';

/** Taxes and subsidies drive a wedge between the two prices, which moves the supply curve that buyers see. */
interface Wedge {
  reason: Wording;
  curveLabel: Wording;
  shifted: Supply;
  /** The sellers' price from the buyers', where that loses fewer digits than reading it from supply. */
  netOf?: (price: Term) => Term;
}

type WedgedTrade = Trade & { sellerPrice: Term };

function shiftedCurve({ curveLabel, shifted }: Wedge): Overlay {
  return {
    draw: (figure) => figure.dashedCurve(curveLabel, 'third', lineThrough([0, shifted.c], shifted.d)),
    prices: [shifted.c],
  };
}

/** The trade under the wedge. Where there is none, or a price is below 0, it ends the problem instead. */
function findTrade(market: Market, wedge: Wedge): WedgedTrade | undefined {
  const { sheet, demand, supply, free } = market;
  drawMarket(market, shiftedCurve(wedge));
  const quantity = sheet
    .step(wedge.reason, equateCurves(demand, wedge.shifted))
    .derive('Q', crossing(demand, wedge.shifted));
  if (!demand.a.exceeds(wedge.shifted.c)) {
    concludeNoMeeting(sheet, free && text.taxStops);
    if (free) stopTrade({ ...market, free }, shiftedCurve(wedge), text.taxStops);
    return undefined;
  }
  const price = sheet.step(text.twoPrices).derive('Pd', crossingPrice(demand, wedge.shifted, quantity));
  const sellerPrice = sheet.derive('Ps', wedge.netOf?.(price) ?? supplyPrice(supply, quantity));
  if (refusesNegativePrice(sheet, free?.price, price, sellerPrice)) return undefined;
  sheet.reportAll({ ...labels, price: labels.buyerPrice }, { quantity, price, sellerPrice });
  return { quantity, price, sellerPrice };
}

/** Each side bears the wedge in proportion to its curve's slope. */
function splitWedge({ sheet, demand, supply }: Market, perUnit: Term, buyerMove: Term, sellerMove: Term): [Term, Term] {
  const quantityChange = perUnit.value / (demand.b.value + supply.d.value);
  return [
    sheet.derive('ΔPd', buyerMove.worth(demand.b.value * quantityChange)),
    sheet.derive('ΔPs', sellerMove.worth(supply.d.value * quantityChange)),
  ];
}

function drawWedge(
  market: Market,
  wedge: Wedge,
  trade: WedgedTrade,
  drawMoney: (figure: Figure, box: Place[]) => void,
): void {
  const { quantity, price, sellerPrice } = trade;
  const draw = (figure: Figure): void => {
    shiftedCurve(wedge).draw?.(figure);
    drawMoney(figure, [...alongPrice(price, 0, quantity), ...alongPrice(sellerPrice, quantity, 0)]);
    figure.mark([quantity, sellerPrice], '', 'supply', 'y');
  };
  drawMarket(market, { draw, prices: [sellerPrice] }, trade);
}

function settleTax(market: Market, wedge: Wedge, workPerUnit: (trade: WedgedTrade) => Term): void {
  const { sheet, free } = market;
  const trade = findTrade(market, wedge);
  if (!trade || !free) return;
  const perUnit = workPerUnit(trade);
  sheet.step(text.burdens);
  const [buyerBurden, sellerBurden] = splitWedge(
    market,
    perUnit,
    trade.price.minus(free.price),
    free.price.minus(trade.sellerPrice),
  );
  const revenue = sheet.step(text.revenue).derive('G', perUnit.times(trade.quantity));
  sheet.reportAll(labels, { buyerBurden, sellerBurden, governmentRevenue: revenue });
  reportWelfare(market, { ...trade, revenue }, () => lostTrades({ ...market, free }, trade.quantity, perUnit));
  drawWedge(market, wedge, trade, (figure, box) =>
    figure.shade('governmentRevenue', labels.governmentRevenue, 'third', box),
  );
}

export function applyTax(market: Market): void {
  const tax = market.sheet.input('tax');
  const shifted = { c: market.supply.c.plus(tax), d: market.supply.d };
  const netOf = Math.abs(market.supply.c.value) > tax.value ? (price: Term): Term => price.minus(tax) : undefined;
  settleTax(market, { reason: text.taxWedge, curveLabel: text.taxedSupply, shifted, netOf }, () => tax);
}

export function applyPercentTax(market: Market): void {
  const { sheet, supply } = market;
  const rate = sheet.input('taxRate');
  const shifted = { c: ONE.plus(rate).times(supply.c), d: ONE.plus(rate).times(supply.d) };
  const netOf = (price: Term): Term => price.over(ONE.plus(rate));
  settleTax(market, { reason: text.percentWedge, curveLabel: text.taxedSupply, shifted, netOf }, ({ sellerPrice }) =>
    sheet.derive('t', rate.times(sellerPrice)),
  );
}

export function applySubsidy(market: Market): void {
  const { sheet, demand, supply, free } = market;
  const subsidy = sheet.input('subsidy');
  const shifted = { c: supply.c.minus(subsidy), d: supply.d };
  const netOf = (price: Term): Term => price.plus(subsidy);
  const wedge = { reason: text.subsidyWedge, curveLabel: text.subsidisedSupply, shifted, netOf };
  const trade = findTrade(market, wedge);
  if (!trade) return;
  const { quantity, price, sellerPrice } = trade;

  let loss = HALF.times(supply.c.minus(demand.a).plus(subsidy)).times(quantity);
  if (free) {
    sheet.step(text.gains);
    const [buyerGain, sellerGain] = splitWedge(market, subsidy, free.price.minus(price), sellerPrice.minus(free.price));
    sheet.reportAll(labels, { buyerGain, sellerGain });
    loss = HALF.times(subsidy).times(quantity.minus(free.quantity).worth(buyerGain.value / demand.b.value));
  } else {
    sheet.conclude('corner', text.subsidyStarts);
  }
  const revenue = sheet.step(text.spending).derive('G', subsidy.times(quantity).negated());
  sheet.report('governmentRevenue', labels.governmentRevenue, revenue);
  reportWelfare(market, { ...trade, revenue }, () =>
    sheet.step(text.wastefulTrades).derive(symbols.deadweightLoss, loss),
  );
  drawWedge(market, wedge, trade, (figure, box) => figure.outline('governmentRevenue', text.subsidyCost, 'third', box));
}

import { symbols, valueLabels } from '../../../text/strings/economics';
import { tradeText as text } from '../../../text/strings/market';
import { type Figure, lineThrough } from '../../figure/figure';
import {
  concludeNoMeeting,
  type Demand,
  DEMAND_FIELDS,
  findEquilibrium,
  marketTemplates,
  quantityDemanded,
  quantitySupplied,
  readDemand,
  readSupply,
  type Supply,
  SUPPLY_FIELDS,
} from '../../linear/curves';
import {
  alongDemand,
  alongPrice,
  alongSupply,
  drawDemand,
  drawPriceLine,
  drawSupply,
  markOutcome,
  shadeConsumerSurplus,
  shadeLoss,
  shadeSellers,
} from '../../linear/marketFigure';
import { consumerSurplus, producerSurplus } from '../../linear/surplus';
import { defineModel } from '../../model';
import { OPTIONAL, param, PER_UNIT, ZERO_OR_MORE } from '../../params';
import { atLeastZero, HALF, type Term, ZERO } from '../../working/term';
import type { Worksheet } from '../../working/worksheet';

interface Country {
  demand: Demand;
  supply: Supply;
}

/** The home market at one price. */
interface Position {
  price: Term;
  demanded: Term;
  supplied: Term;
}

function derivePosition(sheet: Worksheet, { demand, supply }: Country, price: Term, mark = ''): Position {
  return {
    price,
    demanded: sheet.derive(`Qd${mark}`, atLeastZero(quantityDemanded(demand, price))),
    supplied: sheet.derive(`Qs${mark}`, atLeastZero(quantitySupplied(supply, price))),
  };
}

function selfSufficient(sheet: Worksheet, price: Term, quantity: Term): Position {
  return { price, demanded: sheet.derive('Qd', quantity), supplied: sheet.derive('Qs', quantity) };
}

function tariffLoss({ demand, supply }: Country, home: Position, open: Position, rise: Term): Term {
  const unbought = open.demanded.minus(home.demanded).worth(rise.value / demand.b.value);
  const consumption = HALF.times(rise).times(unbought);
  if (home.supplied.value === 0) return consumption;
  const production = supply.c.exceeds(open.price)
    ? HALF.times(supply.c.minus(open.price).plus(rise)).times(home.supplied)
    : HALF.times(rise).times(home.supplied.minus(open.supplied).worth(rise.value / supply.d.value));
  return consumption.plus(production);
}

function drawTrade(figure: Figure, { demand, supply }: Country, home: Position, open: Position): void {
  const { price, demanded, supplied } = home;
  const isExporting = supplied.exceeds(demanded);
  shadeConsumerSurplus(figure, demand, { quantity: demanded, price });
  shadeSellers(figure, supply, { quantity: supplied, price });
  if (home !== open) {
    const revenue = [...alongPrice(price, supplied, demanded), ...alongPrice(open.price, demanded, supplied)];
    figure.shade('tariffRevenue', text.tariffRevenue, 'third', revenue);
    shadeLoss(
      figure,
      [...alongDemand(demand, demanded, open.demanded), [demanded, open.price]],
      [...alongSupply(supply, open.supplied, supplied), ...alongPrice(open.price, supplied, open.supplied)],
    );
  }
  markOutcome(figure, { quantity: demanded, price });
  figure.mark([supplied, price], '', 'supply', 'x');
  if (supplied.ties(demanded)) return;
  figure.measure(isExporting ? text.exports : text.imports, 'third', [supplied, open.price], [demanded, open.price], {
    lane: isExporting ? 1 : -1,
  });
}

function work(sheet: Worksheet): void {
  const country = { demand: readDemand(sheet), supply: readSupply(sheet) };
  const { demand, supply } = country;
  const [worldPrice, tariff] = [sheet.input('worldPrice'), sheet.input('tariff')];
  const closed = findEquilibrium(sheet, demand, supply);
  const importLimit = closed?.price ?? demand.a;
  const wouldImport = importLimit.exceeds(worldPrice);
  const isTariffFelt = wouldImport && tariff.value > 0;
  const endsImports = isTariffFelt && !importLimit.exceeds(worldPrice.plus(tariff));
  const drawCurves = (figure: Figure, quantities: Term[]): void => {
    drawDemand(figure, demand, quantities, [worldPrice, supply.c, importLimit]);
    drawSupply(figure, supply);
    figure.curve(text.worldPrice, 'reference', lineThrough([0, worldPrice], 0));
    if (isTariffFelt) drawPriceLine(figure, text.withTariff, worldPrice.plus(tariff));
  };
  if (!closed && (endsImports || !(wouldImport || worldPrice.exceeds(supply.c)))) {
    sheet.draw((figure) => drawCurves(figure, []));
    return concludeNoMeeting(sheet, text.nothingTraded);
  }

  if (endsImports) sheet.conclude('corner', text.endsImports);
  if (!wouldImport && tariff.value > 0) sheet.note(text.idleTariff);
  sheet.step(endsImports ? text.endsImports : wouldImport ? text.importPrice : text.exportPrice);
  const price = sheet.derive('P', endsImports ? importLimit : isTariffFelt ? worldPrice.plus(tariff) : worldPrice);
  const home = closed?.price.ties(price)
    ? selfSufficient(sheet, price, closed.quantity)
    : derivePosition(sheet.step(text.quantities), country, price);
  const { demanded, supplied } = home;
  const gap = wouldImport ? demanded.minus(supplied) : supplied.minus(demanded);
  const abroad = sheet.derive(wouldImport ? text.imports : text.exports, gap);
  sheet.reportAll(
    { ...valueLabels, ...text },
    {
      price,
      quantityDemanded: demanded,
      quantitySupplied: supplied,
      imports: wouldImport ? abroad : 0,
      exports: wouldImport ? 0 : abroad,
      consumerSurplus: demanded.value > 0 ? consumerSurplus(sheet, demand, { quantity: demanded, price }) : 0,
      producerSurplus: supplied.value > 0 ? producerSurplus(sheet, supply, { quantity: supplied, price }) : 0,
      tariffRevenue: isTariffFelt ? sheet.step(text.revenue).derive('G', tariff.times(abroad)) : 0,
    },
  );

  const open = isTariffFelt ? derivePosition(sheet.step(text.loss), country, worldPrice, '′') : home;
  const rise = endsImports ? price.minus(worldPrice) : tariff;
  const loss = isTariffFelt ? sheet.derive(symbols.deadweightLoss, tariffLoss(country, home, open, rise)) : ZERO;
  sheet.report('deadweightLoss', valueLabels.deadweightLoss, loss);
  sheet.draw((figure) => {
    drawCurves(figure, [closed?.quantity ?? ZERO, open.demanded, open.supplied]);
    drawTrade(figure, country, home, open);
  });
}

export const trade = defineModel({
  id: 'trade',
  form: () => [
    ...DEMAND_FIELDS,
    ...SUPPLY_FIELDS,
    param('worldPrice', 'Pw', text.worldPrice, PER_UNIT),
    param('tariff', 't', text.tariff, OPTIONAL, ZERO_OR_MORE, PER_UNIT),
  ],
  equations: marketTemplates,
  work,
  headline: ['price', 'quantityDemanded'],
  examples: [{ inputs: { a: 100, b: 1, c: 10, d: 1, worldPrice: 25, tariff: 15 } }],
  hasChart: true,
});

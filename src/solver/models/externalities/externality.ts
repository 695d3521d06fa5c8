import type { Phrase } from '../../../text/phrase';
import { symbols, valueLabels } from '../../../text/strings/economics';
import { externalityText as text } from '../../../text/strings/market';
import type { Figure } from '../../figure/figure';
import {
  type Demand,
  DEMAND_FIELDS,
  findEquilibrium,
  type Outcome,
  readDemand,
  readSupply,
  type Supply,
  SUPPLY_FIELDS,
} from '../../linear/curves';
import { drawDemand, drawSupply, markOutcome } from '../../linear/marketFigure';
import type { FormItem } from '../../model';
import { param, PER_UNIT } from '../../params';
import { HALF, type Term } from '../../working/term';
import type { Worksheet } from '../../working/worksheet';

/** A market whose every unit costs or benefits outsiders by k. */
export interface Externality {
  demand: Demand;
  supply: Supply;
  k: Term;
  market?: Outcome;
}

export function externalityFields(title: Phrase): FormItem[] {
  return [...DEMAND_FIELDS, ...SUPPLY_FIELDS, param('k', 'k', title, PER_UNIT)];
}

export function readExternality(sheet: Worksheet): Externality {
  const demand = readDemand(sheet);
  const supply = readSupply(sheet);
  return { demand, supply, k: sheet.input('k'), market: findEquilibrium(sheet, demand, supply) };
}

/** The loss where both quantities are positive. They lie k / (b + d) apart. */
export function lossTriangle({ demand, supply, k }: Externality, larger: Term, smaller: Term): Term {
  return HALF.times(k).times(larger.minus(smaller).worth(k.value / (demand.b.value + supply.d.value)));
}

export function reportExternality(
  sheet: Worksheet,
  { k, market }: Externality,
  efficientQuantity: Term,
  loss: Term,
  remedy: 'pigouvianTax' | 'pigouvianSubsidy',
): void {
  sheet.reportAll(text, { efficientQuantity, marketQuantity: market?.quantity ?? 0 });
  if (market) sheet.report('marketPrice', text.marketPrice, market.price);
  sheet.report(
    'deadweightLoss',
    valueLabels.deadweightLoss,
    sheet.step(text.loss).derive(symbols.deadweightLoss, loss),
  );
  sheet.report(remedy, text[remedy], sheet.step(text.remedy).derive(remedy === 'pigouvianTax' ? 't' : 's', k));
}

export function drawExternality(
  figure: Figure,
  { demand, supply, market }: Externality,
  topPrice: Term,
  efficient?: Outcome,
): void {
  const outcomes = [market, efficient].filter((outcome) => outcome !== undefined);
  drawDemand(
    figure,
    demand,
    outcomes.map(({ quantity }) => quantity),
    [topPrice, supply.c],
  );
  drawSupply(figure, supply);
  if (!efficient) return;
  if (market) figure.mark([market.quantity, market.price], text.market, 'reference', 'both');
  markOutcome(figure, efficient, text.efficient);
}

import { externalityText as text } from '../../../text/strings/market';
import { type Figure, pathThrough } from '../../figure/figure';
import {
  concludeNoMeeting,
  crossing,
  demandPrice,
  equateCurves,
  marketTemplates,
  type Outcome,
  refusesNegativePrice,
  supplyPrice,
} from '../../linear/curves';
import { alongSupply, betweenCurves, shadeLoss } from '../../linear/marketFigure';
import { defineModel } from '../../model';
import { combine, HALF, TWO } from '../../working/term';
import type { Worksheet } from '../../working/worksheet';
import { drawExternality, externalityFields, lossTriangle, readExternality, reportExternality } from './externality';

function work(sheet: Worksheet): void {
  const externality = readExternality(sheet);
  const { demand, supply, k, market } = externality;
  const social = { c: supply.c.plus(k), d: supply.d };
  const draw = (figure: Figure, efficient?: Outcome): void => {
    drawExternality(figure, externality, k.plus(market?.price ?? supply.c), efficient);
    const farQuantity = figure.spec.high[0] * 100;
    figure.dashedCurve(text.socialCost, 'third', pathThrough(...alongSupply(supply, 0, farQuantity, k.value)));
  };
  sheet.draw(draw);
  if (!market) return concludeNoMeeting(sheet);

  const isAnyEfficient = demand.a.exceeds(social.c);
  const formula = crossing(demand, social);
  sheet.step(text.efficientWithCost, equateCurves(demand, social));
  const quantity = sheet.derive('Qe', isAnyEfficient ? formula : combine('max', 0, formula));
  if (refusesNegativePrice(sheet, market.price, isAnyEfficient ? supplyPrice(supply, quantity) : undefined)) return;

  let loss = lossTriangle(externality, market.quantity, quantity);
  if (!isAnyEfficient) {
    sheet.conclude('corner', text.nothingEfficient);
    loss = HALF.times(social.c.minus(demand.a).plus(k)).times(market.quantity);
    // Supply below the axis counts as 0, which adds the triangle between the two.
    if (supply.c.value < 0) loss = loss.plus(supply.c.toThe(2).over(TWO.times(supply.d)));
  }
  reportExternality(sheet, externality, quantity, loss, 'pigouvianTax');
  sheet.draw((figure) => {
    draw(figure, { quantity, price: demandPrice(demand, quantity) });
    shadeLoss(figure, betweenCurves(demand, supply, quantity, market.quantity, k.value));
  });
}

export const externalCost = defineModel({
  id: 'external-cost',
  form: () => externalityFields(text.externalCost),
  equations: marketTemplates,
  work,
  headline: ['efficientQuantity', 'marketQuantity'],
  examples: [{ inputs: { a: 100, b: 1, c: 10, d: 1, k: 30 } }],
  hasChart: true,
});

import { externalityText as text } from '../../../text/strings/market';
import { type Figure, lineThrough } from '../../figure/figure';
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
import { betweenCurves, shadeLoss } from '../../linear/marketFigure';
import { defineModel } from '../../model';
import { HALF } from '../../working/term';
import type { Worksheet } from '../../working/worksheet';
import { drawExternality, externalityFields, lossTriangle, readExternality, reportExternality } from './externality';

function work(sheet: Worksheet): void {
  const externality = readExternality(sheet);
  const { demand, supply, k, market } = externality;
  const social = { a: demand.a.plus(k), b: demand.b };
  const draw = (figure: Figure, efficient?: Outcome): void => {
    drawExternality(figure, externality, social.a.times(0.87), efficient);
    figure.dashedCurve(text.socialBenefit, 'third', lineThrough([0, social.a], -social.b.value));
  };
  sheet.draw(draw);
  const quantity = sheet
    .step(text.efficientWithBenefit, equateCurves(social, supply))
    .derive('Qe', crossing(social, supply));
  if (!social.a.exceeds(supply.c)) return concludeNoMeeting(sheet);
  if (refusesNegativePrice(sheet, market?.price, demandPrice(demand, quantity))) return;

  if (!market) sheet.conclude('corner', text.noMarket);
  const loss = market
    ? lossTriangle(externality, quantity, market.quantity)
    : HALF.times(social.a.minus(supply.c)).times(quantity);
  reportExternality(sheet, externality, quantity, loss, 'pigouvianSubsidy');
  sheet.draw((figure) => {
    draw(figure, { quantity, price: supplyPrice(supply, quantity) });
    shadeLoss(figure, betweenCurves(social, supply, market?.quantity ?? 0, quantity));
  });
}

export const externalBenefit = defineModel({
  id: 'external-benefit',
  form: () => externalityFields(text.externalBenefit),
  equations: marketTemplates,
  work,
  headline: ['efficientQuantity', 'marketQuantity'],
  examples: [{ inputs: { a: 80, b: 1, c: 10, d: 1, k: 30 } }],
  hasChart: true,
});

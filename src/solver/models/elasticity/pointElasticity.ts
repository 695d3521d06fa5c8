import { valueLabels } from '../../../text/strings/economics';
import { elasticityText as text } from '../../../text/strings/elasticity';
import { DEMAND_FIELDS, demandTemplate, quantityDemanded, readDemand } from '../../linear/curves';
import { drawDemand, drawPriceLine, markOutcome } from '../../linear/marketFigure';
import { defineModel } from '../../model';
import { param, PER_UNIT } from '../../params';
import { ONE } from '../../working/term';
import type { Worksheet } from '../../working/worksheet';
import { reportElasticity } from './elasticity';

function work(sheet: Worksheet): void {
  const demand = readDemand(sheet);
  const price = sheet.input('P');
  const quantity = sheet.step(text.readQuantity).derive('Q', quantityDemanded(demand, price));
  const isBought = demand.a.exceeds(price);
  sheet.draw((figure) => {
    drawDemand(
      figure,
      demand,
      isBought ? [quantity, Math.min(demand.a.value / demand.b.value, 4 * quantity.value)] : [],
      [price],
    );
    if (isBought) markOutcome(figure, { quantity, price });
    else drawPriceLine(figure, valueLabels.price, price);
  });
  if (!isBought) return sheet.conclude('no_solution', text.priceTooHigh);
  sheet.report('quantity', valueLabels.quantityDemanded, quantity);
  reportElasticity(
    sheet,
    sheet.step(text.pointFormula).derive('ε', ONE.over(demand.b).times(price.over(quantity)).negated()),
  );
}

export const pointElasticity = defineModel({
  id: 'point-elasticity',
  form: () => [...DEMAND_FIELDS, param('P', 'P', valueLabels.price, PER_UNIT)],
  equations: (options) => [demandTemplate(options), 'ε = (dQ/dP) × P/Q'],
  work,
  headline: ['elasticity', 'classification'],
  examples: [{ inputs: { a: 120, b: 4, P: 20 }, options: { demandForm: 'direct' } }],
  hasChart: true,
});

import { monopolyText, valueLabels } from '../../../text/strings/economics';
import { pricingText as text } from '../../../text/strings/pricing';
import { underDemand } from '../../linear/marketFigure';
import { defineModel } from '../../model';
import { HALF } from '../../working/term';
import { drawSale, PRICING_SETUP, sellAtCost } from './efficientSale';

export const blockPricing = defineModel({
  id: 'block-pricing',
  ...PRICING_SETUP,
  work(sheet) {
    const sale = sellAtCost(sheet, text.packageEnds);
    if (!sale) return;
    const { demand, quantity, price: cost } = sale;
    const packagePrice = sheet.step(text.packageWorth).derive('T', HALF.times(demand.a.plus(cost)).times(quantity));
    const margin = packagePrice.minus(cost.times(quantity)).worth(HALF.times(demand.a.minus(cost)).times(quantity));
    const profit = sheet.step(monopolyText.profit).derive('π', margin);
    sheet.reportAll({ ...text, quantity: text.packageSize }, { packagePrice, quantity, profit });
    sheet.draw((figure) => {
      drawSale(figure, sale);
      figure.shade('profit', valueLabels.profit, 'supply', underDemand(demand, quantity, cost));
      figure.outline('packagePrice', text.packagePrice, 'third', underDemand(demand, quantity, 0));
    });
  },
  headline: ['packagePrice', 'quantity'],
});

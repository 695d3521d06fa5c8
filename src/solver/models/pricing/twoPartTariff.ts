import { pricingText as text } from '../../../text/strings/pricing';
import { underDemand } from '../../linear/marketFigure';
import { consumerSurplus } from '../../linear/surplus';
import { defineModel } from '../../model';
import { drawSale, PRICING_SETUP, sellAtCost } from './efficientSale';

export const twoPartTariff = defineModel({
  id: 'two-part-tariff',
  ...PRICING_SETUP,
  work(sheet) {
    const sale = sellAtCost(sheet, text.priceAtCost);
    if (!sale) return;
    const { demand, quantity } = sale;
    const price = sheet.derive('P', sale.price);
    const surplus = consumerSurplus(sheet, demand, { quantity, price });
    const fee = sheet.step(text.feeTakesSurplus).derive('T', surplus);
    sheet.reportAll(text, { fee, price, quantity, profit: sheet.derive('π', fee) });
    sheet.draw((figure) => {
      drawSale(figure, sale);
      figure.shade('fee', text.fee, 'third', underDemand(demand, quantity, price));
    });
  },
  headline: ['fee', 'price'],
});

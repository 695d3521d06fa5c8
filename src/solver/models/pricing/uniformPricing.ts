import { valueLabels } from '../../../text/strings/economics';
import { readDemand } from '../../linear/curves';
import { constantCost, solveMonopoly } from '../../linear/monopolist';
import { defineModel } from '../../model';
import { PRICING_SETUP } from './efficientSale';

export const uniformPricing = defineModel({
  id: 'uniform-pricing',
  ...PRICING_SETUP,
  work(sheet) {
    solveMonopoly(sheet, readDemand(sheet), constantCost(sheet.input('c')), valueLabels.profit);
  },
  headline: ['price', 'quantity'],
});

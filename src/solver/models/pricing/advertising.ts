import { pricingText as text } from '../../../text/strings/pricing';
import { defineModel } from '../../model';
import { ANY_SIGN, MONEY, OPTIONAL, param } from '../../params';
import { combine } from '../../working/term';

export const advertising = defineModel({
  id: 'advertising',
  form: () => [
    param('Ea', 'Ea', text.advertisingElasticity),
    param('Ep', 'Ep', text.priceElasticity, ANY_SIGN),
    param('sales', 'S', text.sales, OPTIONAL, MONEY),
  ],
  equations: () => ['A / S = Ea / |Ep|'],
  check: ({ Ep }) => (Ep === 0 ? { key: 'Ep', message: text.notZero } : undefined),
  work(sheet) {
    const size = combine('abs', sheet.input('Ep'));
    const ratio = sheet.step(text.dorfmanSteiner).derive('A/S', sheet.input('Ea').over(size));
    sheet.reportShare('ratio', text.ratio, ratio);
    if (!size.exceeds(1)) sheet.note(text.inelasticWarning);
    if (!sheet.has('sales')) return;
    sheet.report(
      'advertising',
      text.advertising,
      sheet.step(text.applyRatio).derive('A', ratio.times(sheet.input('sales'))),
    );
  },
  headline: ['ratio', 'advertising'],
  examples: [{ inputs: { Ea: 0.2, Ep: -4, sales: 1000000 } }],
  hasChart: false,
});

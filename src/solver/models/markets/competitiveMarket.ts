import { marketText as text, policyNames } from '../../../text/strings/market';
import {
  concludeNoMeeting,
  DEMAND_FIELDS,
  findEquilibrium,
  marketTemplates,
  readDemand,
  readSupply,
  refusesNegativePrice,
  SUPPLY_FIELDS,
} from '../../linear/curves';
import { defineModel, type ParamDef } from '../../model';
import { param, PER_UNIT, RATE, UNITS, ZERO_OR_MORE } from '../../params';
import type { Worksheet } from '../../working/worksheet';
import { applyPriceControl, applyQuota } from './competitive/controls';
import { drawMarket, settleFreely } from './competitive/market';
import { applyPercentTax, applySubsidy, applyTax } from './competitive/wedges';

const POLICY_FIELDS: Record<string, ParamDef[]> = {
  tax: [param('tax', 't', policyNames.tax, ZERO_OR_MORE, PER_UNIT)],
  percentTax: [param('taxRate', 'τ', text.taxRate, RATE)],
  subsidy: [param('subsidy', 's', policyNames.subsidy, ZERO_OR_MORE, PER_UNIT)],
  ceiling: [param('ceiling', 'Pmax', policyNames.ceiling, PER_UNIT)],
  floor: [param('floor', 'Pmin', policyNames.floor, PER_UNIT)],
  quota: [param('quota', 'Qmax', policyNames.quota, UNITS)],
};

function work(sheet: Worksheet): void {
  const demand = readDemand(sheet);
  const supply = readSupply(sheet);
  const free = findEquilibrium(sheet, demand, supply);
  const market = { sheet, demand, supply, free };
  const { policy } = sheet.options;
  if (policy === 'tax') return applyTax(market);
  if (policy === 'percentTax') return applyPercentTax(market);
  if (policy === 'subsidy') return applySubsidy(market);

  drawMarket(market, {});
  if (!free) return concludeNoMeeting(sheet);
  if (policy === 'ceiling' || policy === 'floor') return applyPriceControl({ ...market, free }, policy);
  if (policy === 'quota') return applyQuota({ ...market, free });
  if (!refusesNegativePrice(sheet, free.price)) settleFreely({ ...market, free }, {});
}

export const competitiveMarket = defineModel({
  id: 'competitive-market',
  form: ({ policy }) => [
    ...DEMAND_FIELDS,
    ...SUPPLY_FIELDS,
    { name: 'policy', title: text.policy, choices: policyNames },
    ...(POLICY_FIELDS[policy] ?? []),
  ],
  equations: marketTemplates,
  work,
  headline: ['quantity', 'price', 'shortage', 'excessSupply'],
  examples: [
    {
      inputs: { a: 120, b: 4, c: -30, d: 2, tax: 3 },
      options: { demandForm: 'direct', supplyForm: 'direct', policy: 'tax' },
    },
    { inputs: { a: 100, b: 2, c: 10, d: 1, ceiling: 30 }, options: { policy: 'ceiling' } },
    { inputs: { a: 100, b: 2, c: 10, d: 1, subsidy: 18 }, options: { policy: 'subsidy' } },
  ],
  hasChart: true,
  hasWhatIf: true,
});

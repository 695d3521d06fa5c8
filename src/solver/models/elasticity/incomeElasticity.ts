import { elasticityText as text } from '../../../text/strings/elasticity';
import { defineModel } from '../../model';
import { MONEY, param } from '../../params';
import { midpointModel } from './elasticity';

export const incomeElasticity = defineModel({
  id: 'income-elasticity',
  ...midpointModel({
    letter: 'M',
    before: param('m1', 'M₁', text.firstIncome, MONEY),
    after: param('m2', 'M₂', text.secondIncome, MONEY),
    sign: { key: 'goodKind', label: text.goodKind, meanings: [text.inferior, text.neither, text.normal] },
  }),
  examples: [{ inputs: { m1: 2000, q1: 18, m2: 3000, q2: 22 } }],
});

import { elasticityText as text } from '../../../text/strings/elasticity';
import { defineModel } from '../../model';
import { param, PER_UNIT } from '../../params';
import { midpointModel } from './elasticity';

export const crossElasticity = defineModel({
  id: 'cross-elasticity',
  ...midpointModel({
    letter: 'P',
    before: param('p1', 'P₁', text.firstOtherPrice, PER_UNIT),
    after: param('p2', 'P₂', text.secondOtherPrice, PER_UNIT),
    sign: { key: 'relation', label: text.relation, meanings: [text.complements, text.unrelated, text.substitutes] },
  }),
  examples: [{ inputs: { p1: 3, q1: 90, p2: 5, q2: 110 } }],
});

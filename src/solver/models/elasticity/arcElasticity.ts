import { elasticityText as text } from '../../../text/strings/elasticity';
import { defineModel } from '../../model';
import { param, PER_UNIT } from '../../params';
import { midpointModel } from './elasticity';

export const arcElasticity = defineModel({
  id: 'arc-elasticity',
  ...midpointModel({
    letter: 'P',
    before: param('p1', 'P₁', text.firstPrice, PER_UNIT),
    after: param('p2', 'P₂', text.secondPrice, PER_UNIT),
  }),
  examples: [{ inputs: { p1: 4, q1: 120, p2: 6, q2: 60 } }],
});

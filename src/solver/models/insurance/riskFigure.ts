import { consumerLabels } from '../../../text/strings/consumer';
import {
  insuranceLabels as labels,
  insuranceSymbols as symbols,
  insuranceText as text,
} from '../../../text/strings/insurance';
import { type Figure, pathThrough, type Place } from '../../figure/figure';
import type { Term } from '../../working/term';
import { joined, say } from '../../working/wording';
import type { Attitude, Prospect } from './attitude';

export interface Valuation {
  expectedValue: Term;
  expectedUtility: Term;
  certaintyEquivalent: Term;
}

// Outcomes closer together than this share of their size would be a blur on an axis from 0.
const BUNCHED = 0.3;

/** An axis from 0, or a broken one around the values where they are bunched or lie below 0. */
function rangeOver(values: number[]): [low: number, high: number] {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  const size = Math.max(-least, most);
  const spread = most - least > size * 1e-9 ? most - least : size || 1;
  const startsAtZero = least >= 0 && spread >= BUNCHED * size;
  return [startsAtZero ? 0 : least - 0.3 * spread, most + 0.25 * spread];
}

export function drawRisk(figure: Figure, attitude: Attitude, prospects: Prospect[], valuation: Valuation): void {
  const { expectedValue: value, expectedUtility: utility, certaintyEquivalent: sure } = valuation;
  const outcomes = prospects
    .map(({ wealth }) => [wealth.value, attitude.utility(wealth).value] as const)
    .sort(([left], [right]) => left - right);
  const [left, right] = rangeOver(outcomes.map(([wealth]) => wealth));
  const [bottom, top] = rangeOver(outcomes.map(([, level]) => level));
  figure.axes(joined([text.wealth, 'w']), joined([consumerLabels.utility, 'u']), [right, top], [left, bottom]);
  figure.curve('u(w)', 'demand', attitude.curve);
  const chords: Place[] = outcomes.length > 2 ? [...outcomes, outcomes[0]] : outcomes;
  figure.dashedCurve(text.chord, 'supply', pathThrough(...chords));
  figure.solution([sure, utility], symbols.certaintyEquivalent);
  figure.mark([value, utility], symbols.expectedValue, 'supply', 'x');
  for (const outcome of outcomes) figure.mark(outcome, '', 'demand');
  figure.measure(labels.riskPremium, 'loss', [sure, utility], [value, utility], { lane: -2 });
  figure.caption(text.caption);
  figure.describe(say(text.describe, { utility, value, sure }));
}

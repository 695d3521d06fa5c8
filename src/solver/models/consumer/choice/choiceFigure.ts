import { consumerSymbols as symbols, consumerText as text } from '../../../../text/strings/consumer';
import type { Figure, Place } from '../../../figure/figure';
import { say, tuple } from '../../../working/wording';
import { frameChoices, lineBetween } from '../../cobbDouglas';
import type { Budget, Bundle, Choice, Family } from './family';
import type { PriceChange } from './priceChange';

function intercepts({ budget: { income, px, py } }: { budget: Budget }): Place {
  return [income.value / px.value, income.value / py.value];
}

function placeOf({ x, y }: Bundle): Place {
  return [x, y];
}

function drawChange(figure: Figure, family: Family, before: Choice, { good, after, compensated }: PriceChange): void {
  figure.curve(text.newBudget, 'third', lineBetween(intercepts(after)));
  figure.dashedCurve(text.compensated, 'reference', lineBetween(intercepts(compensated)));
  figure.dashedCurve('U′', 'demand', family.curve(after));
  figure.mark(placeOf(before), 'A', 'answer', good);
  figure.mark(placeOf(after), 'C', 'third', good);
  figure.mark(placeOf(compensated), 'B', 'reference', good);
  const onAxis = (bundle: Bundle): Place => (good === 'x' ? [bundle.x, 0] : [0, bundle.y]);
  figure.measure(symbols.substitutionEffect, 'answer', onAxis(before), onAxis(compensated), { arrow: true, lane: 1 });
  figure.measure(symbols.incomeEffect, 'loss', onAxis(compensated), onAxis(after), { arrow: true, lane: 2 });
  figure.describe(say(text.describeChange, { bundle: tuple(after.x, after.y) }));
  figure.caption(text.changeCaption);
}

export function drawChoice(figure: Figure, family: Family, before: Choice, change?: PriceChange): void {
  const shown = change ? [before, change.after, change.compensated] : [before];
  frameChoices(figure, text.goodX, text.goodY, shown.map(intercepts), shown.map(placeOf));
  figure.describe(say(text.describeChoice, { bundle: tuple(before.x, before.y) }));
  figure.curve(text.budget, 'supply', lineBetween(intercepts(before)));
  const curve = family.curve(before);
  // A straight indifference curve can lie on the budget line, and must not hide it.
  if (curve.kind === 'line') figure.dashedCurve('U', 'demand', curve);
  else figure.curve('U', 'demand', curve);
  if (change) drawChange(figure, family, before, change);
  else figure.solution(placeOf(before));
}

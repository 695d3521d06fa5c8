import type { Shape } from '../figure/chartSpec';
import { type Figure, lineThrough, type Place, toPoint } from '../figure/figure';
import { combine, type Operand, type Term, valueOf } from '../working/term';
import type { Wording } from '../working/wording';

/** The exponents of x^α y^β, for a consumer or a firm. */
export interface Weights {
  alpha: Term;
  beta: Term;
}

export function shareOf(weight: Term, { alpha, beta }: Weights): Term {
  return weight.over(alpha.plus(beta));
}

/** The amount of a good that a budget buys when the good takes its share. */
export function spend(weight: Term, weights: Weights, budget: Term, price?: Term): Term {
  return shareOf(weight, weights).times(price ? budget.over(price) : budget);
}

/** The formula, with its value found through its logarithm where a factor alone is out of range. */
export function viaLogarithm(formula: Term, logarithm: number): Term {
  return Number.isFinite(formula.value) ? formula : formula.worth(combine('exp', logarithm));
}

export function levelOf({ alpha, beta }: Weights, x: Term, y: Term, scale?: Term): Term {
  const first = x.toThe(alpha);
  const logarithm = Math.log(scale?.value ?? 1) + alpha.value * Math.log(x.value) + beta.value * Math.log(y.value);
  return viaLogarithm((scale ? scale.times(first) : first).times(y.toThe(beta)), logarithm);
}

/** The indifference curve or isoquant through a point. */
export function contourThrough({ alpha, beta }: Weights, place: Place, from?: Place): Shape {
  return { kind: 'power', through: toPoint(place), exponent: -alpha.value / beta.value, from: from && toPoint(from) };
}

/** A budget or isocost line, by where it meets the two axes. */
export function lineBetween([across, up]: Place): Shape {
  return lineThrough([0, up], -valueOf(up) / valueOf(across));
}

/** Axes that hold the lines' intercepts, unless those would press the chosen points against an axis. */
export function frameChoices(
  figure: Figure,
  xLabel: Wording,
  yLabel: Wording,
  intercepts: Place[],
  points: Place[],
): void {
  const reach = (axis: number): Operand => {
    const furthest = (places: Place[]): number => Math.max(...places.map((place) => valueOf(place[axis])));
    return Math.min(1.12 * furthest(intercepts), 6 * furthest(points) || Infinity);
  };
  figure.axes(xLabel, yLabel, [reach(0), reach(1)]);
}

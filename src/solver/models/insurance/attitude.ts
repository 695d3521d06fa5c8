import type { Shape } from '../../figure/chartSpec';
import { combine, ONE, type Term } from '../../working/term';
import type { Worksheet } from '../../working/worksheet';

/** A utility of wealth. `gamma` is the exponent of w^γ, with 0 standing for ln w. */
export interface Attitude {
  gamma: number;
  utility: (wealth: Term) => Term;
  inverse: (utility: Term) => Term;
  /** The ratio of two wealths whose marginal utilities stand in the inverse of this ratio. */
  wealthRatio: (ratio: Term) => Term;
  curve: Shape;
}

/** One way in which a risk can turn out. `offset` is its wealth less any common amount, kept free of rounding. */
export interface Prospect {
  wealth: Term;
  chance: Term;
  offset: number;
}

function powerCurve(exponent: number): Shape {
  return { kind: 'power', through: [1, 1], exponent };
}

export function readAttitude(sheet: Worksheet): Attitude {
  if (sheet.options.utility === 'log') {
    return {
      gamma: 0,
      utility: (wealth) => combine('ln', wealth),
      inverse: (utility) => combine('exp', utility),
      wealthRatio: (ratio) => ratio,
      curve: { kind: 'logarithm' },
    };
  }
  if (sheet.options.utility === 'sqrt') {
    return {
      gamma: 0.5,
      utility: (wealth) => combine('sqrt', wealth),
      inverse: (utility) => utility.toThe(2),
      wealthRatio: (ratio) => ratio.toThe(2),
      curve: powerCurve(0.5),
    };
  }
  const gamma = sheet.input('gamma');
  return {
    gamma: gamma.ties(1) ? 1 : gamma.value,
    utility: (wealth) => wealth.toThe(gamma).worth(wealth.value ** gamma.value),
    inverse: (utility) => utility.toThe(ONE.over(gamma)),
    wealthRatio: (ratio) => ratio.toThe(ONE.over(ONE.minus(gamma))).worth(ratio.value ** (1 / (1 - gamma.value))),
    curve: powerCurve(gamma.value),
  };
}

/** How far ((1 + δ)^γ − 1) / γ, or ln(1 + δ), bends away from its tangent δ. */
function bend(delta: number, gamma: number): number {
  if (Math.abs(delta) * Math.max(1, gamma) < 1e-5)
    return ((gamma - 1) / 2) * delta ** 2 * (1 + ((gamma - 2) * delta) / 3);
  const growth = Math.log1p(Math.max(delta, -1));
  return (gamma === 0 ? growth : Math.expm1(gamma * growth) / gamma) - delta;
}

/** The risk premium from the spread of the outcomes, which keeps a small one from drowning in a large wealth. */
export function preciseRiskPremium({ gamma }: Attitude, prospects: Prospect[], mean: number): number {
  if (gamma === 1 || mean === 0) return 0;
  const expected = (valueOf: (prospect: Prospect) => number): number =>
    prospects.reduce(
      (sum, prospect) => sum + (prospect.chance.value > 0 ? prospect.chance.value * valueOf(prospect) : 0),
      0,
    );
  const meanBend = expected((own) => bend(expected((other) => own.offset - other.offset) / mean, gamma));
  return -mean * Math.expm1(gamma === 0 ? meanBend : Math.log1p(gamma * meanBend) / gamma);
}

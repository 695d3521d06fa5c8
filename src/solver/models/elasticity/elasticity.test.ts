import { testRegimes } from '../../../testing/problems';
import { solve } from '../..';

// prettier-ignore
testRegimes('point-elasticity', [
  ['elastic', { a: 120, b: 4, P: 20, demandForm: 'direct' }, { quantity: 40, elasticity: -2, classification: 'elastic' }],
  ['unit elastic by an inexact tie', { a: 0.6, b: 0.7, P: 0.1 + 0.2 }, { classification: 'unit elastic' }],
  ['nobody buys', { a: 10, b: 1, P: 10 }, { status: 'no_solution', message: 'Nothing is demanded' }],
]);

// prettier-ignore
testRegimes('arc-elasticity', [
  ['by the midpoint method', { p1: 1, q1: 3000, p2: 2, q2: 2400 }, { elasticity: -1 / 3, classification: 'inelastic' }],
  ['equal prices', { p1: 0.3, q1: 1, p2: 0.1 + 0.2, q2: 2 }, { status: 'invalid', message: 'must differ' }],
  ['no quantities', { p1: 1, q1: 0, p2: 2, q2: 0 }, { status: 'invalid', message: 'both be 0' }],
]);

// prettier-ignore
testRegimes('income-elasticity', [
  ['a normal good', { m1: 2000, q1: 18, m2: 3000, q2: 22 }, { elasticity: 0.5, goodKind: 'normal' }],
  ['an inferior good', { m1: 2000, q1: 22, m2: 3000, q2: 18 }, { elasticity: -0.5, goodKind: 'inferior' }],
  ['no response', { m1: 3000, q1: 5, m2: 2000, q2: 5 }, { elasticity: 0, goodKind: 'neither' }],
]);

// prettier-ignore
testRegimes('cross-elasticity', [
  ['substitutes', { p1: 3, q1: 90, p2: 5, q2: 110 }, { elasticity: 0.4, relation: 'substitutes' }],
  ['complements', { p1: 3, q1: 110, p2: 5, q2: 90 }, { elasticity: -0.4, relation: 'complements' }],
]);

test('with one curve, nothing is said of curves that meet', () => {
  expect(solve({ modelId: 'point-elasticity', inputs: { a: 10, b: 1, P: 12 } }).message).not.toContain('meet');
});

test.each(['en', 'es', 'de'])(
  'two observations may be of supply, so the steps in %s do not call them demand',
  (locale) => {
    const { steps } = solve(
      { modelId: 'arc-elasticity', inputs: { p1: 4, q1: 60, p2: 6, q2: 120 } },
      { locale, decimals: 2 },
    );
    expect(steps.join()).toMatch(/elastic|elástica|elastisch/);
    expect(steps.join()).not.toMatch(/demand|Nachfrage/i);
  },
);

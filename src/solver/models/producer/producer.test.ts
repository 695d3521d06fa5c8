import { expectNear, forSolved, problemsOf, testRegimes, valuesOf } from '../../../testing/problems';

const firm = { A: 10, alpha: 0.5, beta: 0.5, w: 4, r: 16 };

testRegimes('mrts', [['at a point', { alpha: 0.6, beta: 0.4, L: 10, K: 20 }, { mrts: 3 }]]);
testRegimes('output-maximization', [['for a budget', { ...firm, budget: 800 }, { L: 100, K: 25, output: 500 }]]);

// prettier-ignore
testRegimes('cost-minimization', [
  ['for a target', { ...firm, Q: 500 }, { L: 100, K: 25, cost: 800 }],
  ['a factor out of range, with an answer in range', { A: 1, alpha: 400, beta: 400, w: 100, r: 1, Q: 1 }, { L: 0.1, K: 10 }],
]);

// prettier-ignore
testRegimes('profit-maximization', [
  ['decreasing returns', { A: 4, alpha: 0.25, beta: 0.25, w: 1, r: 4, P: 8 }, { L: 32, K: 8, output: 16, cost: 64, profit: 64 }],
  ['constant returns by an inexact tie', { ...firm, alpha: 0.7, beta: 0.1 + 0.2 - 1e-16, P: 1 }, { status: 'invalid', message: 'No finite maximum under non-decreasing returns.' }],
]);

test('the most output for a budget costs at least that budget', () => {
  forSolved(problemsOf('output-maximization'), ({ output }, { budget, ...technology }) => {
    if (output <= 1e12)
      expectNear(valuesOf({ modelId: 'cost-minimization', inputs: { ...technology, Q: output } }).cost, budget);
  });
});

test('more or less of either input lowers the highest profit', () => {
  forSolved(problemsOf('profit-maximization'), ({ L, K, profit }, { A, alpha, beta, w, r, P }) => {
    const earned = (labour, capital) => P * A * labour ** alpha * capital ** beta - w * labour - r * capital;
    expectNear(earned(L, K), profit);
    expect(Math.max(...[0.9, 1.1].flatMap((change) => [earned(L * change, K), earned(L, K * change)]))).toBeLessThan(
      profit,
    );
  });
});

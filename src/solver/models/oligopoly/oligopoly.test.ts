import {
  expectNear,
  expectNoneBetter,
  forSolved,
  problemsOf,
  testRegimes,
  textbookNumber,
} from '../../../testing/problems';

const demand = { a: 120, b: 1 };
const inverse = { demandForm: 'inverse' };
const noMeeting = { status: 'no_solution', message: 'Curves do not meet at positive quantity.' };

// prettier-ignore
testRegimes('cournot', [
  ['equal costs', { ...demand, c1: 30, c2: 30 }, { q1: 30, q2: 30, price: 60, profit1: 900, reaction1Intercept: 45, reaction1Slope: -0.5, deadweightLoss: 450, cartelQuantity: 45, cartelProfit: 2025, cartelProfitEach: 1012.5, competitiveQuantity: 90 }],
  ['unequal costs', { ...demand, c1: 15, c2: 30 }, { q1: 40, q2: 25, price: 55, deadweightLoss: 1175, cartelPrice: 67.5, cartelProfitEach: undefined }],
  ['a rising cost', { a: 11, b: 1, c1: 4, e1: 1, c2: 2 }, { q1: 1, q2: 4, price: 6, profit1: 1.5, competitivePrice: 2 }],
  ['both costs rise from 0', { ...demand, e1: 2, e2: 2 }, { q1: 24, cartelQuantity: 40, competitiveQuantity: 60, deadweightLoss: 144 }],
  ['a cost that is all but flat', { a: 7, b: 1e4, c1: 1, e1: 1e5, c2: 6, e2: 1e-5 }, { competitiveQuantity: 1e-4, competitivePrice: 6 }],
  ['firm 2 is shut out', { a: 100, b: 1, c1: 10, c2: 70 }, { status: 'corner', q1: 45, q2: 0, price: 55, message: 'Firm 2 makes nothing' }],
  ['firm 1 is just shut out', { a: 100, b: 1, c1: 55, c2: 10 }, { status: 'corner', q1: 0, q2: 45 }],
  ['both are out, though the formula gives one an output', { ...demand, c1: 130, c2: 400 }, noMeeting],
  ['n firms', { a: 180, b: 1, firms: 'many', n: 3, c: 30 }, { q1: 37.5, price: 67.5, profit1: 1406.25, cartelOutputEach: 25 }],
  ['a fraction of a firm', { ...demand, firms: 'many', n: 2.5 }, { status: 'invalid', message: 'whole number' }],
]);

// prettier-ignore
testRegimes('bertrand', [
  ['equal costs', { ...demand, c1: 0.3, c2: 0.1 + 0.2 }, { price: 0.3, q1: 59.85, profit1: 0, profit2: 0 }],
  ['a cost gap', { ...demand, c1: 50, c2: 30 }, { price: 50, q1: 0, q2: 70, profit2: 1400 }],
  ['a gap past the monopoly price', { ...demand, c1: 20, c2: 100 }, { status: 'corner', price: 70, q1: 50 }],
]);

// prettier-ignore
testRegimes('stackelberg', [
  ['equal costs', { ...demand, c1: 30, c2: 30 }, { q1: 45, q2: 22.5, price: 52.5 }],
  ['the follower is kept out', { ...demand, c1: 30, c2: 65 }, { status: 'corner', q1: 55, q2: 0, price: 65 }],
  ['the leader is a monopoly', { ...demand, c1: 30, c2: 80 }, { status: 'corner', q1: 45, price: 75 }],
  ['the leader is out', { ...demand, c1: 80, c2: 30 }, { status: 'corner', q1: 0, q2: 45 }],
]);

// prettier-ignore
testRegimes('dominant-firm', [
  ['interior', { a: 100, b: 1, c: 20, f: 20, g: 1 }, { price: 40, dominantQuantity: 40, fringeQuantity: 20, profit: 800 }],
  ['at the kink', { a: 100, b: 1, c: 20, f: 55, g: 1 }, { status: 'corner', price: 55, fringeQuantity: 0 }],
  ['a monopoly', { a: 100, b: 1, c: 20, f: 70, g: 1 }, { status: 'corner', price: 60, fringeQuantity: 0 }],
  ['only the fringe', { a: 100, b: 1, c: 70, f: 20, g: 1 }, { status: 'corner', price: 60, dominantQuantity: 0, profit: 0 }],
]);

describe('two Cournot firms', () => {
  const duopolies = problemsOf('cournot', textbookNumber, { ...inverse, firms: 'two' });
  const cost = (output, c = 0, e = 0) => (c + (e * output) / 2) * output;

  test('gain nothing by deviating', () => {
    forSolved(duopolies, ({ q1, q2 }, { a, b, c1, c2, e1, e2 }) => {
      expectNoneBetter((own) => (a - b * (own + q2)) * own - cost(own, c1, e1), q1, a / b);
      expectNoneBetter((own) => (a - b * (own + q1)) * own - cost(own, c2, e2), q2, a / b);
    });
  });

  test('fall short of the best surplus by the loss, and of the best joint profit by joining no cartel', () => {
    // A concave function's maximum, by narrowing in thirds.
    const peak = (objective, most) => {
      let [low, high] = [0, most];
      for (let round = 0; round < 70; round++) {
        const third = (high - low) / 3;
        if (objective(low + third) < objective(high - third)) low += third;
        else high -= third;
      }
      return objective(low);
    };
    forSolved(duopolies, (values, { a, b, c1, c2, e1, e2 }) => {
      const best = (slope) =>
        peak(
          (one) =>
            peak((two) => (a - slope * (one + two)) * (one + two) - cost(one, c1, e1) - cost(two, c2, e2), a / b),
          a / b,
        );
      expectNear(
        values.consumerSurplus + values.profit1 + values.profit2 + values.deadweightLoss,
        best(b / 2),
        (a * a) / b,
      );
      expectNear(values.cartelProfit, best(b), (a * a) / b);
    });
  });
});

test('none of n Cournot firms gains by deviating', () => {
  forSolved(problemsOf('cournot', textbookNumber, { ...inverse, firms: 'many' }), ({ q1 }, { a, b, n, c = 0 }) =>
    expectNoneBetter((own) => (a - b * (own + (n - 1) * q1) - c) * own, q1, a / b),
  );
});

test('a Stackelberg leader cannot do better against the follower’s reaction', () => {
  forSolved(problemsOf('stackelberg', textbookNumber, inverse), ({ q1 }, { a, b, c1 = 0, c2 = 0 }) =>
    expectNoneBetter((own) => (a - b * (own + Math.max(0, (a - c2 - b * own) / (2 * b))) - c1) * own, q1, a / b),
  );
});

test('no other price earns a dominant firm more', () => {
  forSolved(problemsOf('dominant-firm', textbookNumber, inverse), ({ price }, { a, b, c = 0, f, g }) => {
    const residual = (own) => (a - own) / b - Math.max(0, (own - f) / g);
    expectNoneBetter((own) => (residual(own) > 1e-9 ? (own - c) * residual(own) : 0), price, a);
  });
});

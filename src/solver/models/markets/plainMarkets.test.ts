import {
  expectNear,
  expectNoneBetter,
  forSolved,
  problemsOf,
  testRegimes,
  textbookNumber,
  valuesOf,
} from '../../../testing/problems';

const noMeeting = { status: 'no_solution', message: 'Curves do not meet at positive quantity.' };
const home = { a: 100, b: 1, c: 10, d: 1 };
const inverse = { demandForm: 'inverse' };

// prettier-ignore
testRegimes('monopoly', [
  ['rising cost', { a: 100, b: 2, c: 10, e: 1 }, { quantity: 18, price: 64, profit: 810, consumerSurplus: 324, deadweightLoss: 216, competitiveQuantity: 30, competitivePrice: 40 }],
  ['no cost', { a: 100, b: 1 }, { quantity: 50, price: 50, competitivePrice: 0 }],
  ['cost at the intercept', { a: 100, b: 1, c: 100 }, noMeeting],
]);

// prettier-ignore
testRegimes('trade', [
  ['a tariff', { ...home, worldPrice: 25, tariff: 15 }, { price: 40, imports: 30, exports: 0, tariffRevenue: 450, deadweightLoss: 225 }],
  ['a tariff that ends imports', { ...home, worldPrice: 25, tariff: 50 }, { status: 'corner', price: 55, imports: 0, tariffRevenue: 0, deadweightLoss: 900 }],
  ['a tariff that starts home supply', { ...home, worldPrice: 5, tariff: 15 }, { quantitySupplied: 10, deadweightLoss: 212.5 }],
  ['exports, where a tariff does nothing', { ...home, worldPrice: 70, tariff: 5 }, { price: 70, imports: 0, exports: 30, deadweightLoss: 0, message: 'does nothing' }],
  ['nothing bought', { ...home, worldPrice: 120 }, { quantityDemanded: 0, exports: 110, consumerSurplus: 0 }],
  ['curves apart that still trade', { ...home, c: 150, worldPrice: 40 }, { quantitySupplied: 0, imports: 60 }],
  ['nothing bought or made', { ...home, c: 150, worldPrice: 120 }, noMeeting],
]);

test('no other output earns a monopolist more', () => {
  forSolved(problemsOf('monopoly', textbookNumber, inverse), ({ quantity }, { a, b, c = 0, e = 0 }) =>
    expectNoneBetter((output) => (a - b * output - c - (e * output) / 2) * output, quantity, a / b),
  );
});

test('a tariff’s loss is what it takes from the surplus of free trade', () => {
  const welfare = ({ consumerSurplus, producerSurplus, tariffRevenue }) =>
    consumerSurplus + producerSurplus + tariffRevenue;
  forSolved(problemsOf('trade'), (values, inputs, problem) => {
    const open: any = valuesOf({ ...problem, inputs: { ...inputs, tariff: 0 } });
    expectNear(welfare(values) + values.deadweightLoss, welfare(open));
    expectNear(
      values.imports - values.exports,
      values.quantityDemanded - values.quantitySupplied,
      values.quantityDemanded + values.quantitySupplied,
    );
  });
});

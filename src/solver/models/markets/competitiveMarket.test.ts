import * as fc from 'fast-check';

import { expectNear, forSolved, problemsOf, testRegimes, textbookNumber, valuesOf } from '../../../testing/problems';
import { solve } from '../..';

const id = 'competitive-market';
const base = { a: 100, b: 2, c: 10, d: 1 };
const belowAxis = { a: 100, b: 2, c: -20, d: 1 };
const noMeeting = { status: 'no_solution', message: 'Curves do not meet at positive quantity.' };
const negativePrice = { status: 'no_solution', message: 'straight line no longer describes' };
const unchanged = { message: 'not binding', quantity: 30, price: 40, deadweightLoss: 0 };

// prettier-ignore
testRegimes(id, [
  ['free', base, { quantity: 30, price: 40, consumerSurplus: 900, producerSurplus: 450, deadweightLoss: 0, demandElasticity: -2 / 3, supplyElasticity: 4 / 3 }],
  ['supply below the axis counts as 0', belowAxis, { quantity: 40, price: 20, producerSurplus: 600 }],
  ['a price of exactly 0', { a: 0.3, b: 0.1, c: -0.6, d: 0.2 }, { quantity: 3, price: 0, producerSurplus: 0 }],
  ['a price far below the intercept', { a: 1e12, b: 1e10, c: 10, d: 0.3 }, { price: 40 }],
  ['a negative price', { a: 10, b: 1, c: -30, d: 1 }, negativePrice],
  ['curves apart', { ...base, c: 120 }, noMeeting],
  ['a tax', { ...base, policy: 'tax', tax: 6 }, { quantity: 28, price: 44, sellerPrice: 38, buyerBurden: 4, sellerBurden: 2, governmentRevenue: 168, deadweightLoss: 6 }],
  ['a tax on curves as printed', { a: 120, b: 4, c: -30, d: 2, demandForm: 'direct', supplyForm: 'direct', policy: 'tax', tax: 3 }, { quantity: 16, price: 26, sellerPrice: 23, deadweightLoss: 6 }],
  ['a tiny tax keeps its loss', { ...base, policy: 'tax', tax: 3e-9 }, { deadweightLoss: 1.5e-18, buyerBurden: 2e-9 }],
  ['a tax that stops trade', { ...base, policy: 'tax', tax: 90 }, { ...noMeeting, quantity: 0, freeQuantity: 30, deadweightLoss: 1350 }],
  ['a tax that stops trade by an inexact tie', { a: 0.3, b: 1, c: 0.1, d: 1, policy: 'tax', tax: 0.2 }, noMeeting],
  ['a tax that leaves sellers a negative price', { ...belowAxis, policy: 'tax', tax: 90 }, negativePrice],
  ['a percentage tax', { ...base, policy: 'percentTax', taxRate: 1 }, { quantity: 20, price: 60, sellerPrice: 30, governmentRevenue: 600, deadweightLoss: 150 }],
  ['a huge percentage tax leaves sellers a real price', { ...belowAxis, policy: 'percentTax', taxRate: 1e12 }, { price: 60, sellerPrice: 6e-11 }],
  ['a subsidy', { ...base, policy: 'subsidy', subsidy: 9 }, { quantity: 33, price: 34, sellerPrice: 43, buyerGain: 6, sellerGain: 3, governmentRevenue: -297, deadweightLoss: 13.5 }],
  ['a subsidy that starts trade', { a: 10, b: 1, c: 20, d: 1, policy: 'subsidy', subsidy: 18 }, { status: 'corner', quantity: 4, freeQuantity: 0, freePrice: undefined, deadweightLoss: 56 }],
  ['a subsidy too small to start trade', { a: 10, b: 1, c: 20, d: 1, policy: 'subsidy', subsidy: 10 }, noMeeting],
  ['a subsidy that makes the price negative', { ...base, policy: 'subsidy', subsidy: 70 }, negativePrice],
  ['a ceiling', { ...base, policy: 'ceiling', ceiling: 30 }, { quantity: 20, quantityDemanded: 35, shortage: 15, consumerSurplus: 1000, producerSurplus: 200, deadweightLoss: 150 }],
  ['a ceiling at the free price', { ...base, policy: 'ceiling', ceiling: 40 }, { ...unchanged, shortage: 0 }],
  ['a ceiling that stops trade', { ...base, policy: 'ceiling', ceiling: 4 }, { status: 'corner', message: 'nobody sells', quantity: 0, quantityDemanded: 48, quantitySupplied: 0, shortage: 48, freePrice: 40, deadweightLoss: 1350 }],
  ['a floor', { ...base, policy: 'floor', floor: 60 }, { quantity: 20, excessSupply: 30, consumerSurplus: 400, producerSurplus: 800, deadweightLoss: 150 }],
  ['a floor that leaves only free units', { ...belowAxis, policy: 'floor', floor: 80 }, { quantity: 10, producerSurplus: 800, deadweightLoss: 1300 }],
  ['a floor below the free price', { ...base, policy: 'floor', floor: 5 }, { ...unchanged, excessSupply: 0 }],
  ['a floor that stops trade', { ...base, policy: 'floor', floor: 100 }, { status: 'corner', message: 'nobody buys', quantity: 0, quantityDemanded: 0, excessSupply: 90, deadweightLoss: 1350 }],
  ['a floor that stops trade at a negative free price', { a: 10, b: 1, c: -30, d: 1, policy: 'floor', floor: 20 }, negativePrice],
  ['a quota', { ...base, policy: 'quota', quota: 20 }, { price: 60, quotaRent: 600, producerSurplus: 800, deadweightLoss: 150 }],
  ['a quota at the free quantity', { ...base, policy: 'quota', quota: 30 }, { ...unchanged, quotaRent: 0 }],
]);

test('the surpluses, government money and deadweight loss add up to the free surplus', () => {
  forSolved(problemsOf(id), (values, { a, b, c, d }, { options }) => {
    const free = valuesOf({ modelId: id, inputs: { a, b, c, d }, options: { ...options, policy: 'none' } });
    const { consumerSurplus, producerSurplus, governmentRevenue = 0, deadweightLoss, totalSurplus } = values;
    const scale = consumerSurplus + producerSurplus + deadweightLoss;
    expectNear(consumerSurplus + producerSurplus + governmentRevenue, totalSurplus, scale);
    expectNear(totalSurplus + deadweightLoss, free.totalSurplus ?? 0, scale);
  });
});

test('the two ways of writing a curve agree', () => {
  forSolved(
    problemsOf(id, textbookNumber, { demandForm: 'inverse', supplyForm: 'inverse' }),
    (values, inputs, { options }) => {
      const { a, b, c, d } = inputs;
      const rewritten = { ...inputs, a: a / b, b: 1 / b, c: -c / d, d: 1 / d };
      const direct = valuesOf({
        modelId: id,
        inputs: rewritten,
        options: { ...options, demandForm: 'direct', supplyForm: 'direct' },
      });
      expect(direct.status).toBe(values.status);
      for (const key of Object.keys(values).filter((name) => typeof values[name] === 'number'))
        expectNear(direct[key], values[key]);
    },
  );
});

test('the steps follow the regime', () => {
  const steps = (inputs, policy) => solve({ modelId: id, inputs, options: { policy } }).steps.join('\n');
  expect(steps({ ...base, ceiling: 30 }, 'ceiling')).toMatch(/keenest buyers[^]*Consumer surplus is the trapezoid/);
  expect(steps(belowAxis, 'none')).toMatch(/Some books[^]*= 800\n/);
});

test('only a tax, or curves that lie apart, are said not to meet', () => {
  fc.assert(
    fc.property(problemsOf(id), (problem) => {
      const { a, b, c, d } = problem.inputs;
      const free = solve({ ...problem, inputs: { a, b, c, d }, options: { ...problem.options, policy: 'none' } });
      if (/tax/i.test(problem.options!.policy) || free.message?.includes('do not meet')) return;
      expect(solve(problem).message ?? '').not.toContain('do not meet');
    }),
  );
});

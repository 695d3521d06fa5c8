import { solve } from '..';
import { printDerivation } from './printTerm';
import { HALF, Term } from './term';

const given = (symbol, value) => new Term(value, 'given', symbol);
const computed = (symbol, value) => new Term(value, 'computed', symbol);
const english = { locale: 'en', mark: '.', decimals: 2 } as const;

test('a line has the formula, the numbers and the result', () => {
  const area = HALF.times(given('a', 100).minus(computed('P', 40))).times(computed('Q', 30));
  expect(printDerivation('CS', area, english)).toBe('CS = ½ × (a − P) × Q = ½ × (100 − 40) × 30 = 900');
});

test('a negative number is bracketed, and an input is shown in full whatever the setting', () => {
  const quantity = given('a', 100).minus(given('c', -5)).times(given('b', 0.004));
  expect(printDerivation('Q', quantity, { locale: 'de', mark: ',', decimals: 0 })).toBe(
    'Q = (a − c) × b = (100 − (−5)) × 0,004 = 0,42',
  );
});

test('a simple fraction is kept exact, and only its decimal is marked as rounded', () => {
  expect(printDerivation('P', computed('Q', 80 / 3).plus(given('c', 20)), english)).toBe(
    'P = Q + c = 80/3 + 20 = 140/3 ≈ 46.67',
  );
});

test('a rounded operand gets the digits that its result needs', () => {
  expect(printDerivation('y', computed('x', Math.SQRT2).times(given('n', 1000)), english)).toBe(
    'y = x × n ≈ 1.41421 × 1000 ≈ 1414.21',
  );
});

test('the first steps rearrange curves that were printed with the quantity on the left', () => {
  const options = { demandForm: 'direct', supplyForm: 'direct' };
  const { working } = solve({ modelId: 'competitive-market', inputs: { a: 120, b: 4, c: -30, d: 2 }, options });
  expect(working.slice(0, 2).map(({ lines }) => [lines[0], lines.at(-1)])).toEqual([
    ['Q = 120 − 4P', 'P = a′ − b′Q = 30 − 0.25Q'],
    ['Q = −30 + 2P', 'P = c′ + d′Q = 15 + 0.5Q'],
  ]);
});

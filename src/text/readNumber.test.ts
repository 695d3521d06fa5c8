import * as fc from 'fast-check';

import { extremeNumber } from '../testing/problems';
import { carryOver, echoReading, fieldText } from './fieldText';
import { LOCALES } from './locale';
import { readNumber } from './readNumber';

const locales = fc.constantFrom(...LOCALES);
const kinds = fc.constantFrom('number', 'rate', 'probability', 'exponent') as fc.Arbitrary<any>;

describe.each(LOCALES)('in %s', (locale) => {
  // prettier-ignore
  test.each([
    ['12.5', 12.5], ['12,5', 12.5], ['.5', 0.5], ['5.', 5], [' 12 ', 12], ['+3', 3], ['1e3', 1000], ['2,5E-2', 0.025],
    ['-3', -3], ['−3', -3], ['–3', -3], ['- 3', -3], ['-0', 0], ['１２', 12], ['\u200e7', 7],
    ['1/3', 1 / 3], ['2.5/4', 0.625], ['0.1/0.3', 1 / 3], ['-1/2', -0.5], ['½', 0.5], ['1½', 1.5], ['-1 1/2', -1.5], ['1 000/8', 125],
    ['1,234.5', 1234.5], ['1.234,5', 1234.5], ['1,000,000', 1e6], ['1 000', 1000], ['1\u202f000,5', 1000.5], ['1’000', 1000],
    ['$1200', 1200], ['€ 12,5', 12.5], ['£3', 3], ['12 €', 12], ['-$5', -5], ['$-5', -5],
    ['0,125', 0.125], ['0.125', 0.125], ['.125', 0.125], ['1234,567', 1234.567], ['1e12', 1e12], ['1e-9', 1e-9],
  ])('%s reads as %d', (text, value) => expect(readNumber(text, 'number', locale)).toEqual({ value }));

  // prettier-ignore
  test.each([['10%', 0.1], ['2,5 %', 0.025], ['7%', 0.07], ['0.1', 0.1], ['150%', 1.5], ['33 1/3%', 1 / 3]])(
    'the rate %s reads as %d',
    (text, value) => expect(readNumber(text, 'rate', locale)).toEqual({ value }),
  );

  // prettier-ignore
  test.each([
    '1,2,3', '1..2', '1/0', '12abc', '--3', '0x10', 'Infinity', 'NaN', '10%', '1e13', '1e-12', '1e-400', '-', '.', '$',
    '1 2', '1 3/2', '1 200/300', '1/2/3', '10²', '3-', '1,23,456', '1,234,5', '$5€', '1'.repeat(33),
  ])('%s gets a message', (text) => expect(readNumber(text, 'number', locale)).toEqual({ fault: expect.any(String) }));
});

// prettier-ignore
test.each([
  ['1,000', 'en', 1000], ['1.000', 'en', 1], ['1,000', 'de', 1], ['1.000', 'de', 1000],
  ['1.125', 'en', 1.125], ['1,125', 'es', 1.125], ['$1,200', 'en', 1200], ['1.200 €', 'de', 1200],
] as const)('%s in %s reads as %d', (text, locale, value) => expect(readNumber(text, 'number', locale)).toEqual({ value }));

test('a doubtful number gets a message that says how to type each meaning', () => {
  expect(readNumber('1,125', 'number', 'en').fault).toMatch(/1125 .* 1,1250/);
  expect(readNumber('1.125', 'number', 'de').fault).toMatch(/1125 .* 1\.1250/);
  expect(readNumber('10', 'rate', 'en').fault).toBe('That would mean 1000 %. Type 10% or 0.1.');
});

test('any text is empty, a number within the limits, or a message', () => {
  const keys = fc.string({ unit: fc.constantFrom(...'0123456789.,-/% e$½'), maxLength: 10 });
  fc.assert(
    fc.property(fc.oneof(keys, fc.string({ unit: 'binary' })), kinds, locales, (text, kind, locale) => {
      const { value, fault } = readNumber(text, kind, locale);
      if (value !== undefined) expect([fault, Math.abs(value) <= 1e12]).toEqual([undefined, true]);
      else expect(fault ?? '').not.toMatch(/NaN|undefined|Infinity/);
    }),
    { numRuns: 3000 },
  );
});

test('a stored value comes back as text that reads to the identical number, also after a change of language', () => {
  const values = fc.oneof(
    extremeNumber,
    fc.double({ min: 1e-9, max: 1e12, noNaN: true }),
    fc.double({ min: 0.1, max: 2, noNaN: true }),
  );
  fc.assert(
    fc.property(values, fc.boolean(), kinds, locales, locales, (size, isNegative, kind, from, to) => {
      const value = isNegative && kind === 'number' ? -size : size;
      const text = fieldText(value, kind, from);
      expect(readNumber(text, kind, from)).toEqual({ value });
      expect(readNumber(carryOver(text, kind, from, to), kind, to)).toEqual({ value });
    }),
    { numRuns: 3000 },
  );
  expect([fieldText(1 / 3, 'number', 'en'), fieldText(0.07, 'rate', 'en'), fieldText(1.125, 'number', 'de')]).toEqual([
    '1/3',
    '7%',
    '1,125',
  ]);
});

test('a field shows how it was read, unless its text is plain', () => {
  const echo = (text, kind) => echoReading(text, readNumber(text, kind, 'en').value!, kind, 'en');
  expect(['-2.5', '1,000', '1/3'].map((text) => echo(text, 'number'))).toEqual([undefined, '= 1000', '≈ 0.333333']);
  expect(echo('0.07', 'rate')).toBe('= 0.07 = 7 %');
});

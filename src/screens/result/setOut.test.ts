import { setOut } from './setOut';

const line = 'CS = ½ × ((a − P) + (Pd − P)) × Q = ½ × ((100 − 30) + (60 − 30)) × 20 = 1000';

test('a line that fits stays whole', () => {
  expect(setOut(line, 80)).toBe(line);
});

test('a long line breaks before its signs and outermost operators, and loses nothing', () => {
  const rows = setOut(line, 26).split('\n');
  expect(rows).toEqual([
    'CS = ½ × ((a − P)',
    '    + (Pd − P)) × Q',
    '  = ½ × ((100 − 30)',
    '    + (60 − 30)) × 20',
    '  = 1000',
  ]);
});

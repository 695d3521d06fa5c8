import { checkLine } from './arithmetic';

test.each([
  ['CS = ½ × (a − P) × Q = ½ × (100 − 40) × 30 = 900', [true]],
  ['CS = ½ × (100 − 40) × 30 = 901', [false]],
  ['Q = 80 / 3 = 80/3 ≈ 26,67', [true, true]],
  ['Q = 80 / 3 = 26.67', [false]],
  ['Q = 80 / 3 ≈ 26.66', [false]],
  ['x = 100 − (−5) = 95', [false]],
  ['EU = 0.5 × √100 + 0.5 × √(100 − 64) = 8', [true]],
  ['Left: max(−1, 0) = −1 → Up', [false]],
  ['P = 30 − 0.25Q', []],
])('the checker of printed arithmetic judges %s', (line, verdicts) => {
  expect(checkLine(line, 2)).toEqual(verdicts);
});

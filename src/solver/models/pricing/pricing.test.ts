import { testRegimes } from '../../../testing/problems';
import { solve } from '../..';

const market = { a: 20, b: 2, c: 4 };

// prettier-ignore
testRegimes('two-part-tariff', [
  ['interior', market, { price: 4, quantity: 8, fee: 64, profit: 64 }],
  ['a typed cost of 0', { ...market, c: 0 }, { status: 'invalid', message: 'choose “No cost”' }],
  ['cost above demand', { ...market, c: 20 }, { status: 'no_solution' }],
]);
testRegimes('block-pricing', [['interior', market, { quantity: 8, packagePrice: 96, profit: 64 }]]);
testRegimes('uniform-pricing', [['interior', market, { quantity: 4, price: 12, profit: 32, deadweightLoss: 16 }]]);

// prettier-ignore
testRegimes('advertising', [
  ['a negative elasticity', { Ea: 0.2, Ep: -4, sales: 1000 }, { ratio: 0.05, advertising: 50 }],
  ['inelastic demand', { Ea: 0.2, Ep: 0.5 }, { ratio: 0.4, advertising: undefined, message: 'no profit-maximizing firm' }],
  ['an elasticity of 0', { Ea: 0.2, Ep: 0 }, { status: 'invalid' }],
]);

test('the advertising ratio is a share', () => {
  const [ratio] = solve({ modelId: 'advertising', inputs: { Ea: 0.1, Ep: -4 } }).headline;
  expect(ratio).toMatchObject({ value: 0.025, isShare: true });
});

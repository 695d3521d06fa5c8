import { testRegimes } from '../../../testing/problems';

const market = { a: 100, b: 1, c: 10, d: 1 };

// prettier-ignore
testRegimes('external-cost', [
  ['interior', { ...market, k: 30 }, { marketQuantity: 45, marketPrice: 55, efficientQuantity: 30, deadweightLoss: 225, pigouvianTax: 30 }],
  ['nothing is efficient', { ...market, k: 100 }, { status: 'corner', efficientQuantity: 0, deadweightLoss: 2475 }],
  ['nothing is efficient, with supply below the axis', { ...market, c: -20, k: 120 }, { status: 'corner', deadweightLoss: 3800 }],
  ['a negative price at the efficient output', { ...market, c: -40, k: 80 }, { status: 'no_solution', message: 'straight line' }],
  ['curves apart', { ...market, c: 100, k: 5 }, { status: 'no_solution', message: 'Curves do not meet' }],
]);

// prettier-ignore
testRegimes('external-benefit', [
  ['interior', { ...market, k: 30 }, { marketQuantity: 45, efficientQuantity: 60, deadweightLoss: 225, pigouvianSubsidy: 30 }],
  ['no market', { ...market, c: 110, k: 30 }, { status: 'corner', marketQuantity: 0, marketPrice: undefined, efficientQuantity: 10, deadweightLoss: 100 }],
  ['nothing even with the benefit', { ...market, c: 130, k: 30 }, { status: 'no_solution', message: 'Curves do not meet' }],
]);

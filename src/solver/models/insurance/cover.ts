import { insuranceLabels as labels, insuranceText as text } from '../../../text/strings/insurance';
import { atLeastZero, ONE, type Term, ZERO } from '../../working/term';
import type { Worksheet } from '../../working/worksheet';
import type { Attitude } from './attitude';

function deriveCover(sheet: Worksheet, attitude: Attitude, maxPremium: Term): Term {
  const [W, L, p, price] = ['W', 'L', 'p', 'coverPrice'].map((key) => sheet.input(key));
  if (L.value === 0 || p.value === 0) return sheet.step(text.nothingToCover).derive('K', ZERO);
  if (attitude.gamma >= 1) {
    const fullPremium = sheet.step(text.allOrNothing).derive('q × L', price.times(L));
    return sheet.derive('K', fullPremium.exceeds(maxPremium) ? ZERO : L);
  }
  if (!price.exceeds(p)) return sheet.step(text.fullCover).derive('K', L);

  sheet.step(text.partialCover, 'p(1 − q)u′(W − L + K − qK) = (1 − p)q·u′(W − qK)');
  const k = sheet.derive('k', attitude.wealthRatio(p.times(ONE.minus(price)).over(price.times(ONE.minus(p)))));
  const cover = k
    .times(W)
    .minus(W.minus(L))
    .over(ONE.minus(price).plus(k.times(price)));
  return sheet.derive('K', atLeastZero(cover));
}

/** The cover K, from 0 to L, that gives the highest expected utility at the price q for each unit. */
export function reportCover(sheet: Worksheet, attitude: Attitude, maxPremium: Term): void {
  const optimalCover = deriveCover(sheet, attitude, maxPremium);
  const premiumPaid = sheet.step(text.premiumPaid).derive('q × K', sheet.input('coverPrice').times(optimalCover));
  sheet.reportAll(labels, { optimalCover, premiumPaid });
}

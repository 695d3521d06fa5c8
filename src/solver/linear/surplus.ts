import { curveText as text, symbols } from '../../text/strings/economics';
import { HALF, type Term } from '../working/term';
import type { Worksheet } from '../working/worksheet';
import type { Demand, Outcome, Supply } from './curves';

/** The quantity that sellers offer at a price of 0, where supply starts below the axis. */
export function freeUnits({ c, d }: Supply): Term {
  return c.over(d).negated();
}

/** `lastValue` is what the last unit is worth, where rationing keeps that above the price. */
export function consumerSurplus(
  sheet: Worksheet,
  { a, b }: Demand,
  { quantity, price }: Outcome,
  lastValue?: Term,
): Term {
  const drop = b.value * quantity.value;
  const lastGain = lastValue?.minusExactly(price);
  const firstGain = a.minus(price).worth(drop + (lastGain?.value ?? 0));
  return sheet
    .step(lastGain ? text.consumerTrapezoid : text.consumerTriangle)
    .derive(symbols.consumerSurplus, HALF.times(lastGain ? firstGain.plus(lastGain) : firstGain).times(quantity));
}

/** `lastCost` is what the last unit costs, where a floor or quota keeps the price above that. */
export function producerSurplus(sheet: Worksheet, supply: Supply, { quantity, price }: Outcome, lastCost?: Term): Term {
  const { c, d } = supply;
  const lastGain = lastCost && price.minusExactly(lastCost);
  const firstGain = lastGain ? price.minusExactly(c) : price.minus(c).worth(d.value * quantity.value);
  if (c.value >= 0) {
    return sheet
      .step(lastGain ? text.producerTrapezoid : text.producerTriangle)
      .derive(symbols.producerSurplus, HALF.times(lastGain ? firstGain.plus(lastGain) : firstGain).times(quantity));
  }

  const free = sheet.step(text.freeUnits).derive('Q₀', freeUnits(supply));
  let area = HALF.times(free.plus(quantity)).times(price);
  if (lastCost) {
    const revenue = price.times(quantity);
    area = lastCost.value > 0 ? revenue.minus(HALF.times(lastCost).times(quantity.minus(free))) : revenue;
  }
  const surplus = sheet.step(text.producerAboveAxis).derive(symbols.producerSurplus, area);
  const whole = price.minus(c).minus(HALF.times(d).times(quantity));
  sheet
    .step(text.wholeTriangle)
    .derive(symbols.producerSurplus, (lastCost ? whole : HALF.times(firstGain)).times(quantity));
  return surplus;
}

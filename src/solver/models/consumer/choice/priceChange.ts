import {
  consumerLabels as labels,
  consumerSymbols as symbols,
  consumerText as text,
} from '../../../../text/strings/consumer';
import type { Term } from '../../../working/term';
import type { Worksheet } from '../../../working/worksheet';
import { type Budget, type Bundle, type Choice, deriveBundle, type Family } from './family';

export interface PriceChange {
  good: 'x' | 'y';
  after: Choice;
  /** The Hicks compensation. */
  compensated: Bundle & { budget: Budget };
}

export function workPriceChange(sheet: Worksheet, family: Family, before: Choice, budget: Budget): PriceChange {
  const good = sheet.options.priceChange === 'px' ? 'x' : 'y';
  const bundle = deriveBundle(sheet.step(text.chooseAgain), family, budget, '′');
  const after = { ...bundle, budget, utility: sheet.derive('U′', family.utility(bundle)) };
  const splitChange = (middle: Bundle): Term[] => [
    sheet.step(text.effects).derive(symbols.substitutionEffect, middle[good].minus(before[good])),
    sheet.derive(symbols.incomeEffect, after[good].minus(middle[good])),
  ];

  const hicksIncome = sheet.step(text.hicks).derive('Mh', family.expenditure(before, budget));
  const hicksBudget = { ...budget, income: hicksIncome };
  const compensated = { ...deriveBundle(sheet, family, hicksBudget, 'h'), budget: hicksBudget };
  const [substitutionEffect, incomeEffect] = splitChange(compensated);

  const slutskyIncome = sheet
    .step(text.slutsky)
    .derive('Ms', budget.px.times(before.x).plus(budget.py.times(before.y)));
  const [slutskySubstitutionEffect, slutskyIncomeEffect] = splitChange(
    deriveBundle(sheet, family, { ...budget, income: slutskyIncome }, 's'),
  );

  const compensatingVariation = sheet
    .step(text.variations)
    .derive(symbols.compensatingVariation, hicksIncome.minus(budget.income));
  const equivalentIncome = sheet.derive('Me', family.expenditure(after, before.budget));
  sheet.reportAll(labels, {
    newX: after.x,
    newY: after.y,
    newUtility: after.utility,
    substitutionEffect,
    incomeEffect,
    hicksIncome,
    slutskySubstitutionEffect,
    slutskyIncomeEffect,
    slutskyIncome,
    compensatingVariation,
    equivalentVariation: sheet.derive(symbols.equivalentVariation, budget.income.minus(equivalentIncome)),
  });
  return { good, after, compensated };
}

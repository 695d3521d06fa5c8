import {
  defaultStrategyName,
  type Example,
  type ModelDef,
  type Options,
  paramsOf,
  type Problem,
  restOfSum,
  withDefaults,
  write,
} from '../solver';
import { carryOver, fieldText } from '../text/fieldText';
import type { Locale } from '../text/locale';
import type { NumberKind } from '../text/readNumber';

/** A form as the student left it. */
export interface Draft {
  /** The language that the texts are written in, since "1.000" means different things. */
  locale: Locale;
  /** By field key. Texts of fields that are not shown stay, so that changing an option or resizing loses nothing. */
  texts: Record<string, string>;
  /** Fields that have had the focus and lost it. */
  left: Record<string, boolean>;
  options: Options;
  rows: number;
  columns: number;
  isConstantSum: boolean;
}

export const SUM_KEY = 'sum';

export function payoffKey(row: number, column: number, player: number): string {
  return `payoff-${row}-${column}-${player}`;
}

export function nameKey(player: number, strategy: number): string {
  return `strategy-${player}-${strategy}`;
}

export function indices(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

export function blankDraft(model: ModelDef, locale: Locale): Draft {
  return {
    locale,
    texts: {},
    left: {},
    options: withDefaults(model.options),
    rows: 2,
    columns: 2,
    isConstantSum: false,
  };
}

export function defaultName({ rows, columns, locale }: Draft, player: number, strategy: number): string {
  return write(defaultStrategyName(player, strategy, rows, columns), { locale, decimals: 0 });
}

function gridFrom(payoffs: number[][][], names: string[][], locale: Locale): Partial<Draft> {
  const sum = restOfSum(payoffs[0][0][0], -payoffs[0][0][1]);
  const isConstantSum = payoffs.flat().every(([first, second]) => restOfSum(sum, first) === second);
  const texts: Draft['texts'] = isConstantSum ? { [SUM_KEY]: fieldText(sum, 'number', locale) } : {};
  payoffs.forEach((cells, row) =>
    cells.forEach((cell, column) =>
      cell.forEach((payoff, player) => (texts[payoffKey(row, column, player)] = fieldText(payoff, 'number', locale))),
    ),
  );
  names.forEach((own, player) => own.forEach((name, strategy) => (texts[nameKey(player, strategy)] = name)));
  return { texts, rows: payoffs.length, columns: payoffs[0].length, isConstantSum };
}

export function draftFromProblem(model: ModelDef, problem: Omit<Problem, 'modelId'>, locale: Locale): Draft {
  const options = withDefaults(model.options, problem.options);
  const given = paramsOf(model, options).filter(({ key }) => problem.inputs[key] !== undefined);
  return {
    ...blankDraft(model, locale),
    options,
    texts: Object.fromEntries(given.map(({ key, kind }) => [key, fieldText(problem.inputs[key], kind, locale)])),
    ...(problem.payoffs && gridFrom(problem.payoffs, problem.strategyNames ?? [], locale)),
  };
}

export function draftFromExample(model: ModelDef, example: Example, locale: Locale): Draft {
  const [rows, columns] = example.strategies?.map((names) => names.map((name) => name[locale])) ?? [];
  return draftFromProblem(model, { ...example, strategyNames: rows && [rows, columns] }, locale);
}

/** The same draft in another language, with every value unchanged. */
export function draftIn(draft: Draft, model: ModelDef, locale: Locale): Draft {
  if (draft.locale === locale) return draft;
  const kindOf = (key: string): NumberKind => model.params.find((param) => param.key === key)?.kind ?? 'number';
  const texts = Object.entries(draft.texts).map(([key, text]) => [
    key,
    key.startsWith('strategy-') ? text : carryOver(text, kindOf(key), draft.locale, locale),
  ]);
  return { ...draft, locale, texts: Object.fromEntries(texts) };
}

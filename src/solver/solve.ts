import {
  closestLocale,
  DEFAULT_DECIMALS,
  type Display,
  isDecimalsSetting,
  knownMark,
  LANGUAGE_MARKS,
} from '../text/locale';
import { validationText } from '../text/strings/validation';
import { findModel } from './catalogue';
import { Figure } from './figure/figure';
import { paramsOf, withDefaults } from './model';
import type { Problem, Result } from './types';
import { problemFault } from './validate';
import { joined, type Wording, write } from './working/wording';
import { OutOfRange, Worksheet } from './working/worksheet';

function once<Value>(compute: () => Value): () => Value {
  let cache: { value: Value } | undefined;
  return () => (cache ??= { value: compute() }).value;
}

function present(sheet: Worksheet, headlineKeys: string[], display: Display): Result {
  const words = (wording: Wording): string => write(wording, { ...display });
  const values = sheet.entries.map(({ label, value, ...entry }) => ({
    ...entry,
    label: words(label),
    value: typeof value === 'number' ? value : words(value),
  }));
  const working = once(() =>
    sheet.steps.map(({ reason, lines }) => ({ reason: words(reason), lines: lines.map(words) })),
  );
  const chart = once(() => {
    if (!sheet.drawing) return undefined;
    const figure = new Figure(display);
    sheet.drawing(figure);
    return figure.spec;
  });
  return {
    status: sheet.status,
    message: sheet.notes.length > 0 ? words(joined(sheet.notes)) : undefined,
    values,
    headline: headlineKeys.flatMap((key) => values.filter((value) => value.key === key)).slice(0, 2),
    game: sheet.game && { ...sheet.game, names: sheet.game.names.map((names) => names.map(words)) },
    get working() {
      return working();
    },
    get steps() {
      return working().map(({ reason, lines }) => [reason, ...lines].join('\n'));
    },
    get chart() {
      return chart();
    },
  };
}

function refusal(cause: Wording, display: Display): Result {
  return { status: 'invalid', message: write(cause, { ...display }), values: [], headline: [], working: [], steps: [] };
}

/** Whether a problem names a model and passes its validation, without solving it. */
export function isSolvable(problem: Problem): boolean {
  const model = findModel(problem.modelId);
  return model !== undefined && problemFault(model, problem) === undefined;
}

export function solve(problem: Problem, shown?: { locale: string; decimals: number; mark?: string }): Result {
  const locale = closestLocale(String(shown?.locale));
  const display: Display = {
    locale,
    mark: knownMark(shown?.mark) ?? LANGUAGE_MARKS[locale],
    decimals: isDecimalsSetting(shown?.decimals) ? shown.decimals : DEFAULT_DECIMALS,
  };
  const model = findModel(problem?.modelId);
  if (!model) return refusal(validationText.unknownModel, display);
  const fault = problemFault(model, problem);
  if (fault) return refusal(fault, display);

  const options = withDefaults(model.options, problem.options);
  const sheet = new Worksheet(problem, options, paramsOf(model, options));
  try {
    model.work(sheet);
  } catch (error) {
    if (error instanceof OutOfRange) return refusal(validationText.outOfRange, display);
    throw error;
  }
  return present(sheet, model.headline, display);
}

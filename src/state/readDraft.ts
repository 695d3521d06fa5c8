import {
  inputFaults,
  type Inputs,
  type ModelDef,
  type ParamDef,
  paramsOf,
  type Problem,
  restOfSum,
  write,
} from '../solver';
import { isLongerThan } from '../storage/savedRecords';
import { echoReading, fieldText } from '../text/fieldText';
import { translate } from '../text/phrase';
import { LARGEST_INPUT, type NumberKind, readNumber } from '../text/readNumber';
import { numberText } from '../text/strings/numbers';
import { formText } from '../text/strings/screens';
import { validationText } from '../text/strings/validation';
import { defaultName, type Draft, indices, nameKey, payoffKey, SUM_KEY } from './draft';

const MAX_NAME_LENGTH = 24;

/** What a draft says. The maps are by field key. */
export interface DraftReading {
  /** Present once every field is valid. */
  problem?: Problem;
  /** The inputs that could be read, valid or not. */
  inputs: Inputs;
  errors: Record<string, string>;
  echoes: Record<string, string | undefined>;
  /** Texts that the form fills in itself. */
  derived: Record<string, string>;
  /** The number fields that take typing, in the order that Next visits them. */
  order: string[];
}

class Reader {
  readonly reading: DraftReading = { inputs: {}, errors: {}, echoes: {}, derived: {}, order: [] };
  isValid = true;

  constructor(readonly draft: Draft) {}

  isEmpty(key: string): boolean {
    return !this.draft.texts[key]?.trim();
  }

  /** Marks the draft invalid. A field is not blamed for being empty until it has been left. */
  fail(key: string, message: string, isShown = !this.isEmpty(key) || this.draft.left[key]): void {
    this.isValid = false;
    if (isShown) this.reading.errors[key] ??= message;
  }

  number(key: string, kind: NumberKind): number | undefined {
    const { locale, texts } = this.draft;
    const { value, fault } = readNumber(texts[key] ?? '', kind, locale);
    this.reading.order.push(key);
    if (fault) this.fail(key, fault);
    if (value !== undefined) this.reading.echoes[key] = echoReading(texts[key], value, kind, locale);
    return value;
  }
}

export function isRevealed({ revealedBy }: ParamDef, { texts }: Draft): boolean {
  return !revealedBy || revealedBy.some((key) => texts[key]?.trim());
}

function readInputs(reader: Reader, model: ModelDef): Omit<Problem, 'modelId'> {
  const { draft, reading } = reader;
  const params = paramsOf(model, draft.options).filter((param) => isRevealed(param, draft));
  for (const { key, kind } of params) {
    const value = reader.number(key, kind);
    if (value !== undefined) reading.inputs[key] = value;
  }
  const areAllReadable = reader.isValid;
  for (const { key, message, isBetweenInputs } of inputFaults(model, reading.inputs, draft.options)) {
    if (isBetweenInputs && !areAllReadable) continue;
    reader.fail(key, write(message, { locale: draft.locale, decimals: 6 }), isBetweenInputs || undefined);
  }
  return { inputs: reading.inputs, options: draft.options };
}

function readGrid(reader: Reader): Omit<Problem, 'modelId'> {
  const { draft, reading } = reader;
  const { locale } = draft;
  const sum = draft.isConstantSum ? (reader.number(SUM_KEY, 'number') ?? 0) : undefined;
  const typedPayoff = (key: string): number | undefined => {
    const payoff = reader.number(key, 'number');
    if (payoff === undefined) reader.fail(key, validationText.required[locale]);
    return payoff;
  };
  const readCell = (row: number, column: number): number[] => {
    const [firstKey, secondKey] = [payoffKey(row, column, 0), payoffKey(row, column, 1)];
    const first = typedPayoff(firstKey);
    if (sum === undefined) return [first ?? 0, typedPayoff(secondKey) ?? 0];
    const second = restOfSum(sum, first ?? 0);
    reading.derived[secondKey] = first === undefined ? '' : fieldText(second, 'number', locale);
    if (Math.abs(second) > LARGEST_INPUT) reader.fail(secondKey, numberText.tooLarge[locale], true);
    return [first ?? 0, second];
  };
  const payoffs = indices(draft.rows).map((row) => indices(draft.columns).map((column) => readCell(row, column)));

  const [rowNames, columnNames] = [draft.rows, draft.columns].map((count, player) =>
    indices(count).map((strategy) => {
      const key = nameKey(player, strategy);
      const name = draft.texts[key]?.trim() || defaultName(draft, player, strategy);
      if (isLongerThan(name, MAX_NAME_LENGTH)) {
        reader.fail(key, translate(formText.nameTooLong, locale, { limit: MAX_NAME_LENGTH }));
      }
      return name;
    }),
  );
  return { inputs: {}, payoffs, strategyNames: [rowNames, columnNames] };
}

export function readDraft(model: ModelDef, draft: Draft): DraftReading {
  const reader = new Reader(draft);
  const fields = model.hasPayoffs ? readGrid(reader) : readInputs(reader, model);
  return { ...reader.reading, problem: reader.isValid ? { modelId: model.id, ...fields } : undefined };
}

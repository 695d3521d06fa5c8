import { type ModelDef, type ParamDef, paramsOf, type Problem, withDefaults } from '../../solver';
import { fieldText } from '../../text/fieldText';
import type { DecimalMark } from '../../text/locale';

/** The inputs of a problem that What if can move. */
export function movableInputs(model: ModelDef, { inputs, options }: Problem): ParamDef[] {
  return paramsOf(model, withDefaults(model.options, options)).filter(
    ({ key, fixed }) => !fixed && inputs[key] !== undefined,
  );
}

export function printInput({ kind }: ParamDef, value: number, mark: DecimalMark): string {
  return fieldText(value, kind, mark).replace('-', '−');
}

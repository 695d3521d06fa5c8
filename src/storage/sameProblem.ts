import { findModel, paramsOf, type Problem, withDefaults } from '../solver';

function essence({ modelId, inputs, options, payoffs, strategyNames = [[], []] }: Problem): string {
  const model = findModel(modelId)!;
  const chosen = withDefaults(model.options, options);
  const names = payoffs && strategyNames.map((own) => own.map((name) => name.trim()));
  const values = paramsOf(model, chosen).map(({ key }) => inputs[key]);
  return JSON.stringify([modelId, chosen, values, payoffs, names?.flat().some(Boolean) ? names : undefined]);
}

/** Whether two valid problems ask the same, whatever the order of their keys and the defaults that they spell out. */
export function isSameProblem(one: Problem, other: Problem): boolean {
  return one === other || essence(one) === essence(other);
}

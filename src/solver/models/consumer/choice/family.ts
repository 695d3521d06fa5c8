import type { Shape } from '../../../figure/chartSpec';
import type { Term } from '../../../working/term';
import type { Worksheet } from '../../../working/worksheet';

export interface Prices {
  px: Term;
  py: Term;
}

export interface Budget extends Prices {
  income: Term;
}

export interface Bundle {
  x: Term;
  y: Term;
}

/** The best bundle for a budget. */
export interface Choice extends Bundle {
  budget: Budget;
  utility: Term;
}

/** What sets one kind of preferences apart. The budget, the price change and the chart are shared. */
export interface Family {
  /** Opens the step that finds the first bundle, and notes any corner or tie. */
  explain: (sheet: Worksheet, budget: Budget, changed?: Prices) => void;
  demand: (budget: Budget) => Bundle;
  utility: (bundle: Bundle) => Term;
  /** The least income that reaches a choice's utility at other prices. */
  expenditure: (choice: Choice, prices: Prices) => Term;
  curve: (bundle: Bundle) => Shape;
}

/** Works out the best bundle, marking its symbols with `mark`. */
export function deriveBundle(sheet: Worksheet, family: Family, budget: Budget, mark: string): Bundle {
  const { x, y } = family.demand(budget);
  return { x: sheet.derive(`x${mark}`, x), y: sheet.derive(`y${mark}`, y) };
}

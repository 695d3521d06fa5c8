import type { Phrase } from '../../../text/phrase';
import { elasticityText as text } from '../../../text/strings/elasticity';
import { compare, isTie } from '../../compare';
import type { ModelSource, ParamDef } from '../../model';
import { param, UNITS, ZERO_OR_MORE } from '../../params';
import type { Term } from '../../working/term';
import { say } from '../../working/wording';
import type { Worksheet } from '../../working/worksheet';

export function reportElasticity(sheet: Worksheet, elasticity: Term): void {
  const order = compare(Math.abs(elasticity.value), 1) + 1;
  const classification = [text.inelastic, text.unitElastic, text.elastic][order];
  sheet.step(say(text.bySize, { classification }), ['|ε| < 1', '|ε| = 1', '|ε| > 1'][order]);
  sheet.reportAll(text, { elasticity, classification });
}

interface Cause {
  letter: string;
  before: ParamDef;
  after: ParamDef;
  /** What a negative, zero and positive elasticity mean, if the sign matters. */
  sign?: { key: string; label: Phrase; meanings: [Phrase, Phrase, Phrase] };
}

function relativeChange(before: Term, after: Term): Term {
  return after.minus(before).over(before.plus(after).over(2));
}

/** All but the id and example of a model that measures how quantity responds to a cause, by the midpoint method. */
export function midpointModel({ letter, before, after, sign }: Cause): Omit<ModelSource, 'id' | 'examples'> {
  return {
    form: () => [
      before,
      param('q1', 'Q₁', text.firstQuantity, ZERO_OR_MORE, UNITS),
      after,
      param('q2', 'Q₂', text.secondQuantity, ZERO_OR_MORE, UNITS),
    ],
    equations: () => [`ε = (ΔQ/Q) / (Δ${letter}/${letter})`],
    check(inputs) {
      if (isTie(inputs[before.key], inputs[after.key])) return { key: after.key, message: text.noChange };
      return inputs.q1 + inputs.q2 === 0 ? { key: 'q2', message: text.noQuantities } : undefined;
    },
    work(sheet) {
      const effect = sheet.step(text.midpoints).derive('ΔQ/Q', relativeChange(sheet.input('q1'), sheet.input('q2')));
      const cause = sheet.derive(
        `Δ${letter}/${letter}`,
        relativeChange(sheet.input(before.key), sheet.input(after.key)),
      );
      const elasticity = sheet.step(text.ratio).derive('ε', effect.over(cause));
      reportElasticity(sheet, elasticity);
      if (!sign) return;
      const order = Math.sign(elasticity.value) + 1;
      sheet.step(say(text.bySign, { meaning: sign.meanings[order] }), ['ε < 0', 'ε = 0', 'ε > 0'][order]);
      sheet.report(sign.key, sign.label, sign.meanings[order]);
    },
    headline: ['elasticity', sign?.key ?? 'classification'],
    hasChart: false,
  };
}

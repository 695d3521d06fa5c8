import * as fc from 'fast-check';

import { catalogue, isSolvable, paramsOf } from '../../solver';
import { extremeNumber, problemsOf } from '../../testing/problems';
import { sliderStops } from './sliderStops';

test.each(catalogue.filter(({ hasWhatIf }) => hasWhatIf))(
  'a slider of $id stops on its input and on round, valid values',
  (model) => {
    fc.assert(
      fc.property(problemsOf(model.id, extremeNumber).filter(isSolvable), fc.nat(), (problem, pick) => {
        const params = paramsOf(model, problem.options!).filter(({ key, fixed }) => !fixed && key in problem.inputs);
        const param = params[pick % params.length];
        const value = problem.inputs[param.key];
        const stops = sliderStops(model, problem, param, value);
        const isSound = (stop) =>
          Number(stop.toPrecision(3)) === stop &&
          isSolvable({ ...problem, inputs: { ...problem.inputs, [param.key]: stop } });
        expect(stops.filter((stop) => stop === value || !isSound(stop))).toEqual([value]);
      }),
      { numRuns: 50 },
    );
  },
);

import { useEffect } from 'react';

import { layoutChart } from '../../chart/layoutChart';
import { type ModelDef, solve } from '../../solver';
import { displayOf } from '../../state/createSettingsStore';
import { useSettings } from '../../state/settings';

const DELAY_MS = 400;
const ANY_WIDTH = 340;

/** Solves and lays out an example while the student reads the form, so that their own Solve meets no cold code. */
export function useRehearsal(model: ModelDef): void {
  useEffect(() => {
    const timer = setTimeout(() => {
      const display = displayOf(useSettings.getState());
      const { chart } = solve({ ...model.examples[0], modelId: model.id }, display);
      if (chart) layoutChart(chart, ANY_WIDTH, display);
    }, DELAY_MS);
    return () => clearTimeout(timer);
  }, [model]);
}

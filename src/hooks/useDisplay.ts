import { useShallow } from 'zustand/react/shallow';

import { useSettings } from '../state/settings';
import type { Display } from '../text/locale';

export function useDisplay(): Display {
  return useSettings(useShallow(({ locale, decimals, markInUse }) => ({ locale, decimals, mark: markInUse() })));
}

import { useShallow } from 'zustand/react/shallow';

import { displayOf } from '../state/createSettingsStore';
import { useSettings } from '../state/settings';
import type { Display } from '../text/locale';

export function useDisplay(): Display {
  return useSettings(useShallow(displayOf));
}

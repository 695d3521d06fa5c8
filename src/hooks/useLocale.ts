import { useSettings } from '../state/settings';
import type { Locale } from '../text/locale';

export function useLocale(): Locale {
  return useSettings((settings) => settings.locale);
}

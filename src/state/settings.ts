import { deviceStore } from '../storage/deviceStore';
import { closestLocale } from '../text/locale';
import { createSettingsStore } from './createSettingsStore';
import { deviceLanguage } from './deviceLanguage';

export const useSettings = createSettingsStore(deviceStore, closestLocale(deviceLanguage()));

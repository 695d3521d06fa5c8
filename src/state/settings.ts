import { deviceStore } from '../storage/deviceStore';
import { SETTINGS_KEY } from '../storage/settingsFile';
import { storageHost } from '../storage/storageHost';
import { createSettingsStore } from './createSettingsStore';
import { deviceLanguage } from './deviceLanguage';

export const useSettings = createSettingsStore(deviceStore, deviceLanguage());

storageHost.onChangeElsewhere(SETTINGS_KEY, useSettings.getState().load);

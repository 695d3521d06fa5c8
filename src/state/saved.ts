import { deviceStore } from '../storage/deviceStore';
import { newId } from '../storage/newId';
import { SAVED_KEY } from '../storage/savedFile';
import { storageHost } from '../storage/storageHost';
import { createSavedStore } from './createSavedStore';
import { useSettings } from './settings';

export const useSaved = createSavedStore({
  store: deviceStore,
  host: storageHost,
  newId,
  locale: () => useSettings.getState().locale,
});

storageHost.onChangeElsewhere(SAVED_KEY, useSaved.getState().load);

import { deviceStore } from '../storage/deviceStore';
import { createSavedStore } from './createSavedStore';

export const useSaved = createSavedStore(deviceStore);

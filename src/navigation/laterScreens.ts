// All that the first screen does not need, as one chunk: the bundler puts whatever two chunks share on the start path.
import { useSaved } from '../state/saved';

export { FormScreen } from '../screens/form/FormScreen';
export { ResultScreen } from '../screens/result/ResultScreen';
export { preloadGestures, SavedScreen } from '../screens/saved/SavedScreen';
export { SettingsScreen } from '../screens/settings/SettingsScreen';

void useSaved.getState().load();

import { createDesk } from './createDesk';
import { useSaved } from './saved';
import { useSettings } from './settings';

export const desk = createDesk(useSaved, useSettings);

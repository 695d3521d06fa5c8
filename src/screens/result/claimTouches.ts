import type { View } from 'react-native';

import type { SliderTouch } from './sliderTouch';

/** The responder system is enough on a phone. The web twin has more to do. */
export function claimTouches(_view: View | null, _touch: SliderTouch): void {}

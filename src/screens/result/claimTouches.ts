import type { View } from 'react-native';

/** The responder system is enough on a phone. The web twin has more to do. */
export function claimTouches(_view: View | null): void {}

import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space } from '../theme/tokens';

/** The width between the page's margins, known before layout, so that a chart paints in the first frame. */
export function useContentWidth(): number {
  const { left, right } = useSafeAreaInsets();
  return Math.min(useWindowDimensions().width - left - right, size.content) - 2 * space.md;
}

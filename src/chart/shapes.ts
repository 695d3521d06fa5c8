import { memo } from 'react';
import { Circle as SvgCircle, Path as SvgPath, Text as SvgText } from 'react-native-svg';

export { Svg } from 'react-native-svg';

// Their props are all plain values, so a slider redraws only what moved.
export const Circle = memo(SvgCircle);
export const Path = memo(SvgPath);
export const Text = memo(SvgText);

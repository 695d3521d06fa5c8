// In a browser, react-native-svg only wraps these elements, at a cost that a slider's frame cannot spare.
export const Svg = 'svg';
export const Circle = 'circle';
export const Path = 'path';
export const Text = 'text';

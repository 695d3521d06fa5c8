import type { ReactElement } from 'react';

import type { WashProps } from './Wash';

/** CSS draws this at once, where the library first measures the view and renders it again. */
export function Wash({ colours, towards, radius }: WashProps): ReactElement {
  const background = `linear-gradient(to ${towards}, ${colours.join()})`;
  return <div style={{ position: 'absolute', inset: 0, zIndex: -1, borderRadius: radius, background }} />;
}

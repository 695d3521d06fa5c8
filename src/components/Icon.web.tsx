import type { ReactElement } from 'react';

import glyphs from '../theme/iconGlyphs.json';
import { face, ink } from '../theme/tokens';
import type { IconProps } from './Icon';

/** The library's component searches the page's font rules each time it mounts, so the web draws the glyph itself. */
export function Icon({ meaning, size = 22, colour = ink.supporting }: IconProps): ReactElement {
  const style = { font: `${size}px/1 ${face.icons}`, color: colour, width: '1em', flexShrink: 0 };
  return <span aria-hidden className="icon" data-glyph={String.fromCodePoint(glyphs[meaning])} style={style} />;
}

/** Draws the app's mark, demand and supply crossing at the green solution, in every size that a platform wants. */
import sharp from 'sharp';

import { ink, surface, tints } from '../src/theme/tokens';

interface Variant {
  path: string;
  pixels: number;
  /** The share of the square that the mark fills. Android and maskable icons crop to a circle. */
  scale: number;
  isOpaque?: boolean;
  colour?: string;
}

const VARIANTS: Variant[] = [
  { path: 'assets/icon.png', pixels: 1024, scale: 0.8, isOpaque: true },
  { path: 'assets/glyph.png', pixels: 1024, scale: 0.52 },
  { path: 'assets/glyph-monochrome.png', pixels: 1024, scale: 0.52, colour: '#FFFFFF' },
  { path: 'public/icon-192.png', pixels: 192, scale: 0.8, isOpaque: true },
  { path: 'public/icon-512.png', pixels: 512, scale: 0.68, isOpaque: true },
];

function drawMark({ pixels, scale, colour }: Variant): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="-50 -50 100 100">
    <g transform="scale(${scale})" fill="none" stroke-width="7" stroke-linecap="round" stroke-linejoin="round">
      <path d="M-38 -38V38H38" stroke="${colour ?? ink.supporting}" stroke-width="5"/>
      <path d="M-22 -32L32 22" stroke="${colour ?? tints.info.text}"/>
      <path d="M-22 22L32 -32" stroke="${colour ?? tints.caution.text}"/>
      <circle cx="5" cy="-5" r="11" fill="${colour ?? tints.action.text}"/>
    </g>
  </svg>`;
}

for (const variant of VARIANTS) {
  const image = sharp(Buffer.from(drawMark(variant)));
  void (variant.isOpaque ? image.flatten({ background: surface.page }) : image)
    .png({ palette: true })
    .toFile(variant.path);
}

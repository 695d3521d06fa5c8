import glyphWidths from './glyphWidths.json';

export const LABEL_SIZE = 12;
export const LABEL_HEIGHT = 14;

// In hundredths of the font size. A character from outside our font may be as wide as an emoji.
const WIDTHS: Record<string, number> = glyphWidths;
const FOREIGN_WIDTH = 130;

/** The width of a label in the bold face, which the regular one never exceeds. */
export function textWidth(text: string): number {
  let width = 0;
  for (const character of text) width += WIDTHS[character] ?? FOREIGN_WIDTH;
  return (width * LABEL_SIZE) / 100;
}

export function shortenedTo(text: string, width: number): string {
  if (textWidth(text) <= width) return text;
  const characters = [...text].slice(0, width);
  while (characters.length > 0 && textWidth(`${characters.join('')}…`) > width) characters.pop();
  return `${characters.join('')}…`;
}

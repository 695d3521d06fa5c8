const CHARACTER =
  /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:[\u0300-\u036f\ufe0f\u20e3\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]|\u200d[^]){0,16}/gu;

/** Counts a letter with its accents, or an emoji with its parts, as one character. */
export function charactersOf(text: string): string[] {
  return text.match(CHARACTER) ?? [];
}

export function isLongerThan(text: string, limit: number): boolean {
  return text.length > limit && charactersOf(text).length > limit;
}

/** Drops case, accents and punctuation, so that "Zoll", "elasticidad" and "cobb douglas" match however typed. */
function fold(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .replace(/ß/g, 'ss')
    .replace(/([aou])e/g, '$1')
    .replace(/[-–,.;:()]/g, ' ');
}

/** A test of whether a text holds every word of the query. */
export function matcherFor(query: string): (text: string) => boolean {
  const words = fold(query).split(/\s+/);
  return (text) => {
    const folded = fold(text);
    return words.every((word) => folded.includes(word));
  };
}

// Of English, Spanish and German, as `fold` leaves them.
const FILLERS = new Set(
  (
    'a an and the of in on for to with by is what how find vs ' +
    'de del el la los las y en con por para un una ' +
    'der die das des den und von mit im bei fur ein eine'
  ).split(' '),
);
const ENDING = /(?:ies|ing|es|en|[sney])$/;
const SHORTEST_STEM = 3;

/** Drops case, accents and punctuation, so that "Zoll", "elasticidad" and "cobb douglas" match however typed. */
function fold(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .replace(/ß/g, 'ss')
    .replace(/([aou])e/g, '$1')
    .replace(/imis/g, 'imiz')
    .replace(/[-–,.;:()&/+?!¿"“”„«»]/g, ' ');
}

export function wordsOf(text: string): string[] {
  return fold(text).split(/\s+/).filter(Boolean);
}

/** The word without the ending of a plural, so that "subsidies" meets "subsidy", and "Steuern" "Steuer". */
export function stemOf(word: string): string {
  const stem = word.replace(ENDING, '');
  return stem.length >= SHORTEST_STEM ? stem : word;
}

/** The words of a query that say something, or all of them if none does. */
export function keywordsOf(query: string): string[] {
  const words = [...new Set(wordsOf(query))];
  const telling = words.filter((word) => !FILLERS.has(word));
  return telling.length > 0 ? telling : words;
}

/** A test of whether a text holds every word of the query, in any of its forms. */
export function matcherFor(query: string): (text: string) => boolean {
  const stems = wordsOf(query).map(stemOf);
  return (text) => {
    const folded = fold(text);
    return stems.every((stem) => folded.includes(stem));
  };
}

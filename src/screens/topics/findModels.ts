import { type Locale, LOCALES } from '../../text/locale';
import type { Phrase } from '../../text/phrase';
import { keywordsOf, stemOf, wordsOf } from '../../text/search';
import { MODEL_IDS, type ModelId, modelIndex, topicNames } from '../../text/strings/modelIndex';

const MAX_KEYWORDS = 24;
// A shorter piece turns up inside other words by chance.
const SHORTEST_PART = 4;

/** A word that leads to a model, and how strongly. */
interface Clue {
  word: string;
  stem: string;
  weight: number;
}

const cluesByLocale: Partial<Record<Locale, Clue[][]>> = {};

/** Every language counts, since a course is often taught in another than the phone's. The app's own counts most. */
function cluesOf(id: ModelId, own: Locale): Clue[] {
  const { name, words, topic } = modelIndex[id];
  const sources: [Phrase, number][] = [
    [name, 3],
    [words, 2],
    [topicNames[topic], 1.5],
  ];
  return sources.flatMap(([source, weight]) =>
    LOCALES.flatMap((locale) =>
      wordsOf(source[locale]).map((word) => ({
        word,
        stem: stemOf(word),
        weight: weight * (locale === own ? 1 : 0.9),
      })),
    ),
  );
}

/** 1 for the same word, less for its beginning or for a part of a compound, and 0 for no match. */
function likeness(keyword: string, stem: string, clue: Clue): number {
  if (clue.stem === stem || clue.word === stem || clue.stem === keyword) return 1;
  if (clue.word.startsWith(stem.length >= SHORTEST_PART ? stem : keyword)) return 0.6;
  const isPart = stem.length >= SHORTEST_PART && clue.word.includes(stem);
  const holdsClue = clue.word.length >= SHORTEST_PART && (stem.endsWith(clue.stem) || keyword.startsWith(clue.word));
  return isPart || holdsClue ? 0.5 : 0;
}

/** The models that match any word of the query: those that match the most words first, and then the closest. */
export function findModels(query: string, locale: Locale): ModelId[] {
  const clues = (cluesByLocale[locale] ??= MODEL_IDS.map((id) => cluesOf(id, locale)));
  const found = MODEL_IDS.map((id) => ({ id, matched: 0, score: 0 }));
  for (const keyword of keywordsOf(query).slice(0, MAX_KEYWORDS)) {
    const stem = stemOf(keyword);
    const strengths = clues.map((own) => Math.max(...own.map((clue) => clue.weight * likeness(keyword, stem, clue))));
    // A word that few models have says more than one that many share.
    const rarity = 1 / Math.sqrt(strengths.filter(Boolean).length);
    strengths.forEach((strength, index) => {
      if (strength === 0) return;
      found[index].matched++;
      found[index].score += strength * rarity;
    });
  }
  return found
    .filter(({ matched }) => matched > 0)
    .sort((one, other) => other.matched - one.matched || other.score - one.score)
    .map(({ id }) => id);
}

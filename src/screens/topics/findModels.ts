import type { Locale } from '../../text/locale';
import { matcherFor } from '../../text/search';
import { MODEL_IDS, type ModelId, modelIndex, topicNames } from '../../text/strings/modelIndex';

/** Models whose name matches come first. English always counts, since many courses are taught in it. */
export function findModels(query: string, locale: Locale): ModelId[] {
  const matches = matcherFor(query);
  const byName = MODEL_IDS.filter((id) => matches(modelIndex[id].name[locale]));
  const byWords = MODEL_IDS.filter((id) => {
    const { name, words, topic } = modelIndex[id];
    return (
      !byName.includes(id) &&
      matches([name, words, topicNames[topic]].map((entry) => `${entry[locale]} ${entry.en}`).join(' '))
    );
  });
  return [...byName, ...byWords];
}

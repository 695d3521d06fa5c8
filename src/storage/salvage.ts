import { isRecord } from '../solver';
import { parseJson } from './keyValueStore';

// Far deeper than any record. It keeps a text of nothing but opening braces from being scanned over and over.
const MAX_DEPTH = 12;

/** Where the object that opens at `start` ends, if it does. */
function endOfObject(text: string, start: number): number | undefined {
  let depth = 0;
  let isInString = false;
  for (let index = start; index < text.length && depth <= MAX_DEPTH; index++) {
    const character = text[index];
    if (character === '"') isInString = !isInString;
    else if (isInString) index += character === '\\' ? 1 : 0;
    else if (character === '{') depth++;
    else if (character === '}' && --depth === 0) return index + 1;
  }
  return undefined;
}

/** Every whole record in a text, whatever stands between them. Each is tried alone, so damage costs only what it hit. */
export function wholeRecordsIn(text: string): unknown[] {
  const quotedAgain = parseJson(text);
  if (typeof quotedAgain === 'string') return wholeRecordsIn(quotedAgain);
  const records: unknown[] = [];
  const opening = /\{\s*"\w+"\s*:/g;
  for (let found = opening.exec(text); found; found = opening.exec(text)) {
    const end = endOfObject(text, found.index);
    if (end === undefined) continue;
    const item = parseJson(text.slice(found.index, end));
    if (!isRecord(item) || typeof item.id !== 'string' || typeof item.modelId !== 'string') continue;
    records.push(item);
    opening.lastIndex = end;
  }
  return records;
}

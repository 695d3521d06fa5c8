import { useStore } from 'zustand';

import type { Hand } from '../state/problemInHand';
import { useSaved } from '../state/saved';
import { findRecord } from '../storage/savedRecords';
import { topicNames } from '../text/strings/modelIndex';
import { useLocale } from './useLocale';

/** The title of the record that the problem is linked to, or else its topic. */
export function useHeaderContext(hand: Hand): string {
  const locale = useLocale();
  const key = useStore(hand, ({ link }) => link?.key);
  const title = useSaved(({ entries }) => findRecord(entries, key)?.title);
  return title ?? topicNames[hand.getState().model.topic][locale];
}

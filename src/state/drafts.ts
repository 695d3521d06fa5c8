import { createStore, type StoreApi } from 'zustand';

import type { ModelDef, Problem } from '../solver';
import { blankDraft, type Draft, draftFromProblem, draftIn } from './draft';
import { type DraftReading, readDraft } from './readDraft';
import { useSettings } from './settings';

export interface DraftState {
  model: ModelDef;
  draft: Draft;
  reading: DraftReading;
  /** The saved problem that an edit began with, as JSON. */
  startedFrom?: string;
  change: (fields: Partial<Draft>) => void;
  type: (key: string, text: string) => void;
  leave: (key: string) => void;
}

export type DraftStore = StoreApi<DraftState>;

// They outlive their screens, so a draft survives going back and switching tabs.
const stores = new Map<string, DraftStore>();

useSettings.subscribe(({ locale }) => {
  for (const store of stores.values()) {
    const { draft, model, change } = store.getState();
    if (draft.locale !== locale) change(draftIn(draft, model, locale));
  }
});

function createDraftStore(model: ModelDef, initial: Draft): DraftStore {
  return createStore<DraftState>((set, get) => ({
    model,
    draft: initial,
    reading: readDraft(model, initial),
    change(fields) {
      const draft = draftIn({ ...get().draft, ...fields }, model, useSettings.getState().locale);
      set({ draft, reading: readDraft(model, draft) });
    },
    type: (key, text) => get().change({ texts: { ...get().draft.texts, [key]: text } }),
    leave: (key) => get().change({ left: { ...get().draft.left, [key]: true } }),
  }));
}

/** The draft of a model's new problem, or of an edit to a saved one. */
export function draftStoreFor(model: ModelDef, savedKey?: string): DraftStore {
  const key = `${model.id} ${savedKey ?? ''}`;
  if (!stores.has(key)) stores.set(key, createDraftStore(model, blankDraft(model, useSettings.getState().locale)));
  return stores.get(key)!;
}

export function startEditing(model: ModelDef, savedKey: string | undefined, problem: Problem): void {
  const store = draftStoreFor(model, savedKey);
  store.setState({ startedFrom: JSON.stringify(problem) });
  store.getState().change(draftFromProblem(model, problem, useSettings.getState().locale));
}

/** Picks up an unfinished edit, unless the saved problem has changed since it began. */
export function resumeEditing(model: ModelDef, savedKey: string, problem: Problem): void {
  if (draftStoreFor(model, savedKey).getState().startedFrom !== JSON.stringify(problem))
    startEditing(model, savedKey, problem);
}

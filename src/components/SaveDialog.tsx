import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';

import { useLocale } from '../hooks/useLocale';
import type { ModelDef, Problem } from '../solver';
import { useSaved } from '../state/saved';
import { printDate } from '../text/printDate';
import { savingText as text } from '../text/strings/screens';
import { Dialog } from './Dialog';
import { TitleForm } from './TitleForm';

interface SaveDialogProps {
  model: ModelDef;
  problem: Problem;
  /** The saved problem that this one was opened from. */
  savedKey?: string;
  onClose: () => void;
}

export function SaveDialog({ model, problem, savedKey, onClose }: SaveDialogProps): ReactElement {
  const locale = useLocale();
  const { add, update, entries } = useSaved();
  const [id] = useState(randomUUID);
  const original = entries.find(({ key }) => key === savedKey);
  const saveNew = (title: string): void => {
    void add(id, title, problem);
    onClose();
  };
  const saveOver = (title: string): void => {
    void update(savedKey!, title, problem);
    onClose();
  };
  return (
    <Dialog title={text.saveProblem[locale]} explanation={original && text.updateOrCopy[locale]} onClose={onClose}>
      <TitleForm
        initial={original?.problem?.title ?? `${model.title[locale]} ${printDate(new Date(), locale)}`}
        confirm={original ? { label: text.update[locale], run: saveOver } : { label: text.save[locale], run: saveNew }}
        alternative={original && { label: text.saveCopy[locale], run: saveNew }}
      />
    </Dialog>
  );
}

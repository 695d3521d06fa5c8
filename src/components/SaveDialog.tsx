import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { useLocale } from '../hooks/useLocale';
import { type Hand, saveChoices } from '../state/problemInHand';
import { useSaved } from '../state/saved';
import { newId } from '../storage/newId';
import { titleBeside } from '../storage/savedRecords';
import { translate } from '../text/phrase';
import { printDate } from '../text/printDate';
import { savingText as text } from '../text/strings/saving';
import { Dialog } from './Dialog';
import { TitleForm } from './TitleForm';

interface SaveDialogProps {
  hand: Hand;
  onClose: () => void;
}

export function SaveDialog({ hand, onClose }: SaveDialogProps): ReactElement {
  const locale = useLocale();
  const { model, link, saveAsNew, update } = useStore(hand);
  const entries = useSaved((saved) => saved.entries);
  const [id] = useState(newId);
  const { original, canUpdate } = saveChoices(link, entries);
  const saveNew = {
    label: (original ? text.saveCopy : text.save)[locale],
    run(title: string): void {
      saveAsNew(id, original ? titleBeside(original, title, entries, locale) : title);
      onClose();
    },
  };
  const named = { title: original?.title ?? '' };
  const saveOver = {
    label: translate(text.update, locale, named),
    run(title: string): void {
      update(title);
      onClose();
    },
  };
  const explanation = canUpdate ? text.updateOrCopy[locale] : translate(text.changedElsewhere, locale, named);
  return (
    <Dialog title={text.saveProblem[locale]} explanation={original && explanation} onClose={onClose}>
      <TitleForm
        initial={original?.title ?? `${model.title[locale]} ${printDate(new Date(), locale)}`}
        confirm={canUpdate ? saveOver : saveNew}
        alternative={canUpdate ? saveNew : undefined}
      />
    </Dialog>
  );
}

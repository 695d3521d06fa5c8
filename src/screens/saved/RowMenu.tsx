import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { TitleForm } from '../../components/TitleForm';
import { useLocale } from '../../hooks/useLocale';
import { useSaved } from '../../state/saved';
import type { SavedEntry } from '../../storage/savedRecords';
import { resultText, savedText as text } from '../../text/strings/screens';
import { entryActions, moveActions } from './entryActions';
import { titleOf } from './SavedRow';

interface RowMenuProps {
  entry: SavedEntry;
  shown: SavedEntry[];
  onEdit: (entry: SavedEntry) => void;
  onClose: () => void;
}

/** Renaming stays inside this dialog, because iOS cannot present one modal while it dismisses another. */
export function RowMenu({ entry, shown, onEdit, onClose }: RowMenuProps): ReactElement {
  const locale = useLocale();
  const [isRenaming, setRenaming] = useState(false);
  const title = titleOf(entry, locale);
  const closing = (run: () => unknown): void => {
    onClose();
    run();
  };
  if (isRenaming) {
    const rename = (renamed: string): void => closing(() => useSaved.getState().rename(entry.key, renamed));
    return (
      <Dialog title={text.rename[locale]} onClose={onClose}>
        <TitleForm initial={title} confirm={{ label: text.rename[locale], run: rename }} />
      </Dialog>
    );
  }
  const moves = entry.problem
    ? moveActions(
        shown,
        shown.findIndex(({ key }) => key === entry.key),
      )
    : [];
  return (
    <Dialog title={title} explanation={entry.problem ? undefined : text.cannotOpen[locale]} onClose={onClose}>
      {entry.problem && (
        <>
          <Button
            testID="row-edit"
            icon="edit"
            label={resultText.editInputs[locale]}
            onPress={() => closing(() => onEdit(entry))}
          />
          <Button testID="row-rename" icon="rename" label={text.rename[locale]} onPress={() => setRenaming(true)} />
        </>
      )}
      {[...moves, ...entryActions(entry)].map(({ id, icon, label, run }) => (
        <Button
          key={id}
          testID={`row-${id}`}
          look={id === 'delete' ? 'destructive' : 'second'}
          icon={icon}
          label={label[locale]}
          onPress={() => closing(run)}
        />
      ))}
    </Dialog>
  );
}

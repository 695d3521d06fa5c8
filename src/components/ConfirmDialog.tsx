import type { ReactElement } from 'react';

import { Button } from './Button';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  warning: string;
  confirmLabel: string;
  testID: string;
  onConfirm: () => unknown;
  onClose: () => void;
}

/** Asks before something that cannot be undone. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { title, warning, confirmLabel, testID, onConfirm, onClose } = props;
  const confirm = (): void => {
    onClose();
    onConfirm();
  };
  return (
    <Dialog title={title} explanation={warning} onClose={onClose}>
      <Button testID={testID} look="destructive" label={confirmLabel} onPress={confirm} />
    </Dialog>
  );
}

import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { SaveDialog } from '../../components/SaveDialog';
import { copyText } from '../../state/clipboard';
import type { Hand } from '../../state/problemInHand';
import { showToast } from '../../state/toasts';
import type { Display } from '../../text/locale';
import { savingText } from '../../text/strings/saving';
import { resultText as text } from '../../text/strings/screens';
import { summarise } from './summarise';
import type { Variation } from './useWhatIf';

interface ResultActionsProps {
  hand: Hand;
  shown: Variation;
  display: Display;
  onEdit: () => void;
}

export function ResultActions({ hand, shown, display, onEdit }: ResultActionsProps): ReactElement {
  const { locale } = display;
  const [isSaving, setSaving] = useState(false);
  const copy = (): void => void copyText(summarise(hand.getState().model, shown, display), text.copied);
  const edit = (): void => {
    onEdit();
    showToast({ message: text.inputsKept });
  };
  return (
    <>
      <Button testID="edit-inputs" shape="stacked" icon="edit" label={text.editInputs[locale]} onPress={edit} />
      <Button testID="copy-results" shape="stacked" icon="copy" label={text.copyResults[locale]} onPress={copy} />
      <Button testID="save" shape="large" look="main" label={savingText.save[locale]} onPress={() => setSaving(true)} />
      {isSaving && <SaveDialog hand={hand} onClose={() => setSaving(false)} />}
    </>
  );
}

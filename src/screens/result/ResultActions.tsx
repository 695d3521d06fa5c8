import { setStringAsync } from 'expo-clipboard';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { SaveDialog } from '../../components/SaveDialog';
import type { ModelDef } from '../../solver';
import { showFailure, showToast } from '../../state/toasts';
import type { Display } from '../../text/locale';
import { resultText as text, savingText } from '../../text/strings/screens';
import { summarise } from './summarise';
import type { Variation } from './useWhatIf';

interface ResultActionsProps {
  model: ModelDef;
  shown: Variation;
  display: Display;
  savedKey?: string;
  onEdit: () => void;
}

export function ResultActions({ model, shown, display, savedKey, onEdit }: ResultActionsProps): ReactElement {
  const { locale } = display;
  const [isSaving, setSaving] = useState(false);
  const copy = async (): Promise<void> => {
    const isCopied = await setStringAsync(summarise(model, shown, display)).catch(() => false);
    if (isCopied) showToast({ message: text.copied });
    else showFailure(text.couldNotCopy);
  };
  const edit = (): void => {
    onEdit();
    showToast({ message: text.inputsKept });
  };
  return (
    <>
      <Button testID="edit-inputs" shape="stacked" icon="edit" label={text.editInputs[locale]} onPress={edit} />
      <Button testID="copy-results" shape="stacked" icon="copy" label={text.copyResults[locale]} onPress={copy} />
      <Button testID="save" shape="large" look="main" label={savingText.save[locale]} onPress={() => setSaving(true)} />
      {isSaving && (
        <SaveDialog model={model} problem={shown.problem} savedKey={savedKey} onClose={() => setSaving(false)} />
      )}
    </>
  );
}

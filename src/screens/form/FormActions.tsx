import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { SaveDialog } from '../../components/SaveDialog';
import { useLocale } from '../../hooks/useLocale';
import type { Problem } from '../../solver';
import { blankDraft } from '../../state/draft';
import { formText as text, savingText } from '../../text/strings/screens';
import { ExtraKeys } from './ExtraKeys';
import { useDraft, useSession } from './formSession';
import { replaceDraft } from './replaceDraft';

interface FormActionsProps {
  savedKey?: string;
  onSolve: (problem: Problem) => void;
}

export function FormActions({ savedKey, onSolve }: FormActionsProps): ReactElement {
  const locale = useLocale();
  const session = useSession();
  const { drafts } = session;
  const { model } = drafts.getState();
  const isInvalid = useDraft(({ reading }) => !reading.problem);
  const [toSave, setToSave] = useState<Problem>();
  const submitTo = (receive: (problem: Problem) => void) => (): void => {
    session.finishTyping();
    receive(drafts.getState().reading.problem!);
  };
  const clear = (): void => {
    session.finishTyping();
    replaceDraft(drafts, blankDraft(model, locale), text.cleared);
  };
  return (
    <>
      <ExtraKeys />
      <Button testID="clear" shape="stacked" icon="clear" label={text.clear[locale]} onPress={clear} />
      <Button
        testID="form-save"
        shape="stacked"
        icon="saved"
        label={savingText.save[locale]}
        disabled={isInvalid}
        onPress={submitTo(setToSave)}
      />
      <Button
        testID="solve"
        shape="large"
        look="main"
        label={text.solve[locale]}
        disabled={isInvalid}
        onPress={submitTo(onSolve)}
      />
      {toSave && <SaveDialog model={model} problem={toSave} savedKey={savedKey} onClose={() => setToSave(undefined)} />}
    </>
  );
}

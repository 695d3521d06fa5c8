import { type ReactElement, useMemo } from 'react';
import { Platform, type TextInputProps } from 'react-native';

import { TextBox } from '../../components/TextBox';
import { dismissConfirmation } from '../../state/toasts';
import { useDraft, useSession } from './formSession';

interface DraftInputProps extends TextInputProps {
  fieldKey: string;
  /** Makes it a field for words, which shows this until something is typed. */
  defaultName?: string;
}

/** An input that holds one text of the draft. */
export function DraftInput({ fieldKey: key, defaultName, ...props }: DraftInputProps): ReactElement {
  const session = useSession();
  const derived = useDraft(({ reading }) => reading.derived[key]);
  const typed = useDraft(({ draft }) => draft.texts[key]);
  const isInvalid = useDraft(({ reading }) => key in reading.errors);
  const attach = useMemo(() => session.attachInput(key), [session, key]);
  const { type, leave } = session.drafts.getState();
  const isNumber = defaultName === undefined;
  return (
    <TextBox
      {...props}
      {...(isNumber && {
        inputMode: 'decimal',
        // On iOS a return key would add a toolbar to the keypad, which repeats our own Next.
        enterKeyHint: Platform.OS === 'ios' ? undefined : 'next',
        blurOnSubmit: false,
        onSubmitEditing: () => session.focusAfter(key),
      })}
      ref={attach}
      value={derived ?? typed ?? defaultName ?? ''}
      readOnly={derived !== undefined}
      isInvalid={isInvalid}
      onChangeText={(text) => type(key, text)}
      onFocus={() => {
        session.active.setState({ key: isNumber && derived === undefined ? key : undefined });
        session.revealFocused();
        dismissConfirmation();
      }}
      onBlur={() => leave(key)}
    />
  );
}

import { type ReactElement, useMemo } from 'react';
import { Platform, type TextInputProps } from 'react-native';

import { TextBox } from '../../components/TextBox';
import { typedText } from '../../state/draft';
import { dismissConfirmation } from '../../state/toasts';
import { useHand, useSession } from './formSession';

interface DraftInputProps extends TextInputProps {
  fieldKey: string;
  /** Makes it a field for a strategy's name, which shows the default one until something is typed. */
  isName?: boolean;
}

/** An input that holds one text of the draft. */
export function DraftInput({ fieldKey: key, isName, placeholder, ...props }: DraftInputProps): ReactElement {
  const session = useSession();
  const derived = useHand(({ reading }) => reading.derived[key]);
  const typed = useHand(({ draft }) => typedText(draft, key));
  const standIn = useHand(({ draft, reading }) => (draft.noCost[key] ? '0' : reading.defaultNames[key]));
  const isInvalid = useHand(({ reading }) => key in reading.errors);
  const attach = useMemo(() => session.attachInput(key), [session, key]);
  const { type, leave } = session.hand.getState();
  const isNumber = !isName;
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
      value={derived ?? typed}
      placeholder={standIn ?? placeholder}
      readOnly={derived !== undefined}
      isInvalid={isInvalid}
      onChangeText={(text) => type(key, text)}
      onFocus={() => {
        session.active.setState({ key: isNumber && derived === undefined ? key : undefined });
        session.revealField(key);
        dismissConfirmation();
      }}
      onBlur={() => leave(key)}
    />
  );
}

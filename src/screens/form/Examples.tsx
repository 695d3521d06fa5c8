import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useLocale } from '../../hooks/useLocale';
import type { Example } from '../../solver';
import { draftFromExample } from '../../state/draft';
import { formText as text } from '../../text/strings/screens';
import { useSession } from './formSession';
import { offerUndo } from './undoOffer';

/** Each tap fills in the next example. Examples with names, the classic games, can also be picked from a list. */
export function Examples(): ReactElement {
  const locale = useLocale();
  const { hand } = useSession();
  const { model, startOver } = hand.getState();
  const [tried, setTried] = useState(0);
  const [isListOpen, setListOpen] = useState(false);
  const fillIn = (example: Example): void => {
    const dropped = startOver(draftFromExample(model, example, hand.getState().draft.notation));
    offerUndo(hand, dropped, example.title ?? text.exampleLoaded);
    setTried(model.examples.indexOf(example) + 1);
    setListOpen(false);
  };
  const named = model.examples.filter(({ title }) => title);
  const shared = { look: 'quiet', style: { flexGrow: 1 } } as const;
  return (
    <>
      <Button
        {...shared}
        testID="example"
        icon="example"
        label={text.example[locale]}
        onPress={() => fillIn(model.examples[tried % model.examples.length])}
      />
      {named.length > 0 && (
        <Button {...shared} testID="classics" label={text.classics[locale]} onPress={() => setListOpen(true)} />
      )}
      {isListOpen && (
        <Dialog title={text.classics[locale]} onClose={() => setListOpen(false)}>
          {named.map((example, index) => (
            <Button
              key={index}
              testID={`classic-${index}`}
              label={example.title![locale]}
              onPress={() => fillIn(example)}
            />
          ))}
        </Dialog>
      )}
    </>
  );
}

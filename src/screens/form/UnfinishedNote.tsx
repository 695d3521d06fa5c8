import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Note } from '../../components/Note';
import { useLocale } from '../../hooks/useLocale';
import { recoveryText } from '../../text/strings/saving';
import { formText as text } from '../../text/strings/screens';
import { tints } from '../../theme/tokens';
import { useHand, useSession } from './formSession';
import { offerUndo } from './undoOffer';

/** A record always opens as it is stored. An edit that was left unsaved comes back only if the student asks. */
export function UnfinishedNote(): ReactElement | null {
  const locale = useLocale();
  const { hand } = useSession();
  const unfinished = useHand((state) => state.unfinished);
  if (!unfinished) return null;
  const { dropUnfinished, resume } = hand.getState();
  const restore = (): void => {
    const { draft, link } = hand.getState();
    dropUnfinished();
    resume(unfinished);
    offerUndo(hand, { draft, link }, text.restored);
  };
  return (
    <Note
      testID="unfinished"
      heading={text.unfinished[locale]}
      message={text.unfinishedAdvice[locale]}
      tint={tints.caution}
    >
      <Button testID="unfinished-restore" label={text.restore[locale]} onPress={restore} />
      <Button testID="unfinished-discard" look="quiet" label={recoveryText.discard[locale]} onPress={dropUnfinished} />
    </Note>
  );
}

import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Note } from '../../components/Note';
import { useLocale } from '../../hooks/useLocale';
import { useSaved } from '../../state/saved';
import { recoveryText as text } from '../../text/strings/saving';
import { savedText } from '../../text/strings/screens';
import { shellText } from '../../text/strings/shell';
import { tints } from '../../theme/tokens';

/** Why the list may not be what storage holds, and what to do about it. One note at a time leaves room for the list. */
export function StorageNote(): ReactElement | null {
  const locale = useLocale();
  const { access, isDamaged, hasUnwritten, retry, recover, discardDamage } = useSaved();
  const [isConfirming, setConfirming] = useState(false);
  const isUnread = access === 'failed';
  if (isUnread || hasUnwritten) {
    const causes = [isUnread && text.unreadableAdvice[locale], hasUnwritten && savedText.unwritten[locale]];
    return (
      <Note
        testID="storage-note"
        heading={(isUnread ? text.unreadable : shellText.couldNotSave)[locale]}
        message={causes.filter(Boolean).join(' ')}
        tint={tints.danger}
      >
        <Button testID="retry" label={shellText.retry[locale]} onPress={retry} />
      </Note>
    );
  }
  if (!isDamaged) return null;
  return (
    <>
      <Note
        testID="storage-note"
        heading={text.damaged[locale]}
        message={text.damagedAdvice[locale]}
        tint={tints.caution}
      >
        <Button testID="recover" label={text.recover[locale]} onPress={recover} />
        <Button
          testID="recover-decline"
          look="quiet"
          label={text.discard[locale]}
          onPress={() => setConfirming(true)}
        />
      </Note>
      {isConfirming && (
        <ConfirmDialog
          testID="recover-decline-confirm"
          title={text.discardTitle[locale]}
          warning={text.discardWarning[locale]}
          confirmLabel={text.discard[locale]}
          onConfirm={discardDamage}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}

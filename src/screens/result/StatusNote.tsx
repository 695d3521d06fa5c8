import { memo, type ReactElement } from 'react';

import { Note } from '../../components/Note';
import { useLocale } from '../../hooks/useLocale';
import type { Status } from '../../solver';
import { statusText } from '../../text/strings/screens';
import { tints } from '../../theme/tokens';

interface StatusNoteProps {
  status: Status;
  message: string;
  testID?: string;
}

export const StatusNote = memo(function StatusNote({ status, ...props }: StatusNoteProps): ReactElement {
  return (
    <Note
      {...props}
      heading={statusText[status][useLocale()]}
      tint={status === 'invalid' ? tints.danger : tints.caution}
    />
  );
});

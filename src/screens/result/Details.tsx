import { type ReactElement, useDeferredValue, useMemo } from 'react';

import type { Result } from '../../solver';
import type { Display } from '../../text/locale';
import { StepsCard } from './StepsCard';
import { ValueTable } from './ValueTable';

interface DetailsProps {
  result: Result;
  display: Display;
}

/** The table and the steps. They lie below the fold, so they never hold up the first paint or a frame of the chart. */
export function Details({ result: latest, display }: DetailsProps): ReactElement | null {
  const result = useDeferredValue<Result | null>(latest, null);
  return useMemo(
    () =>
      result && (
        <>
          {result.values.length > 0 && <ValueTable values={result.values} display={display} />}
          {result.status !== 'invalid' && <StepsCard result={result} />}
        </>
      ),
    [result, display],
  );
}

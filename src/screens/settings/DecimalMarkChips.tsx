import type { ReactElement } from 'react';

import { Chips } from '../../components/Chips';
import { useSettings } from '../../state/settings';
import { settingsText as text } from '../../text/strings/screens';

const MARKS = { automatic: undefined, dot: '.', comma: ',' } as const;
const NAMES = Object.keys(MARKS) as (keyof typeof MARKS)[];

export function DecimalMarkChips(): ReactElement {
  const { locale, decimalMark, change } = useSettings();
  return (
    <Chips
      title={text.decimalMark[locale]}
      chips={NAMES.map((name) => ({ value: name, label: text[name][locale] }))}
      selected={NAMES.find((name) => MARKS[name] === decimalMark)!}
      onSelect={(name) => change({ decimalMark: MARKS[name] })}
      testIDPrefix="mark"
    />
  );
}

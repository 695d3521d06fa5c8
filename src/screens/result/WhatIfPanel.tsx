import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Chips } from '../../components/Chips';
import { Box, Words } from '../../components/primitives';
import { useLocale } from '../../hooks/useLocale';
import { type ModelDef, paramsOf, type Problem, withDefaults } from '../../solver';
import { fieldText } from '../../text/fieldText';
import { translate } from '../../text/phrase';
import { resultText as text } from '../../text/strings/screens';
import { space, tints } from '../../theme/tokens';
import { type } from '../../theme/typography';
import { Slider } from './Slider';
import { sliderStops } from './sliderStops';
import type { WhatIf } from './useWhatIf';

interface WhatIfPanelProps {
  model: ModelDef;
  original: Problem;
  whatIf: WhatIf;
}

export function WhatIfPanel({ model, original, whatIf }: WhatIfPanelProps): ReactElement {
  const { live, settled, setInput, setDragging, settle } = whatIf;
  const locale = useLocale();
  const params = useMemo(
    () =>
      paramsOf(model, withDefaults(model.options, original.options)).filter(
        ({ key, fixed }) => !fixed && original.inputs[key] !== undefined,
      ),
    [model, original],
  );
  // The last required input is the policy or the new price, if there is one, which a student most wants to move.
  const [key, setKey] = useState(params.filter(({ optional }) => !optional).pop()!.key);
  const param = params.find((candidate) => candidate.key === key)!;
  const stops = useMemo(
    () => sliderStops(model, settled.problem, param, original.inputs[key]),
    [model, settled, param, original, key],
  );
  const shown = (value: number): string => fieldText(value, param.kind, locale).replace('-', '−');
  const value = live.problem.inputs[key];
  const isChanged = params.some((candidate) => live.problem.inputs[candidate.key] !== original.inputs[candidate.key]);

  const picker = useMemo(
    () => (
      <>
        <Chips
          title={text.inputToMove[locale]}
          showsTitle={false}
          chips={params.map((each) => ({
            value: each.key,
            label: each.symbol,
            spoken: `${each.title[locale]}, ${each.symbol}`,
          }))}
          selected={key}
          onSelect={setKey}
          testIDPrefix="what-if-input"
        />
        <Button
          testID="what-if-reset"
          look="quiet"
          icon="reset"
          label={text.reset[locale]}
          disabled={!isChanged}
          onPress={() => settle(original.inputs)}
        />
      </>
    ),
    [locale, params, key, isChanged, settle, original],
  );

  return (
    <Box style={styles.panel}>
      <Box style={styles.heading}>
        <Box style={styles.words}>
          <Words role="heading" aria-level={2} style={type.cardTitle}>
            {text.whatIf[locale]}
          </Words>
          <Words
            style={type.caption}
          >{`${param.title[locale]} · ${translate(text.was, locale, { symbol: param.symbol, value: shown(original.inputs[key]) })}`}</Words>
        </Box>
        <Words testID="what-if-value" style={styles.value}>
          {shown(value)}
        </Words>
      </Box>
      <Slider
        label={`${text.whatIf[locale]}: ${param.title[locale]}`}
        stops={stops}
        value={value}
        valueText={shown(value)}
        onChange={(stop) => setInput(key, stop)}
        onDragChange={setDragging}
      />
      {picker}
    </Box>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm, padding: space.xs },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm, paddingHorizontal: space.xs },
  words: { flex: 1 },
  value: {
    ...type.title,
    minWidth: 72,
    maxWidth: '50%',
    color: tints.action.text,
    textAlign: 'right',
    fontVariant: ['tabular-nums'],
  },
});

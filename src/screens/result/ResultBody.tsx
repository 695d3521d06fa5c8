import { memo, type ReactElement, useDeferredValue } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { pageStyles } from '../../components/Page';
import { Box } from '../../components/primitives';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Inputs, ModelDef, Problem, Result } from '../../solver';
import { useSettings } from '../../state/settings';
import type { Display } from '../../text/locale';
import { printValue } from '../../text/printNumber';
import { space } from '../../theme/tokens';
import { ChartWell } from './ChartWell';
import { GameMatrix } from './GameMatrix';
import { StatusNote } from './StatusNote';
import { StepsCard } from './StepsCard';
import { Tiles, type TileText } from './Tiles';
import { useWhatIf, type Variation } from './useWhatIf';
import { ValueTable } from './ValueTable';
import { WhatIfPanel } from './WhatIfPanel';

interface ResultBodyProps {
  model: ModelDef;
  original: Problem;
  settled: Variation;
  onSettle: (inputs: Inputs) => void;
  display: Display;
}

/** The settled result's headline, with the values that `result` has for it. */
function tilesOf(settled: Result, result: Result, display: Display): TileText[] {
  return settled.headline.map(({ key, label }) => ({
    label,
    value: printValue(result.values.find((value) => value.key === key)?.value ?? '–', display),
  }));
}

const Details = memo(function Details({ result, display }: { result: Result; display: Display }): ReactElement {
  return (
    <>
      {result.values.length > 0 && <ValueTable values={result.values} display={display} />}
      {result.status !== 'invalid' && <StepsCard result={result} />}
    </>
  );
});

/** Whatever lies above the slider keeps its height during a drag, so the slider stays under the finger. */
export function ResultBody(props: ResultBodyProps): ReactElement {
  const { model, original, onSettle, display } = props;
  const whatIf = useWhatIf(props.settled, onSettle, display);
  const { result, problem } = whatIf.live;
  const settled = whatIf.settled.result;
  // The table and the steps lie below the fold, so they never hold up the first paint or a frame of the chart.
  const trailing = useDeferredValue<Result | null>(result, null);
  const showChart = useSettings((settings) => settings.showChart);
  const chart = showChart ? settled.chart : undefined;
  const fitted = tilesOf(settled, settled, display);
  const isNoteStale = result.message !== settled.message;
  useAnnouncement(
    [settled.message, ...fitted.map(({ label, value }) => `${label}: ${value}.`)].filter(Boolean).join(' '),
  );
  return (
    // iOS would give a drag that strays up or down to the scroll view.
    <ScrollView
      scrollEnabled={!(whatIf.isDragging && Platform.OS === 'ios')}
      contentContainerStyle={pageStyles.content}
    >
      {settled.message && (
        <Box style={isNoteStale && styles.stale}>
          <StatusNote testID="message" status={settled.status} message={settled.message} />
        </Box>
      )}
      {fitted.length > 0 && <Tiles tiles={tilesOf(settled, result, display)} fitted={fitted} />}
      {result.game && <GameMatrix game={result.game} payoffs={problem.payoffs!} />}
      {(chart || model.hasWhatIf) && (
        <Card style={styles.figure}>
          {chart && <ChartWell chart={result.chart ?? chart} settled={chart} display={display} />}
          {model.hasWhatIf && trailing && <WhatIfPanel model={model} original={original} whatIf={whatIf} />}
        </Card>
      )}
      {isNoteStale && result.message && <StatusNote status={result.status} message={result.message} />}
      {trailing && <Details result={trailing} display={display} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  stale: { opacity: 0 },
  figure: { padding: space.sm },
});

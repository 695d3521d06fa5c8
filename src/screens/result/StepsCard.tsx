import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '../../components/Card';
import { FormulaStrip } from '../../components/FormulaStrip';
import { Icon } from '../../components/Icon';
import { Box, Words } from '../../components/primitives';
import { Touchable } from '../../components/Touchable';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useLocale } from '../../hooks/useLocale';
import type { Result } from '../../solver';
import { resultText } from '../../text/strings/screens';
import { corner, size, space, tints } from '../../theme/tokens';
import { type } from '../../theme/typography';
import { setOut } from './setOut';

interface StepsCardProps {
  result: Result;
}

interface StepViewProps {
  number: number;
  reason: string;
  formulas: string;
}

const MONO_WIDTH = 8.4;
const PADDING_AROUND_FORMULA = 64;

const StepView = memo(function StepView({ number, reason, formulas }: StepViewProps): ReactElement {
  return (
    <Box role="listitem" style={styles.step}>
      <Words style={type.body}>
        <Words style={styles.number}>{`${number}.  `}</Words>
        {reason}
      </Words>
      {formulas !== '' && <FormulaStrip text={formulas} />}
    </Box>
  );
});

export function StepsCard({ result }: StepsCardProps): ReactElement {
  const title = resultText.steps[useLocale()];
  const columns = Math.floor(
    (useContentWidth() - PADDING_AROUND_FORMULA) / (MONO_WIDTH * useWindowDimensions().fontScale),
  );
  const [isOpen, setOpen] = useState(false);
  return (
    <Card style={styles.card}>
      <Touchable
        testID="steps-toggle"
        aria-label={title}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.toggle}
      >
        <Words style={type.cardTitle}>{title}</Words>
        <Icon meaning={isOpen ? 'collapse' : 'expand'} />
      </Touchable>
      {isOpen && (
        <Box testID="steps" role="list" style={styles.steps}>
          {result.working.map(({ reason, lines }, index) => (
            <StepView
              key={index}
              number={index + 1}
              reason={reason}
              formulas={lines.map((line) => setOut(line, columns)).join('\n')}
            />
          ))}
        </Box>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.xs },
  toggle: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: corner.well,
  },
  steps: { gap: space.md, paddingBottom: 12 },
  step: { gap: space.sm },
  number: { ...type.strong, color: tints.action.text },
});

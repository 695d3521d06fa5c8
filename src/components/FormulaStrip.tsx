import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { corner, line, surface, tints } from '../theme/tokens';
import { type } from '../theme/typography';
import { Box, Words } from './primitives';

interface FormulaStripProps {
  text: string;
  testID?: string;
}

export const FormulaStrip = memo(function FormulaStrip({ text, testID }: FormulaStripProps): ReactElement {
  return (
    <Box style={styles.strip}>
      <Box style={styles.bar} />
      <Words testID={testID} style={styles.formula}>
        {text}
      </Words>
    </Box>
  );
});

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    borderRadius: corner.note,
    borderWidth: 1,
    borderColor: line.faint,
    overflow: 'hidden',
    backgroundColor: surface.raised,
  },
  bar: { width: 4, backgroundColor: tints.action.text },
  formula: { ...type.formula, flex: 1, padding: 12 },
});

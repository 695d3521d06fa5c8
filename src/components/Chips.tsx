import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { corner, ink, line, size, space, tints } from '../theme/tokens';
import { type } from '../theme/typography';
import { Box, Words } from './primitives';
import { Touchable } from './Touchable';

export interface Chip<Value> {
  value: Value;
  label: string;
  /** For a screen reader, where the label is only a symbol. */
  spoken?: string;
}

interface ChipsProps<Value> {
  title: string;
  showsTitle?: boolean;
  chips: Chip<Value>[];
  selected: Value;
  onSelect: (value: Value) => void;
  /** Each chip's testID is this, a hyphen and its value. */
  testIDPrefix: string;
}

export function Chips<Value extends string | number>(props: ChipsProps<Value>): ReactElement {
  const { title, showsTitle = true, chips, selected, onSelect, testIDPrefix } = props;
  return (
    <Box style={styles.group}>
      {showsTitle && <Words style={type.label}>{title}</Words>}
      <Box role="radiogroup" aria-label={title} style={styles.chips}>
        {chips.map(({ value, label, spoken = label }) => (
          <Touchable
            key={value}
            testID={`${testIDPrefix}-${value}`}
            role="radio"
            aria-checked={value === selected}
            aria-label={spoken}
            onPress={() => onSelect(value)}
            style={[styles.chip, value === selected && styles.selected]}
          >
            <Words style={value === selected ? styles.selectedLabel : styles.label}>{label}</Words>
          </Touchable>
        ))}
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    minWidth: size.target,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: line.strong,
  },
  selected: { borderColor: tints.action.text, backgroundColor: tints.action.fill },
  label: { ...type.label, color: ink.main },
  selectedLabel: { ...type.label, color: tints.action.text },
});

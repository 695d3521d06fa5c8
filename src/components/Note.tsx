import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { corner, space, type Tint } from '../theme/tokens';
import { type } from '../theme/typography';
import { Box, Words } from './primitives';

interface NoteProps {
  heading: string;
  message: string;
  tint: Tint;
  testID?: string;
  /** Buttons, which stand side by side where they fit. */
  children?: ReactNode;
}

export function Note({ heading, message, tint, testID, children }: NoteProps): ReactElement {
  return (
    <Box role="alert" style={[styles.note, { borderColor: tint.outline, backgroundColor: tint.fill }]}>
      <Words style={[type.strong, { color: tint.text }]}>{heading}</Words>
      <Words testID={testID} style={type.body}>
        {message}
      </Words>
      {children && <Box style={styles.actions}>{children}</Box>}
    </Box>
  );
}

const styles = StyleSheet.create({
  note: {
    gap: space.xs,
    paddingVertical: 10,
    paddingHorizontal: space.md,
    borderRadius: corner.control,
    borderWidth: 1,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.xs },
});

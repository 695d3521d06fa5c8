import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { corner, space, type Tint, type } from '../theme/tokens';

interface NoteProps {
  heading: string;
  message: string;
  tint: Tint;
  testID?: string;
  children?: ReactNode;
}

export function Note({ heading, message, tint, testID, children }: NoteProps): ReactElement {
  return (
    <View role="alert" style={[styles.note, { borderColor: tint.outline, backgroundColor: tint.fill }]}>
      <Text style={[type.strong, { color: tint.text }]}>{heading}</Text>
      <Text testID={testID} style={type.body}>
        {message}
      </Text>
      {children}
    </View>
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
});

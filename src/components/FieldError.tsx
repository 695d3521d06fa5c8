import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { tints } from '../theme/tokens';
import { type } from '../theme/typography';
import { Words } from './primitives';

interface FieldErrorProps {
  message: string;
  testID: string;
}

export function FieldError({ message, testID }: FieldErrorProps): ReactElement {
  useAnnouncement(message);
  return (
    <Words testID={testID} role="alert" style={styles.error}>
      {message}
    </Words>
  );
}

const styles = StyleSheet.create({
  error: { ...type.label, color: tints.danger.text },
});

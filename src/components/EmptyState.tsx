import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconMeaning } from '../theme/iconNames';
import { space } from '../theme/tokens';
import { type } from '../theme/typography';
import { Button } from './Button';
import { IconDisc } from './IconDisc';
import { Box, Words } from './primitives';

interface EmptyStateProps {
  icon: IconMeaning;
  title: string;
  advice: string;
  actionLabel: string;
  onAction: () => void;
  testID?: string;
}

export function EmptyState({ icon, title, advice, actionLabel, onAction, testID }: EmptyStateProps): ReactElement {
  return (
    <Box testID={testID} style={styles.empty}>
      <IconDisc icon={icon} />
      <Words style={styles.words}>
        <Words style={type.cardTitle}>{title}</Words> {'\n'}
        {advice}
      </Words>
      <Button label={actionLabel} look="main" onPress={onAction} style={styles.action} />
    </Box>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: space.md, paddingVertical: space.xxl, paddingHorizontal: space.md },
  words: { ...type.supporting, lineHeight: 24, textAlign: 'center' },
  action: { minWidth: 160 },
});

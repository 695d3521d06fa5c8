import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { KEEP_FOCUS } from '../../components/keepFocus';
import { space } from '../../theme/tokens';
import { useHand, useSession } from './formSession';

interface FieldFaultProps {
  fieldKey: string;
  /** Names the field, where the message does not stand right under it. */
  label?: string;
}

/** What is wrong with a field. A doubtful number gets a button for each reading. */
export function FieldFault({ fieldKey: key, label }: FieldFaultProps): ReactElement | null {
  const error = useHand(({ reading }) => reading.errors[key]);
  const choices = useHand(useShallow(({ reading }) => reading.choices[key]));
  const session = useSession();
  const buttons = useRef<View>(null);
  const { type } = session.hand.getState();
  const isQuestion = choices !== undefined;
  useEffect(() => {
    if (isQuestion && buttons.current) session.reveal(buttons.current, space.sm);
  }, [isQuestion, session]);
  if (!error) return null;
  return (
    <>
      <FieldError testID={`error-${key}`} message={label ? `${label}: ${error}` : error} />
      {choices && (
        <View ref={buttons} collapsable={false} style={styles.choices} {...KEEP_FOCUS}>
          {choices.map((choice, index) => (
            <Button
              key={index}
              testID={`choice-${key}-${index}`}
              label={choice}
              onPress={() => type(key, choice)}
              style={styles.choice}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', gap: space.sm, marginTop: space.xs, marginBottom: space.sm },
  choice: { flex: 1 },
});

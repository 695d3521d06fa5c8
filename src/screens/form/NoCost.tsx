import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Pill } from '../../components/Pill';
import { useLocale } from '../../hooks/useLocale';
import { formText as text } from '../../text/strings/screens';
import { space } from '../../theme/tokens';
import { useHand, useSession } from './formSession';

interface NoCostProps {
  fieldKey: string;
  fieldTitle: string;
}

/** How the student says that there is no cost, since an empty field may only have been skipped. */
export function NoCost({ fieldKey: key, fieldTitle }: NoCostProps): ReactElement {
  const label = text.noCost[useLocale()];
  const noCost = useHand(({ draft }) => draft.noCost);
  const { change } = useSession().hand.getState();
  return (
    <Pill
      testID={`no-cost-${key}`}
      role="checkbox"
      label={label}
      spoken={`${label}: ${fieldTitle}`}
      isOn={noCost[key] ?? false}
      onPress={() => change({ noCost: { ...noCost, [key]: !noCost[key] } })}
      style={styles.pill}
    />
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: '50%', paddingHorizontal: space.md },
});

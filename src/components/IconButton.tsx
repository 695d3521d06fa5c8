import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconMeaning } from '../theme/iconNames';
import { corner, ink, size, type Tint } from '../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconMeaning;
  label: string;
  onPress: () => void;
  /** Draws the icon on a disc. */
  tint?: Tint;
  disabled?: boolean;
  repeats?: boolean;
  testID?: string;
}

export function IconButton({ icon, label, tint, ...props }: IconButtonProps): ReactElement {
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[styles.target, tint && { backgroundColor: tint.fill, borderColor: tint.outline, borderWidth: 1 }]}
    >
      <Icon meaning={icon} size={24} colour={tint?.text ?? ink.main} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
  },
});

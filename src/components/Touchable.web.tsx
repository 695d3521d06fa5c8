import type { KeyboardEvent, ReactElement } from 'react';
import { type GestureResponderEvent, Pressable } from 'react-native';

import { shielding } from './TapShield';
import type { TouchableProps } from './Touchable';

// The page's style sheet gives these elements their press, hover and disabled looks, with no render.
const WEB_PROPS = { dataSet: { touchable: '' } };

export function Touchable({ role = 'button', repeats, onPress, ...props }: TouchableProps): ReactElement {
  // A browser presses only real buttons with the space bar.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || role === 'button') return;
    event.preventDefault();
    onPress?.(event as unknown as GestureResponderEvent);
  };
  return (
    <Pressable
      role={role}
      onPress={repeats ? onPress : shielding(onPress)}
      {...props}
      {...{ ...WEB_PROPS, onKeyDown }}
    />
  );
}

import type { KeyboardEvent, ReactElement } from 'react';
import { type GestureResponderEvent, Pressable } from 'react-native';

import type { TouchableProps } from './Touchable';

// The page's style sheet gives these elements their press, hover and disabled looks, with no render.
const WEB_PROPS = { dataSet: { touchable: '' } };

export function Touchable({ role = 'button', ...props }: TouchableProps): ReactElement {
  // A browser presses only real buttons with the space bar.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || role === 'button') return;
    event.preventDefault();
    props.onPress?.(event as unknown as GestureResponderEvent);
  };
  return <Pressable role={role} {...props} {...{ ...WEB_PROPS, onKeyDown }} />;
}

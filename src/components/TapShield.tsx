import { type ReactElement, useEffect } from 'react';
import { type GestureResponderEvent, type PressableProps, StyleSheet, View, type ViewStyle } from 'react-native';
import { create } from 'zustand';

import { KEEP_FOCUS } from './keepFocus';

const SHIELD_MS = 350;
const REACH = 32;

export interface Spot {
  pageX: number;
  pageY: number;
}

const useShield = create<{ spot?: Spot }>(() => ({}));

/** Covers the spot of a tap, so that whatever the tap brings there ignores a second one. */
export function raiseShield({ pageX, pageY }: Spot): void {
  useShield.setState({ spot: { pageX, pageY } });
}

function isShielded({ pageX, pageY }: Spot): boolean {
  const { spot } = useShield.getState();
  return spot !== undefined && Math.max(Math.abs(pageX - spot.pageX), Math.abs(pageY - spot.pageY)) < REACH;
}

/** A press handler that raises the shield. */
export function shielding(onPress: PressableProps['onPress']): (event: GestureResponderEvent) => void {
  return (event) => {
    // A press by keyboard or screen reader has no spot.
    const spot = event?.nativeEvent?.pageY ? event.nativeEvent : undefined;
    // On a phone, the second tap can land before the shield is drawn.
    if (spot && isShielded(spot)) return;
    if (spot) raiseShield(spot);
    onPress?.(event);
  };
}

/** Lies over everything else in its window: one for the app, and one in a dialog. */
export function TapShield(): ReactElement | null {
  const { spot } = useShield();
  // Timed from the render, since a slow phone may take most of that time to show the new screen.
  useEffect(() => {
    if (!spot) return undefined;
    const timer = setTimeout(() => useShield.setState({ spot: undefined }), SHIELD_MS);
    return () => clearTimeout(timer);
  }, [spot]);
  if (!spot) return null;
  return (
    <View style={styles.window}>
      <View
        {...KEEP_FOCUS}
        testID="tap-shield"
        collapsable={false}
        onStartShouldSetResponder={() => true}
        style={[styles.shield, { left: spot.pageX - REACH, top: spot.pageY - REACH }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  shield: {
    position: 'absolute',
    width: 2 * REACH,
    height: 2 * REACH,
    touchAction: 'none',
    userSelect: 'none',
  } as ViewStyle,
});

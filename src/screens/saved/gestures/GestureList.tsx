// This folder loads as a chunk of its own, so it must import nothing that only the other screens' chunk has.
import { type ReactElement, type ReactNode, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Reanimated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { pageStyles } from '../../../components/Page';
import { corner, space, surface, tints } from '../../../theme/tokens';
import { type GestureListProps, type Keyed, ListController } from './listController';
import { ROW_GAP } from './listGeometry';
import { RowWindow } from './RowWindow';

interface LiftedRowProps {
  top: SharedValue<number>;
  height: number;
  children: ReactNode;
}

function LiftedRow({ top, height, children }: LiftedRowProps): ReactElement {
  const following = useAnimatedStyle(() => ({ transform: [{ translateY: top.get() }, { scale: 1.02 }] }));
  return (
    <Reanimated.View aria-hidden style={[styles.lifted, { height }, following]}>
      {children}
    </Reanimated.View>
  );
}

/** A long list whose rows can be swiped open, and held and dragged. */
export function GestureList<Item extends Keyed>(props: GestureListProps<Item>): ReactElement {
  const { items, query, rowHeight, screenHeight, renderRow } = props;
  const [controller] = useState(() => new ListController(props));
  useLayoutEffect(() => controller.follow(props));
  useLayoutEffect(() => controller.showTop(), [controller, query]);
  const { drag, gesture, attachSurface } = controller;
  const liftedIndex = useStore(drag.state, ({ lift }) => lift?.from);
  return (
    <GestureHandlerRootView style={[styles.fill, pageStyles.column]}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View ref={attachSurface} collapsable={false} style={styles.fill}>
          <RowWindow pitch={rowHeight + ROW_GAP} {...{ items, screenHeight, renderRow, controller }} />
          {liftedIndex !== undefined && items[liftedIndex] && (
            <LiftedRow top={drag.liftedTop} height={rowHeight}>
              {renderRow(items[liftedIndex])}
            </LiftedRow>
          )}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },

  lifted: {
    position: 'absolute',
    top: ROW_GAP,
    left: space.md,
    right: space.md,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: tints.action.text,
    boxShadow: surface.shadow,
    pointerEvents: 'none',
  },
});

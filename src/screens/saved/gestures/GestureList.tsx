// This folder loads as a chunk of its own, so it must import nothing that only the other screens' chunk has.
import { type ReactElement, type ReactNode, useLayoutEffect, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Reanimated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { pageStyles } from '../../../components/Page';
import { corner, space, surface, tints } from '../../../theme/tokens';
import { GestureRow } from './GestureRow';
import { type GestureListProps, type Keyed, ListController } from './listController';
import { ROW_GAP } from './listGeometry';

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

/** A long list whose rows can be swiped open, and held and dragged. It mounts only the rows near the view. */
export function GestureList<Item extends Keyed>(props: GestureListProps<Item>): ReactElement {
  const { items, rowHeight, renderRow } = props;
  const [controller] = useState(() => new ListController(props));
  useLayoutEffect(() => controller.follow(props));
  const { geometry, drag, swipe, gesture, attachList, attachSurface } = controller;
  // Rendering at each new place also makes the list mount rows, which it otherwise leaves to idle time that a drag denies.
  const { lift } = useStore(drag.state);
  const liftedIndex = lift?.from;
  const pitch = rowHeight + ROW_GAP;
  return (
    <GestureHandlerRootView style={[styles.fill, pageStyles.column]}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View ref={attachSurface} collapsable={false} style={styles.fill}>
          <FlatList
            ref={attachList}
            testID="saved-list"
            data={items}
            renderItem={({ item, index }) => <GestureRow {...{ item, index, pitch, renderRow, controller }} />}
            getItemLayout={(_, index) => ({ index, length: pitch, offset: index * pitch })}
            initialNumToRender={8}
            maxToRenderPerBatch={2}
            updateCellsBatchingPeriod={16}
            windowSize={3}
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={16}
            onScroll={({ nativeEvent }) =>
              liftedIndex === undefined && geometry.update({ scrollTop: nativeEvent.contentOffset.y })
            }
            onScrollBeginDrag={swipe.close}
            onLayout={({ nativeEvent }) => geometry.update({ viewHeight: nativeEvent.layout.height })}
            contentContainerStyle={styles.content}
          />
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
  // The end of the list can be scrolled clear of a toast.
  content: { paddingBottom: 64 },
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

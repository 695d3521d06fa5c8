import type { ReactNode, RefCallback } from 'react';
import type { ScrollView, View } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import { DragController } from './dragController';
import { guardTouches } from './guardTouches';
import { ListGeometry, ROW_GAP } from './listGeometry';
import { SwipeController } from './swipeController';

export interface Keyed {
  key: string;
}

export interface GestureListProps<Item extends Keyed> {
  items: Item[];
  /** The list starts from its top whenever this changes. */
  query: string;
  rowHeight: number;
  screenHeight: number;
  renderRow: (item: Item) => ReactNode;
  renderActions: (item: Item, close: () => void) => ReactNode;
  canMove: (item: Item) => boolean;
  onMove: (from: number, to: number) => void;
}

/** Joins the two gestures to the list's latest props, so that neither is rebuilt by a render. */
export class ListController<Item extends Keyed> {
  readonly geometry = new ListGeometry();
  readonly swipe = new SwipeController((y) => this.props.items[this.geometry.indexAt(y)]?.key);
  readonly drag = new DragController(this.geometry, {
    canMove: (index) => index in this.props.items && this.props.canMove(this.props.items[index]),
    scrollTo: (y) => this.scroller?.scrollTo({ y, animated: false }),
    onLift: this.swipe.close,
    onMove: (from, to) => this.props.onMove(from, to),
  });
  readonly gesture: ComposedGesture = Gesture.Race(this.drag.gesture, this.swipe.gesture);
  private scroller: ScrollView | null = null;

  constructor(private props: GestureListProps<Item>) {}

  readonly attachScroller: RefCallback<ScrollView> = (scroller) => void (this.scroller = scroller);
  readonly attachSurface: RefCallback<View> = (surface) =>
    guardTouches(surface, () => this.swipe.isSliding || this.drag.state.getState().lift !== undefined);

  follow(props: GestureListProps<Item>): void {
    this.props = props;
    this.geometry.update({ pitch: props.rowHeight + ROW_GAP, count: props.items.length });
  }

  showTop(): void {
    this.swipe.close();
    this.scroller?.scrollTo({ y: 0, animated: false });
  }

  renderActions(item: Item): ReactNode {
    return this.props.renderActions(item, this.swipe.close);
  }
}

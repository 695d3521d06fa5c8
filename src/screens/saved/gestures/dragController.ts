import { Gesture, type PanGestureHandlerEventPayload as PanEvent } from 'react-native-gesture-handler';
import { makeMutable } from 'react-native-reanimated';
import { createStore } from 'zustand';

import type { ListGeometry } from './listGeometry';

const LONG_PRESS_MS = 300;
const EDGE_ZONE = 72;
const MAX_PIXELS_PER_MS = 1.2;

/** The lifted row, and the place where it would drop. */
export interface Lift {
  from: number;
  to: number;
}

interface DragHost {
  canMove: (index: number) => boolean;
  scrollTo: (offset: number) => void;
  onLift: () => void;
  onMove: (from: number, to: number) => void;
}

/** Lifts the row under a long press and carries it, scrolling the list while the finger is near an edge. */
export class DragController {
  readonly state = createStore<{ lift?: Lift }>(() => ({}));
  /** Where the lifted copy of the row is drawn, which Reanimated moves without a render. */
  readonly liftedTop = makeMutable(0);
  private fingerY = 0;
  private liftedAt = 0;
  private grip = 0;

  constructor(
    private readonly geometry: ListGeometry,
    private readonly host: DragHost,
  ) {}

  // Bound methods, as in SwipeController.
  readonly gesture = Gesture.Pan()
    .withTestId('drag')
    .runOnJS(true)
    .activateAfterLongPress(LONG_PRESS_MS)
    .failOffsetX([-10, 10])
    .failOffsetY([-10, 10])
    .onStart(this.lift.bind(this))
    .onUpdate(this.carry.bind(this))
    .onEnd(this.drop.bind(this));

  private lift({ y }: PanEvent): void {
    const from = this.geometry.indexAt(y);
    if (!this.host.canMove(from)) return;
    this.host.onLift();
    this.liftedAt = y;
    this.grip = y - this.geometry.topOf(from);
    this.state.setState({ lift: { from, to: from } });
    this.carry({ y });
    this.scrollNearEdges(Date.now());
  }

  private carry({ y }: { y: number }): void {
    const { lift } = this.state.getState();
    if (!lift) return;
    const { pitch, count } = this.geometry;
    this.fingerY = y;
    this.liftedTop.set(y - this.grip);
    const to = Math.max(0, Math.min(count - 1, this.geometry.indexAt(y - this.grip + pitch / 2)));
    if (to !== lift.to) this.state.setState({ lift: { ...lift, to } });
  }

  private scrollNearEdges(since: number): void {
    requestAnimationFrame(() => {
      if (!this.state.getState().lift) return;
      const { viewHeight, scrollTop, maxScroll } = this.geometry;
      // A row that is lifted inside a zone scrolls only once it is moved further in.
      const upper = Math.min(EDGE_ZONE, this.liftedAt - 8);
      const lower = Math.max(viewHeight - EDGE_ZONE, this.liftedAt + 8);
      const depth = Math.min(0, this.fingerY - upper) + Math.max(0, this.fingerY - lower);
      const now = Date.now();
      if (depth !== 0) {
        const step = Math.max(-1, Math.min(1, depth / EDGE_ZONE)) * MAX_PIXELS_PER_MS * Math.min(now - since, 50);
        this.geometry.update({ scrollTop: Math.max(0, Math.min(maxScroll, scrollTop + step)) });
        this.host.scrollTo(this.geometry.scrollTop);
        this.carry({ y: this.fingerY });
      }
      this.scrollNearEdges(now);
    });
  }

  private drop(_: PanEvent, isCompleted: boolean): void {
    const { lift } = this.state.getState();
    this.state.setState({ lift: undefined });
    if (isCompleted && lift && lift.to !== lift.from) this.host.onMove(lift.from, lift.to);
  }
}

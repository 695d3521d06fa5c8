import { Animated } from 'react-native';
import { Gesture, type PanGestureHandlerEventPayload as PanEvent } from 'react-native-gesture-handler';
import { createStore } from 'zustand';

import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { motion } from '../../../theme/tokens';
import { ACTIONS_WIDTH } from './listGeometry';

const FLING_SECONDS = 0.1;

/** Slides the row under a sideways swipe off its actions. One row is open at a time. */
export class SwipeController {
  readonly open = createStore<{ key?: string }>(() => ({}));
  readonly offset = new Animated.Value(0);
  isSliding = false;
  private touchedAt = 0;
  private restsAt = 0;

  constructor(private readonly keyAt: (y: number) => string | undefined) {}

  // Bound methods, because the worklets plugin would turn inline callbacks into worklets, which have no `this`.
  readonly gesture = Gesture.Pan()
    .withTestId('swipe')
    .runOnJS(true)
    .activeOffsetX([-12, 12])
    .failOffsetY([-12, 12])
    .onBegin(this.touch.bind(this))
    .onStart(this.start.bind(this))
    .onUpdate(this.slide.bind(this))
    .onEnd(this.release.bind(this));

  readonly close = (): void => {
    if (this.open.getState().key !== undefined) this.slideTo(0);
  };

  private touch({ y }: PanEvent): void {
    this.touchedAt = y;
  }

  private start(): void {
    this.isSliding = true;
    const key = this.keyAt(this.touchedAt);
    if (key !== this.open.getState().key) this.restsAt = 0;
    this.offset.setValue(this.restsAt);
    this.open.setState({ key });
  }

  private slide({ translationX }: PanEvent): void {
    this.offset.setValue(Math.max(-ACTIONS_WIDTH, Math.min(0, this.restsAt + translationX)));
  }

  private release({ translationX, velocityX }: PanEvent): void {
    this.isSliding = false;
    const heading = this.restsAt + translationX + velocityX * FLING_SECONDS;
    const opensPast = -ACTIONS_WIDTH * (this.restsAt === 0 ? 0.25 : 0.75);
    this.slideTo(heading < opensPast ? -ACTIONS_WIDTH : 0);
  }

  private slideTo(toValue: number): void {
    this.restsAt = toValue;
    const duration = useReducedMotion.getState() ? 0 : motion.quick;
    Animated.timing(this.offset, { toValue, duration, useNativeDriver: false }).start(({ finished }) => {
      if (finished && toValue === 0) this.open.setState({ key: undefined });
    });
  }
}

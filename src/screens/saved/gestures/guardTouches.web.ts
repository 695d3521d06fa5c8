const TAP_SLOP = 10;

/** Keeps the browser from scrolling under a lifted row, and from clicking at the end of a swipe or a drag. */
export function guardTouches(list: HTMLElement | null, isLifted: () => boolean): (() => void) | undefined {
  if (!list) return undefined;
  const stop = new AbortController();
  const listening = { signal: stop.signal, capture: true, passive: false };
  let pressedAt = { x: 0, y: 0 };
  let wasGesture = false;

  const holdStill = (event: Event): void => {
    if (isLifted() && event.cancelable) event.preventDefault();
  };
  list.addEventListener('touchmove', holdStill, listening);
  list.addEventListener('pointerdown', ({ x, y }) => (pressedAt = { x, y }), listening);
  list.addEventListener(
    'pointerup',
    ({ x, y }) => (wasGesture = isLifted() || Math.hypot(x - pressedAt.x, y - pressedAt.y) > TAP_SLOP),
    listening,
  );
  // A click from the keyboard has a detail of 0.
  list.addEventListener('click', (event) => wasGesture && event.detail > 0 && event.stopPropagation(), listening);
  return () => stop.abort();
}

const TAP_SLOP = 10;

/** Keeps the browser from scrolling or flinging during a swipe or a drag, and from clicking at its end. */
export function guardTouches(list: HTMLElement | null, isInGesture: () => boolean): (() => void) | undefined {
  if (!list) return undefined;
  const stop = new AbortController();
  const listening = { signal: stop.signal, capture: true, passive: false };
  let pressedAt = { x: 0, y: 0 };
  let wasGesture = false;

  const holdStill = (event: Event): void => {
    if (isInGesture() && event.cancelable) event.preventDefault();
  };
  list.addEventListener('touchmove', holdStill, listening);
  // A long drag takes the row that it began on out of the page. Touch events still go there, and pointer events must not.
  list.addEventListener(
    'touchstart',
    ({ target }) => target?.addEventListener('touchmove', holdStill, listening),
    listening,
  );
  window.addEventListener('pointermove', ({ pointerId }) => isInGesture() && list.setPointerCapture(pointerId), {
    signal: stop.signal,
  });
  list.addEventListener('lostpointercapture', (event) => isInGesture() && event.stopPropagation(), listening);
  list.addEventListener('pointerdown', ({ x, y }) => (pressedAt = { x, y }), listening);
  list.addEventListener(
    'pointerup',
    ({ x, y }) => (wasGesture = isInGesture() || Math.hypot(x - pressedAt.x, y - pressedAt.y) > TAP_SLOP),
    listening,
  );
  // A click from the keyboard has a detail of 0.
  list.addEventListener('click', (event) => wasGesture && event.detail > 0 && event.stopPropagation(), listening);
  return () => stop.abort();
}

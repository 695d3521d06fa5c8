import type { SliderTouch } from './sliderTouch';

/** Otherwise Chromium takes a quick drag for a fling, and swallows the next tap to stop it. */
export function claimTouches(element: HTMLElement | null, touch: SliderTouch): void {
  const claim = (event: TouchEvent): void => {
    if (touch.isDragAt(event.touches[0]) && event.cancelable) event.preventDefault();
  };
  element?.addEventListener('touchmove', claim, { passive: false });
}

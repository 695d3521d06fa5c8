/** Otherwise Chromium takes a quick drag for a fling, and swallows the next tap to stop it. */
export function claimTouches(element: HTMLElement | null): void {
  element?.addEventListener('touchmove', (event) => event.preventDefault(), { passive: false });
}

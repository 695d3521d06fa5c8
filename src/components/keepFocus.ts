/** Props for a view. In a browser, a tap on it then leaves the focus and the keyboard on the field in use. */
export const KEEP_FOCUS = { onMouseDown: (event: Event): void => event.preventDefault() };

import { createContext } from 'react';

/** `scrollToView(view)` scrolls the enclosing ScrollArea to a native view inside it. */
export const ScrollToViewContext = createContext(null);

/**
 * `trackFocusedInput(inputRef)` makes the enclosing ScrollArea keep that input above the keyboard,
 * until it is called with null. Outside a ScrollArea it does nothing.
 */
export const TrackFocusedInputContext = createContext(() => {});

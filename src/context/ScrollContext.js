import { createContext } from 'react';

/** `scrollToView(view)` scrolls the enclosing ScrollArea to a native view inside it. */
export const ScrollToViewContext = createContext(null);

import { createContext } from 'react';

/** `registerOverlay()` marks an overlay as open and returns the function that marks it closed. */
export const RegisterOverlayContext = createContext(null);

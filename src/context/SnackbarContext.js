import { createContext, useContext } from 'react';

export const ShowSnackbarContext = createContext(null);
export const HideSnackbarContext = createContext(null);

/** The height of the visible snackbar, or 0. Floating buttons move up by it. */
export const SnackbarHeightContext = createContext(0);

/** Returns `showSnackbar(message, { onUndo })`. A rejection of `onUndo` is shown to the user. */
export function useShowSnackbar() {
  return useContext(ShowSnackbarContext);
}

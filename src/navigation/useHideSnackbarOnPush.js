import { useContext, useRef } from 'react';

import { HideSnackbarContext } from '../context/SnackbarContext';

/**
 * Returns a listener for the stack's `state` event. On a newly opened screen, the snackbar would
 * cover fields and put an unrelated Undo next to Save. A form that closes keeps its confirmation.
 */
export function useHideSnackbarOnPush() {
  const hideSnackbar = useContext(HideSnackbarContext);
  const previousIndexRef = useRef(0);

  return function handleStateChange({ data: { state } }) {
    if (state.index > previousIndexRef.current) {
      hideSnackbar();
    }
    previousIndexRef.current = state.index;
  };
}

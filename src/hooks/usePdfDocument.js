import { useEffect, useEffectEvent, useState } from 'react';

import { logError } from '../utils/logError';

/**
 * Calls `loadDocument({ signal, onProgress })` on mount and on `reloadDocument`, and aborts it on
 * unmount. At most one of `progress`, `pdfDocument` and `hasFailed` is set.
 */
export function usePdfDocument(loadDocument) {
  const [state, setState] = useState({});
  const [reloadCount, setReloadCount] = useState(0);
  const startLoading = useEffectEvent(loadDocument);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const updateState = (newState) => !signal.aborted && setState(newState);

    startLoading({ signal, onProgress: (progress) => updateState({ progress }) })
      .then((pdfDocument) => updateState({ pdfDocument }))
      .catch((error) => {
        if (!signal.aborted) {
          logError('loadDocument', error);
          setState({ hasFailed: true });
        }
      });
    return () => controller.abort();
  }, [reloadCount]);

  function reloadDocument() {
    setState({});
    setReloadCount(reloadCount + 1);
  }

  return { ...state, reloadDocument };
}

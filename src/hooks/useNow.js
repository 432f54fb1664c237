import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToClock(intervalMs, onTick) {
  let tickTimeout;

  function handleTick() {
    clearTimeout(tickTimeout);
    tickTimeout = setTimeout(handleTick, intervalMs - (Date.now() % intervalMs));
    onTick();
  }

  handleTick();
  // Timers are suspended in the background.
  const subscription = AppState.addEventListener('change', handleTick);

  return () => {
    clearTimeout(tickTimeout);
    subscription.remove();
  };
}

/** Returns the current instant rounded down to `intervalMs`, and re-renders when that changes. */
export function useNow(intervalMs) {
  const subscribe = useCallback((onTick) => subscribeToClock(intervalMs, onTick), [intervalMs]);

  return useSyncExternalStore(subscribe, () => Math.floor(Date.now() / intervalMs) * intervalMs);
}

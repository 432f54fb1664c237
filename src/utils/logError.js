/** Writes to the local device log. `operation` and `error` must not contain user text. */
export function logError(operation, error) {
  // eslint-disable-next-line no-console -- This module is the only log sink.
  console.error(`${operation} failed`, error);
}

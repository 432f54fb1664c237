import { ErrorState } from './ErrorState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

/**
 * Loads what a stack screen needs, then renders `children(data)`, which returns the whole screen.
 * A failed refetch keeps the screen mounted, so a form does not lose its input.
 */
export function QueryScreen({ query, title, children }) {
  if (query.currentData !== undefined) {
    return children(query.currentData);
  }
  return (
    <Screen header={<ScreenHeader title={title} />}>
      {query.isError && <ErrorState onRetry={query.refetch} />}
    </Screen>
  );
}

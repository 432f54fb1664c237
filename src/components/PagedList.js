import { FlatList, StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme';
import { ADD_BUTTON_CLEARANCE } from './AddButton';
import { ErrorState } from './ErrorState';

/**
 * A virtualized list over an infinite `query`. The caller derives `data` from `query.currentData`.
 * Pass the child's id as `key`, so that a child switch resets the scroll position.
 */
export function PagedList({ query, header, emptyState, ...flatListProps }) {
  const isLoaded = query.currentData !== undefined && !query.isError;

  function loadNextPage() {
    if (isLoaded && query.hasNextPage) {
      query.fetchNextPage();
    }
  }

  return (
    <FlatList
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={isLoaded ? emptyState : null}
      ListFooterComponent={query.isError ? <ErrorState onRetry={query.refetch} /> : null}
      onEndReached={loadNextPage}
      initialNumToRender={4}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...flatListProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: ADD_BUTTON_CLEARANCE,
  },
});

import { AddButton } from '../AddButton';
import { PagedList } from '../PagedList';

/**
 * The days of a log under its `header`, with the add button. A failure of `pagesQuery` or of any
 * of `headerQueries` replaces the whole list with one error, whose retry repeats them all.
 */
export function LogList({
  pagesQuery,
  headerQueries,
  header,
  days,
  addLabel,
  onAdd,
  ...listProps
}) {
  const queries = [pagesQuery, ...headerQueries];
  const isError = queries.some((query) => query.isError);
  // Waiting for `headerQueries` as well prevents a layout shift when the header appears.
  const isReady = !isError && queries.every((query) => query.data !== undefined);
  const combinedQuery = {
    ...pagesQuery,
    currentData: isReady ? pagesQuery.currentData : undefined,
    isError,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };

  return (
    <>
      <PagedList
        query={combinedQuery}
        header={isReady ? header : null}
        data={isReady ? days : []}
        keyExtractor={(day) => day.date}
        {...listProps}
      />
      {/* The empty state has its own add button. */}
      {days.length > 0 && <AddButton label={addLabel} onPress={onAdd} />}
    </>
  );
}

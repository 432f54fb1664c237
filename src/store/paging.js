export const PAGE_SIZE = 30;

/**
 * `infiniteQueryOptions` for keyset paging. A page is `{ rows, ...anything else }` with at most
 * PAGE_SIZE rows, and `pageParam.lastRow` is the last row of the previous page, or null.
 */
export const KEYSET_PAGING = {
  initialPageParam: { lastRow: null },
  getNextPageParam: ({ rows }) => (rows.length < PAGE_SIZE ? undefined : { lastRow: rows.at(-1) }),
};

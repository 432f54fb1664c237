import {
  deleteGrowthEntry,
  getGrowthEntry,
  getLatestGrowthValue,
  listGrowthEntries,
  listGrowthEntryPage,
  upsertGrowthEntry,
} from '../database/growthRepository';
import { api, createQueryFn } from './api';
import { KEYSET_PAGING, PAGE_SIZE } from './paging';

const growthApi = api.injectEndpoints({
  endpoints: (build) => ({
    getGrowthEntryPages: build.infiniteQuery({
      infiniteQueryOptions: KEYSET_PAGING,
      queryFn: createQueryFn(async ({ queryArg: childId, pageParam }, { database }) => ({
        rows: await listGrowthEntryPage(database, { childId, ...pageParam, limit: PAGE_SIZE }),
      })),
      providesTags: ['GrowthEntry'],
    }),
    getGrowthEntries: build.query({
      queryFn: createQueryFn((childId, { database }) => listGrowthEntries(database, childId)),
      providesTags: ['GrowthEntry'],
    }),
    /** Returns `{ date, value }` or null for each measure. */
    getLatestGrowthValues: build.query({
      queryFn: createQueryFn(async (childId, { database }) => ({
        weight: await getLatestGrowthValue(database, childId, 'weight'),
        length: await getLatestGrowthValue(database, childId, 'length'),
        head: await getLatestGrowthValue(database, childId, 'head'),
      })),
      providesTags: ['GrowthEntry'],
    }),
    getGrowthEntry: build.query({
      queryFn: createQueryFn((entryId, { database }) => getGrowthEntry(database, entryId)),
      providesTags: ['GrowthEntry'],
    }),
    /** Takes a stored entry, or values without an id for a new one. */
    saveGrowthEntry: build.mutation({
      queryFn: createQueryFn((values, { database, createId }) => {
        const entry = values.id ? values : { ...values, id: createId(), createdAt: Date.now() };
        return upsertGrowthEntry(database, entry);
      }),
      invalidatesTags: ['GrowthEntry'],
    }),
    deleteGrowthEntry: build.mutation({
      queryFn: createQueryFn((entryId, { database }) => deleteGrowthEntry(database, entryId)),
      invalidatesTags: ['GrowthEntry'],
    }),
  }),
});

export const {
  useGetGrowthEntryPagesInfiniteQuery,
  useGetGrowthEntriesQuery,
  useGetLatestGrowthValuesQuery,
  useGetGrowthEntryQuery,
  useSaveGrowthEntryMutation,
  useDeleteGrowthEntryMutation,
} = growthApi;

import {
  deleteGrowthEntry,
  getGrowthEntry,
  getLatestGrowthValue,
  getLatestGrowthValues,
  listGrowthEntries,
  listGrowthEntryPage,
  upsertGrowthEntry,
} from '../database/growthEntryRepository';
import { api, createQueryFn } from './api';
import { KEYSET_PAGING, PAGE_SIZE } from './paging';

const growthApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** The first page carries the overview, so both load, fail and retry together. */
    getGrowthEntryPages: build.infiniteQuery({
      infiniteQueryOptions: KEYSET_PAGING,
      queryFn: createQueryFn(async ({ queryArg: childId, pageParam }, { database }) => ({
        rows: await listGrowthEntryPage(database, { childId, ...pageParam, limit: PAGE_SIZE }),
        latestValues: pageParam.lastRow ? null : await getLatestGrowthValues(database, childId),
      })),
      providesTags: ['GrowthEntry'],
    }),
    getGrowthEntries: build.query({
      queryFn: createQueryFn((childId, { database }) => listGrowthEntries(database, childId)),
      providesTags: ['GrowthEntry'],
    }),
    getLatestWeight: build.query({
      queryFn: createQueryFn((childId, { database }) =>
        getLatestGrowthValue(database, childId, 'weight'),
      ),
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
  useGetLatestWeightQuery,
  useGetGrowthEntryQuery,
  useSaveGrowthEntryMutation,
  useDeleteGrowthEntryMutation,
} = growthApi;

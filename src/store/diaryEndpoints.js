import { getDiaryDraft, listDiaryDrafts } from '../database/diaryDraftRepository';
import { getDiaryEntry, getDiaryOutline, listDiaryEntries } from '../database/diaryEntryRepository';
import { api, createQueryFn } from './api';
import { deleteEntry, discardDraft, saveDraft, saveEntry } from './diaryTransactions';
import { KEYSET_PAGING, PAGE_SIZE } from './paging';

/** Without this, a deleted draft stays listed and can be opened until the refetch has finished. */
async function removeCachedDraft({ entryId }, { dispatch, queryFulfilled }) {
  const [{ status }] = await Promise.allSettled([queryFulfilled]);
  if (status === 'fulfilled') {
    dispatch(
      api.util.updateQueryData('getDiaryDrafts', undefined, (drafts) =>
        drafts.filter((draft) => draft.entryId !== entryId),
      ),
    );
  }
}

const diaryApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Takes `{ childId, milestoneId?, searchText? }`. */
    getDiaryEntries: build.infiniteQuery({
      infiniteQueryOptions: KEYSET_PAGING,
      queryFn: createQueryFn(async ({ queryArg, pageParam }, { database }) => ({
        rows: await listDiaryEntries(database, { ...queryArg, ...pageParam, limit: PAGE_SIZE }),
      })),
      providesTags: ['DiaryEntry'],
    }),
    getDiaryEntry: build.query({
      queryFn: createQueryFn((entryId, { database }) => getDiaryEntry(database, entryId)),
      providesTags: ['DiaryEntry'],
    }),
    getDiaryOutline: build.query({
      queryFn: createQueryFn((childId, { database }) => getDiaryOutline(database, childId)),
      providesTags: ['DiaryEntry'],
      keepUnusedDataFor: 0,
    }),
    getDiaryDrafts: build.query({
      queryFn: createQueryFn((_, { database }) => listDiaryDrafts(database)),
      providesTags: ['DiaryDraft'],
    }),
    /** Takes `{ entryId, routeKey }`. The key stops a new form from reusing a closing form's data. */
    getDiaryFormData: build.query({
      queryFn: createQueryFn(async ({ entryId }, { database }) => ({
        entry: await getDiaryEntry(database, entryId),
        storedDraft: await getDiaryDraft(database, entryId),
      })),
      keepUnusedDataFor: 0,
    }),
    saveDiaryEntry: build.mutation({
      queryFn: createQueryFn(saveEntry),
      onQueryStarted: removeCachedDraft,
      invalidatesTags: ['DiaryEntry', 'DiaryDraft'],
    }),
    deleteDiaryEntry: build.mutation({
      queryFn: createQueryFn(deleteEntry),
      invalidatesTags: ['DiaryEntry', 'DiaryDraft'],
    }),
    saveDiaryDraft: build.mutation({
      queryFn: createQueryFn(saveDraft),
      invalidatesTags: ['DiaryDraft'],
    }),
    discardDiaryDraft: build.mutation({
      queryFn: createQueryFn(discardDraft),
      onQueryStarted: removeCachedDraft,
      invalidatesTags: ['DiaryDraft'],
    }),
  }),
});

export const {
  useGetDiaryEntriesInfiniteQuery,
  useGetDiaryEntryQuery,
  useGetDiaryOutlineQuery,
  useGetDiaryDraftsQuery,
  useGetDiaryFormDataQuery,
  useSaveDiaryEntryMutation,
  useDeleteDiaryEntryMutation,
  useSaveDiaryDraftMutation,
  useDiscardDiaryDraftMutation,
} = diaryApi;

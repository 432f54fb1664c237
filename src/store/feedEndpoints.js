import {
  deleteFeedLog,
  getFeedLog,
  getLastBreastKind,
  listBottleLogs,
  listFeedLogs,
  listFeedLogsInRange,
  listRunningFeedLogs,
  upsertFeedLog,
} from '../database/feedLogRepository';
import { sumFeedsByDay } from '../domain/feedTotals';
import { toCalendarDate } from '../utils/calendarDate';
import { api, createQueryFn } from './api';
import { applyLogChange } from './applyLogChange';
import { KEYSET_PAGING, PAGE_SIZE } from './paging';

const REPOSITORY = { getLog: getFeedLog, upsertLog: upsertFeedLog, deleteLog: deleteFeedLog };
const RECENT_BOTTLE_COUNT = 20;

async function loadFeedTotals(range, { database }) {
  return sumFeedsByDay(await listFeedLogsInRange(database, range));
}

/** `rangeLogs` covers the whole of each day in `rows`, so totals do not depend on paging. */
async function loadFeedPage({ queryArg: childId, pageParam: { lastRow } }, { database }) {
  const rows = await listFeedLogs(database, { childId, lastRow, limit: PAGE_SIZE });
  if (rows.length === 0) {
    return { rows, rangeLogs: [] };
  }
  const startDate = toCalendarDate(rows.at(-1).start);
  const endDate = toCalendarDate(rows[0].start);
  return { rows, rangeLogs: await listFeedLogsInRange(database, { childId, startDate, endDate }) };
}

async function loadFeedStatus(childId, { database }) {
  const runningLogs = await listRunningFeedLogs(database);
  const [lastLog = null] = await listFeedLogs(database, { childId, limit: 1 });
  const bottleLogs = await listBottleLogs(database, { childId, limit: RECENT_BOTTLE_COUNT });
  return {
    runningLog: runningLogs.find((feedLog) => feedLog.childId === childId) ?? null,
    lastLog,
    lastBreastKind: await getLastBreastKind(database, childId),
    hasBottleLogs: bottleLogs.length > 0,
    recentAmountsMl: bottleLogs.map(({ amountMl }) => amountMl).filter(Boolean),
  };
}

async function loadFeedFormData({ childId, feedLogId }, { database }) {
  return {
    storedLog: feedLogId ? await getFeedLog(database, feedLogId) : null,
    runningLogs: await listRunningFeedLogs(database),
    status: await loadFeedStatus(childId, { database }),
  };
}

const feedApi = api.injectEndpoints({
  endpoints: (build) => ({
    getFeedPages: build.infiniteQuery({
      infiniteQueryOptions: KEYSET_PAGING,
      queryFn: createQueryFn(loadFeedPage),
      providesTags: ['FeedLog'],
    }),
    getFeedTotals: build.query({
      queryFn: createQueryFn(loadFeedTotals),
      providesTags: ['FeedLog'],
    }),
    getFeedStatus: build.query({
      queryFn: createQueryFn(loadFeedStatus),
      providesTags: ['FeedLog'],
    }),
    getFeedFormData: build.query({
      queryFn: createQueryFn(loadFeedFormData),
      providesTags: ['FeedLog'],
      keepUnusedDataFor: 0,
    }),
    /** A feed log whose id is null is inserted under a new id. */
    saveFeedLog: build.mutation({
      queryFn: createQueryFn((feedLog, { database, createId }) =>
        upsertFeedLog(database, { ...feedLog, id: feedLog.id ?? createId() }),
      ),
      invalidatesTags: ['FeedLog'],
    }),
    changeFeedLog: build.mutation({
      queryFn: createQueryFn((change, { database }) =>
        applyLogChange(database, REPOSITORY, change),
      ),
      invalidatesTags: ['FeedLog'],
    }),
    deleteFeedLog: build.mutation({
      queryFn: createQueryFn((feedLogId, { database }) => deleteFeedLog(database, feedLogId)),
      invalidatesTags: ['FeedLog'],
    }),
  }),
});

export const {
  useGetFeedPagesInfiniteQuery,
  useGetFeedTotalsQuery,
  useGetFeedStatusQuery,
  useGetFeedFormDataQuery,
  useSaveFeedLogMutation,
  useChangeFeedLogMutation,
  useDeleteFeedLogMutation,
} = feedApi;

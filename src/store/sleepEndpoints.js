import {
  deleteSleepLog,
  getLastSleepEnd,
  getSleepLog,
  listRunningSleepLogs,
  listSleepLogs,
  listSleepLogsInRange,
  upsertSleepLog,
} from '../database/sleepLogRepository';
import { MAX_SLEEP_MS } from '../domain/sleepLog';
import { toCalendarDate } from '../utils/calendarDate';
import { api, createQueryFn } from './api';
import { applyLogChange } from './applyLogChange';
import { KEYSET_PAGING, PAGE_SIZE } from './paging';

const REPOSITORY = { getLog: getSleepLog, upsertLog: upsertSleepLog, deleteLog: deleteSleepLog };

/** `rangeLogs` is every sleep on the days that `rows` touch, so totals do not depend on paging. */
async function loadSleepPage({ queryArg: childId, pageParam: { lastRow } }, { database }) {
  const rows = await listSleepLogs(database, { childId, lastRow, limit: PAGE_SIZE });
  if (rows.length === 0) {
    return { rows, rangeLogs: [] };
  }
  const startDate = toCalendarDate(rows.at(-1).start);
  const endDate = toCalendarDate(rows[0].start + MAX_SLEEP_MS);
  return { rows, rangeLogs: await listSleepLogsInRange(database, { childId, startDate, endDate }) };
}

async function loadSleepStatus(childId, { database }) {
  const runningLogs = await listRunningSleepLogs(database);
  return {
    runningLog: runningLogs.find((sleepLog) => sleepLog.childId === childId) ?? null,
    lastEnd: await getLastSleepEnd(database, childId),
  };
}

async function loadSleepFormData({ sleepLogId }, { database }) {
  return {
    storedLog: sleepLogId ? await getSleepLog(database, sleepLogId) : null,
    runningLogs: await listRunningSleepLogs(database),
  };
}

const sleepApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSleepPages: build.infiniteQuery({
      infiniteQueryOptions: KEYSET_PAGING,
      queryFn: createQueryFn(loadSleepPage),
      providesTags: ['SleepLog'],
    }),
    getSleepLogsInRange: build.query({
      queryFn: createQueryFn((range, { database }) => listSleepLogsInRange(database, range)),
      providesTags: ['SleepLog'],
    }),
    getSleepStatus: build.query({
      queryFn: createQueryFn(loadSleepStatus),
      providesTags: ['SleepLog'],
    }),
    getSleepFormData: build.query({
      queryFn: createQueryFn(loadSleepFormData),
      providesTags: ['SleepLog'],
      keepUnusedDataFor: 0,
    }),
    /** A sleep log whose id is null is inserted under a new id. */
    saveSleepLog: build.mutation({
      queryFn: createQueryFn((sleepLog, { database, createId }) =>
        upsertSleepLog(database, { ...sleepLog, id: sleepLog.id ?? createId() }),
      ),
      invalidatesTags: ['SleepLog'],
    }),
    changeSleepLog: build.mutation({
      queryFn: createQueryFn((change, { database }) =>
        applyLogChange(database, REPOSITORY, change),
      ),
      invalidatesTags: ['SleepLog'],
    }),
    deleteSleepLog: build.mutation({
      queryFn: createQueryFn((sleepLogId, { database }) => deleteSleepLog(database, sleepLogId)),
      invalidatesTags: ['SleepLog'],
    }),
  }),
});

export const {
  useGetSleepPagesInfiniteQuery,
  useGetSleepLogsInRangeQuery,
  useGetSleepStatusQuery,
  useGetSleepFormDataQuery,
  useSaveSleepLogMutation,
  useChangeSleepLogMutation,
  useDeleteSleepLogMutation,
} = sleepApi;

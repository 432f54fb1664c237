import { skipToken } from '@reduxjs/toolkit/query/react';

import { MS_PER_MINUTE } from '../constants/time';
import { findOverlappingSleep, MAX_SLEEP_MS } from '../domain/sleepLog';
import { getSleepDurationError, toSleepLog } from '../domain/sleepSchema';
import { useGetSleepLogsInRangeQuery } from '../store/sleepEndpoints';
import { toCalendarDate } from '../utils/calendarDate';
import { useNow } from './useNow';

/** Returns a stored sleep of the same child that the sleep form's `values` overlap, if any. */
export function useOverlappingSleep(values) {
  const now = useNow(MS_PER_MINUTE);
  const sleepLog = toSleepLog(values);
  const isValid = values.isRunning || !getSleepDurationError(values);
  const startDate = toCalendarDate(sleepLog.start);
  const endDate = toCalendarDate(sleepLog.start + MAX_SLEEP_MS);
  const { currentData: sleepLogs = [] } = useGetSleepLogsInRangeQuery(
    isValid ? { childId: sleepLog.childId, startDate, endDate } : skipToken,
  );

  return findOverlappingSleep(sleepLog, sleepLogs, now);
}

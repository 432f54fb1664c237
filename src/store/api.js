import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import { logError } from '../utils/logError';

/** Each feature injects its endpoints. There is one tag for each kind of record. */
export const api = createApi({
  baseQuery: fakeBaseQuery(),
  tagTypes: [
    'Child',
    'MilestoneStatus',
    'SkillObservation',
    'SleepLog',
    'FeedLog',
    'GrowthEntry',
    'DiaryEntry',
    'DiaryDraft',
    'CheckupRecord',
    'ReminderPermission',
  ],
  endpoints: () => ({}),
});

/**
 * Turns `operation(argument, dependencies)` into a `queryFn`, where `dependencies` is the services
 * plus `database`. The result never throws, because a throwing `queryFn` skips invalidation.
 */
export function createQueryFn(operation) {
  return async (argument, { extra, endpoint }) => {
    try {
      return { data: (await operation(argument, extra)) ?? null };
    } catch (error) {
      logError(endpoint, error);
      return { error: { code: error.code ?? 'storageFailure' } };
    }
  };
}

import { api, createQueryFn } from './api';

const reminderApi = api.injectEndpoints({
  endpoints: (build) => ({
    getReminderPermission: build.query({
      queryFn: createQueryFn((_, { reminderScheduler }) => reminderScheduler.hasPermission()),
      providesTags: ['ReminderPermission'],
    }),
  }),
});

export const { useGetReminderPermissionQuery } = reminderApi;

export function recheckReminderPermission() {
  return api.util.invalidateTags(['ReminderPermission']);
}

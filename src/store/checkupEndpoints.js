import { listCheckupRecords, updateCheckupRecords } from '../database/checkupRecordRepository';
import { api, createQueryFn } from './api';

export const checkupApi = api.injectEndpoints({
  endpoints: (build) => ({
    getCheckupRecords: build.query({
      queryFn: createQueryFn((childId, { database }) => listCheckupRecords(database, childId)),
      providesTags: ['CheckupRecord'],
    }),
    /** Takes `{ childId, changes }`. Every write to a check-up record goes through it. */
    updateCheckupRecords: build.mutation({
      queryFn: createQueryFn((update, { database }) => updateCheckupRecords(database, update)),
      invalidatesTags: ['CheckupRecord'],
    }),
  }),
});

export const { useGetCheckupRecordsQuery, useUpdateCheckupRecordsMutation } = checkupApi;

import { getDiaryOutline } from '../database/diaryExportRepository';
import { api, createQueryFn } from './api';

const diaryExportApi = api.injectEndpoints({
  endpoints: (build) => ({
    getDiaryOutline: build.query({
      queryFn: createQueryFn((childId, { database }) => getDiaryOutline(database, childId)),
      providesTags: ['DiaryEntry'],
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useGetDiaryOutlineQuery } = diaryExportApi;

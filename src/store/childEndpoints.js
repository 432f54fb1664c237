import { getEarliestRecordDate, listChildren } from '../database/childRepository';
import { api, createQueryFn } from './api';
import { saveChild } from './saveChild';
import { selectSettings } from './settingsSlice';

export const childApi = api.injectEndpoints({
  endpoints: (build) => ({
    getChildren: build.query({
      queryFn: createQueryFn((_, { database }) => listChildren(database)),
      providesTags: ['Child'],
    }),
    getEarliestRecordDate: build.query({
      queryFn: createQueryFn((childId, { database }) => getEarliestRecordDate(database, childId)),
      keepUnusedDataFor: 0,
    }),
    /** Takes a stored child, or form values without an id for a new one. Returns the id. */
    saveChild: build.mutation({
      queryFn: createQueryFn(async (values, { database, createId }) => {
        const now = Date.now();
        const child = values.id ? values : { ...values, id: createId(), createdAt: now };
        await saveChild(database, child, now);
        return child.id;
      }),
      invalidatesTags: ['Child', 'MilestoneStatus'],
    }),
  }),
});

export const { useGetChildrenQuery, useGetEarliestRecordDateQuery, useSaveChildMutation } =
  childApi;

const NO_CHILDREN = [];
const selectChildrenResult = childApi.endpoints.getChildren.select();

export function selectChildren(state) {
  return selectChildrenResult(state).data ?? NO_CHILDREN;
}

/** Falls back to the first child, since settings can be missing after a restore. */
export function selectActiveChild(state) {
  const children = selectChildren(state);
  const { activeChildId } = selectSettings(state);
  return children.find((child) => child.id === activeChildId) ?? children[0];
}

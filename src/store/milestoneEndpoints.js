import { listCelebratedMilestoneIds } from '../database/milestoneStatusRepository';
import {
  deleteSkillObservation,
  listSkillObservations,
  upsertSkillObservation,
} from '../database/skillObservationRepository';
import { api, createQueryFn } from './api';
import { markStartedMilestones } from './saveChild';

const milestoneApi = api.injectEndpoints({
  endpoints: (build) => ({
    getCelebratedMilestoneIds: build.query({
      queryFn: createQueryFn((childId, { database }) =>
        listCelebratedMilestoneIds(database, childId),
      ),
      providesTags: ['MilestoneStatus'],
    }),
    markStartedMilestones: build.mutation({
      queryFn: createQueryFn((child, { database }) =>
        markStartedMilestones(database, child, Date.now()),
      ),
      invalidatesTags: ['MilestoneStatus'],
    }),
    getSkillObservations: build.query({
      queryFn: createQueryFn((childId, { database }) => listSkillObservations(database, childId)),
      providesTags: ['SkillObservation'],
    }),
    saveSkillObservation: build.mutation({
      queryFn: createQueryFn((observation, { database }) =>
        upsertSkillObservation(database, observation),
      ),
      invalidatesTags: ['SkillObservation'],
    }),
    deleteSkillObservation: build.mutation({
      queryFn: createQueryFn((observation, { database }) =>
        deleteSkillObservation(database, observation),
      ),
      invalidatesTags: ['SkillObservation'],
    }),
  }),
});

export const {
  useGetCelebratedMilestoneIdsQuery,
  useMarkStartedMilestonesMutation,
  useGetSkillObservationsQuery,
  useSaveSkillObservationMutation,
  useDeleteSkillObservationMutation,
} = milestoneApi;

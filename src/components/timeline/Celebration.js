import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ROUTES } from '../../constants/routes';
import { getMilestone, listStartedMilestoneIds } from '../../domain/timeline';
import { useActiveChild } from '../../hooks/useChildren';
import { useToday } from '../../hooks/useToday';
import {
  useGetCelebratedMilestoneIdsQuery,
  useMarkStartedMilestonesMutation,
} from '../../store/milestoneEndpoints';
import { CelebrationDialog } from './CelebrationDialog';

/** Shows the active child's latest milestone once, over the tabs and never over a form. */
export function Celebration() {
  const navigation = useNavigation();
  const child = useActiveChild();
  const today = useToday();
  const { currentData: celebratedIds, isFetching } = useGetCelebratedMilestoneIdsQuery(child.id);
  const [markStartedMilestones] = useMarkStartedMilestonesMutation();
  // Closes the dialog even if the write fails; it then plays again after the next start.
  const [dismissedKey, setDismissedKey] = useState(null);

  const milestoneId = listStartedMilestoneIds(child, today).at(-1);
  const celebrationKey = `${child.id}/${milestoneId}`;
  const isDue = celebratedIds && !isFetching && !celebratedIds.includes(milestoneId);

  function dismissCelebration() {
    setDismissedKey(celebrationKey);
    markStartedMilestones(child);
  }

  function openMilestone() {
    dismissCelebration();
    navigation.navigate(ROUTES.milestone, { childId: child.id, milestoneId });
  }

  if (!isDue || dismissedKey === celebrationKey) {
    return null;
  }
  return (
    <CelebrationDialog
      child={child}
      milestone={getMilestone(milestoneId)}
      today={today}
      onRead={openMilestone}
      onClose={dismissCelebration}
    />
  );
}

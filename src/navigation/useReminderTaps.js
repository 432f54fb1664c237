import { useEffect, useEffectEvent } from 'react';

import { ROUTES } from '../constants/routes';
import { useServices } from '../context/ServicesContext';
import { parseReminderId } from '../domain/reminderId';
import { useChildren } from '../hooks/useChildren';
import { useUpdateSettings } from '../hooks/useSettings';

/** Opens the child and screen of a tapped reminder, on top of whatever is open. */
export function useReminderTaps(navigation) {
  const { reminderScheduler } = useServices();
  const children = useChildren();
  const updateSettings = useUpdateSettings();

  const openReminder = useEffectEvent((reminderId) => {
    const { subject, childId, subjectId } = parseReminderId(reminderId);
    if (!children.some((child) => child.id === childId)) {
      return;
    }
    updateSettings({ activeChildId: childId });
    if (subject === 'milestone') {
      navigation.push(ROUTES.milestone, { childId, milestoneId: Number(subjectId) });
    } else {
      navigation.push(ROUTES.visit, { childId, visitId: subjectId });
    }
  });

  useEffect(
    () => reminderScheduler.subscribeToTaps((reminderId) => openReminder(reminderId)),
    [reminderScheduler],
  );
}

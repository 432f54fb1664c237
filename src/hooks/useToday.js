import { useSelector } from 'react-redux';

import { selectToday } from '../store/todaySlice';

/** Returns today's calendar date, refreshed at midnight and when the app returns to the foreground. */
export function useToday() {
  return useSelector(selectToday);
}

import { listCheckupRecords } from '../database/checkupRecordRepository';
import { listFeedLogsInRange } from '../database/feedLogRepository';
import { listGrowthEntries } from '../database/growthEntryRepository';
import { listSkillObservations } from '../database/skillObservationRepository';
import { listSleepLogsInRange } from '../database/sleepLogRepository';
import { buildVisitSummary } from '../domain/visitSummary';
import { getWeekRange } from '../domain/week';
import { createVisitSummaryDocument } from '../pdf/visitSummaryDocument';
import { toCalendarDate } from '../utils/calendarDate';

/** Returns a thunk that resolves to `{ html, fileName }`. `visitId` is optional. */
export function loadVisitSummaryDocument({ child, visitId }) {
  return async (dispatch, getState, { database }) => {
    const now = Date.now();
    const logFilter = { childId: child.id, ...getWeekRange(toCalendarDate(now)) };
    const records = {
      checkupRecords: await listCheckupRecords(database, child.id),
      growthEntries: await listGrowthEntries(database, child.id),
      skillObservations: await listSkillObservations(database, child.id),
      sleepLogs: await listSleepLogsInRange(database, logFilter),
      feedLogs: await listFeedLogsInRange(database, logFilter),
    };
    return createVisitSummaryDocument(buildVisitSummary({ child, visitId, records, now }));
  };
}

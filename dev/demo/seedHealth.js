import { updateCheckupRecords } from '../../src/database/checkupRecordRepository';
import { buildVisitDoneChanges } from '../../src/domain/checkupChanges';
import { buildVisits, findNextVisit } from '../../src/domain/visits';
import { toCalendarDate, toInstant } from '../../src/utils/calendarDate';

const LATEST_VISIT_NOTE = 'All well. Fell asleep on the way home.';
const QUESTIONS_TEXT = 'How much tummy time is enough?\nAny tips for the dry skin on the cheeks?';

async function completePastVisits(database, child, today) {
  const saveChanges = (changes) => updateCheckupRecords(database, { childId: child.id, changes });
  const pastVisits = buildVisits(child, []).filter(({ date }) => date < today);

  await saveChanges(pastVisits.flatMap((visit) => buildVisitDoneChanges(visit, visit.date)));
  if (pastVisits.length > 0) {
    await saveChanges([{ checkupId: pastVisits.at(-1).id, note: LATEST_VISIT_NOTE }]);
  }
}

export async function seedHealth({ database, baby, sibling, now }) {
  const today = toCalendarDate(now);
  await completePastVisits(database, baby, today);
  await completePastVisits(database, sibling, today);

  const nextVisit = findNextVisit(buildVisits(baby, []), today);
  if (nextVisit) {
    const change = {
      checkupId: nextVisit.id,
      appointmentAt: toInstant(nextVisit.date, 10, 30),
      questionsText: QUESTIONS_TEXT,
    };
    await updateCheckupRecords(database, { childId: baby.id, changes: [change] });
  }
}

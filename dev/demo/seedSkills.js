import { upsertSkillObservation } from '../../src/database/skillObservationRepository';
import { buildTimeline } from '../../src/domain/timeline';
import { addCalendarDays, toCalendarDate } from '../../src/utils/calendarDate';

const SKILLS_PER_MILESTONE = 2;
const DAYS_BETWEEN_SKILLS = 9;

export async function seedSkills({ database, baby, sibling, now }) {
  const today = toCalendarDate(now);
  const observations = [baby, sibling].flatMap((child) =>
    buildTimeline(child, today).flatMap(({ milestone, startDate }) =>
      milestone.skills.slice(0, SKILLS_PER_MILESTONE).map((skill, index) => ({
        childId: child.id,
        skillId: skill.id,
        date: addCalendarDays(startDate, (index + 1) * DAYS_BETWEEN_SKILLS),
      })),
    ),
  );
  for (const observation of observations.filter(({ date }) => date <= today)) {
    await upsertSkillObservation(database, observation);
  }
}

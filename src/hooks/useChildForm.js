import { createChildSchema } from '../domain/childSchema';
import { useSaveChildMutation } from '../store/childEndpoints';
import { toCalendarDate } from '../utils/calendarDate';
import { useSchemaForm } from './useSchemaForm';

const NEW_CHILD = {
  name: '',
  birthDate: null,
  expectedBirthDate: null,
  sex: 'unstated',
  color: null,
};

/** Edits `child`, or a new child without it. `submitChild(values)` resolves to the child's id. */
export function useChildForm({ child, earliestRecordDate } = {}) {
  const [saveChild] = useSaveChildMutation();
  const form = useSchemaForm({
    defaultValues: child ?? NEW_CHILD,
    createSchema: (now) =>
      createChildSchema({
        today: toCalendarDate(now),
        storedBirthDate: child?.birthDate,
        earliestRecordDate,
      }),
  });

  return { form, submitChild: (values) => saveChild(values).unwrap() };
}

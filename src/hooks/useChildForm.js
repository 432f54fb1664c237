import { DEFAULT_SWATCH_NAME } from '../constants/theme';
import { createChildSchema } from '../domain/childSchema';
import { useSaveChildMutation } from '../store/childEndpoints';
import { toCalendarDate } from '../utils/calendarDate';
import { useChildren } from './useChildren';
import { useSchemaForm } from './useSchemaForm';

const NEW_CHILD = {
  name: '',
  birthDate: null,
  expectedBirthDate: null,
  sex: 'unstated',
};

/** Those that differ most from the default blue come first. */
const SUGGESTED_COLORS = ['green', 'yellow', 'pink', 'purple', 'blue'];

/** Siblings can share an initial, and then only the colour distinguishes their avatars. */
function suggestColor(siblings) {
  if (siblings.length === 0) {
    return null;
  }
  const usedColors = siblings.map((sibling) => sibling.color ?? DEFAULT_SWATCH_NAME);
  return SUGGESTED_COLORS.find((color) => !usedColors.includes(color)) ?? null;
}

/** Edits `child`, or a new child without it. `submitChild(values)` resolves to the child's id. */
export function useChildForm({ child, earliestRecordDate } = {}) {
  const [saveChild] = useSaveChildMutation();
  const children = useChildren();
  const form = useSchemaForm({
    defaultValues: child ?? { ...NEW_CHILD, color: suggestColor(children) },
    createSchema: (now) =>
      createChildSchema({
        today: toCalendarDate(now),
        storedBirthDate: child?.birthDate,
        earliestRecordDate,
      }),
  });

  return { form, submitChild: (values) => saveChild(values).unwrap() };
}

import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';

import { createDiaryEntrySchema } from '../domain/diaryEntrySchema';
import { toCalendarDate } from '../utils/calendarDate';
import { useDiaryDraft } from './useDiaryDraft';
import { usePhotoImport } from './usePhotoImport';
import { useSchemaForm } from './useSchemaForm';

function toFormValues({ title = '', body = '', date, milestoneId = null, photos = [] }) {
  return { title, body, date, milestoneId, photos };
}

/**
 * Edits the first of `storedDraft`, `entry` and `newEntry` that exists, and stores every change
 * as a draft. `newEntry` is `{ date, title?, milestoneId? }`.
 */
export function useDiaryForm({ child, entryId, storedDraft, entry, newEntry }) {
  const form = useSchemaForm({
    defaultValues: toFormValues(storedDraft?.content ?? entry ?? newEntry),
    createSchema: (now) =>
      createDiaryEntrySchema({
        birthDate: child.birthDate,
        today: toCalendarDate(now),
        storedDate: entry?.date,
      }),
  });
  const draft = useDiaryDraft({ form, childId: child.id, entryId });
  const photoImport = usePhotoImport({ form, draft, childId: child.id });

  const values = useWatch({ control: form.control });
  const { isDirty } = form.formState;
  const hasChanges = Boolean(storedDraft) || isDirty || photoImport.isImporting;

  const handleChange = useEffectEvent(() => {
    if (hasChanges) {
      draft.writeDraft();
    } else {
      draft.clearDraft();
    }
  });
  useEffect(() => handleChange(), [values, hasChanges]);

  async function keepDraft() {
    await photoImport.waitForImport();
    await draft.keepDraft();
  }

  return {
    form,
    hasChanges,
    photoImport,
    hasDraftFailed: draft.hasWriteFailed,
    submitDraft: draft.submitDraft,
    discardDraft: draft.discardDraft,
    keepDraft,
  };
}

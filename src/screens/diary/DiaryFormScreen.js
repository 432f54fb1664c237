import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { CountedTextField } from '../../components/diary/CountedTextField';
import { MilestoneField } from '../../components/diary/MilestoneField';
import { PhotosCard } from '../../components/diary/PhotosCard';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { Notice } from '../../components/Notice';
import { QueryScreen } from '../../components/QueryScreen';
import { WARNING_ACCENT } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from '../../domain/diaryEntrySchema';
import { getMaxRecordDate } from '../../domain/fieldSchemas';
import { useChild } from '../../hooks/useChildren';
import { useDiaryForm } from '../../hooks/useDiaryForm';
import { useToday } from '../../hooks/useToday';
import { useGetDiaryFormDataQuery } from '../../store/diaryEndpoints';

function DiaryForm({ child, entryId, entry, storedDraft, presetValues }) {
  const { t } = useTranslation();
  const today = useToday();
  const maxDate = getMaxRecordDate({ birthDate: child.birthDate, today, storedDate: entry?.date });
  const newEntry = { date: maxDate, ...presetValues };
  const diaryForm = useDiaryForm({ child, entryId, storedDraft, entry, newEntry });

  return (
    <FormScreen
      form={diaryForm.form}
      title={t('diary.childDiary', { name: child.name })}
      submitLabel={diaryForm.photoImport.isImporting ? t('diary.addingPhotos') : t('common.save')}
      submitButtonProps={diaryForm.photoImport.isImporting && { isBusy: true }}
      savedMessage={t('diary.saved')}
      hasChanges={diaryForm.hasChanges}
      onSubmit={diaryForm.submitDraft}
      onDiscard={diaryForm.discardDraft}
      onKeepDraft={diaryForm.keepDraft}
    >
      {diaryForm.hasDraftFailed && (
        <Notice accent={WARNING_ACCENT} message={t('diary.errors.draftNotSaved')} />
      )}
      <Card>
        <CountedTextField name="title" label={t('diary.title')} lengthLimit={MAX_TITLE_LENGTH} />
        <CountedTextField
          multiline
          name="body"
          label={t('diary.body')}
          placeholder={t('diary.bodyPlaceholder')}
          lengthLimit={MAX_BODY_LENGTH}
          style={styles.body}
        />
      </Card>
      <PhotosCard photoImport={diaryForm.photoImport} />
      <Card>
        <DateField
          name="date"
          label={t('common.date')}
          minDate={child.birthDate}
          maxDate={maxDate}
        />
        <MilestoneField child={child} />
      </Card>
    </FormScreen>
  );
}

/** `entryId` names a saved entry or a draft. Without it, the form starts a draft of its own. */
export function DiaryFormScreen({ route }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const [newEntryId] = useState(createId);
  const { childId, entryId = newEntryId, ...presetValues } = route.params;
  const child = useChild(childId);
  const formDataQuery = useGetDiaryFormDataQuery({ entryId, routeKey: route.key });

  return (
    <QueryScreen query={formDataQuery} title={t('diary.childDiary', { name: child.name })}>
      {(formData) => (
        <DiaryForm
          key={entryId}
          child={child}
          entryId={entryId}
          presetValues={presetValues}
          {...formData}
        />
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: 112 },
});

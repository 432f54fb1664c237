import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { ItemFormCard } from '../../components/health/ItemFormCard';
import { VisitItemLoader } from '../../components/health/VisitItemLoader';
import { createQuestionsSchema } from '../../domain/checkupSchemas';
import { useSaveCheckupChanges } from '../../hooks/useCheckupActions';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { trimToNull } from '../../utils/text';

export function QuestionsFormScreen({ route }) {
  const { t } = useTranslation();
  const { childId, checkupId } = route.params;

  return (
    <VisitItemLoader childId={childId} checkupId={checkupId} title={t('health.questions.title')}>
      {({ child, visit }) => <QuestionsForm child={child} visit={visit} />}
    </VisitItemLoader>
  );
}

function QuestionsForm({ child, visit }) {
  const { t } = useTranslation();
  const saveChanges = useSaveCheckupChanges(child);
  const form = useSchemaForm({
    defaultValues: { questionsText: visit.questionsText ?? '' },
    createSchema: createQuestionsSchema,
  });

  function saveQuestions({ questionsText }) {
    return saveChanges([{ checkupId: visit.id, questionsText: trimToNull(questionsText) }]);
  }

  return (
    <FormScreen
      form={form}
      title={t('health.questions.title')}
      submitLabel={t('common.save')}
      savedMessage={t('health.questions.saved')}
      onSubmit={saveQuestions}
    >
      <ItemFormCard child={child} item={visit}>
        <TextField
          name="questionsText"
          label={t('health.questions.field')}
          placeholder={t('health.questions.placeholder')}
          hint={t('health.questions.fieldHint')}
          multiline
          style={styles.input}
        />
      </ItemFormCard>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 168 },
});

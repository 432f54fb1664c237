import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import {
  BottleFields,
  BreastFields,
  FeedTimerFields,
  FeedTypeField,
} from '../../components/food/FeedDetailFields';
import { FeedStartField } from '../../components/food/FeedStartField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { LogChildField } from '../../components/log/LogChildField';
import { Notice } from '../../components/Notice';
import { QueryScreen } from '../../components/QueryScreen';
import {
  createFeedSchema,
  getNewFeedFormValues,
  getStoredFeedFormValues,
  toFeedLog,
} from '../../domain/feedSchema';
import { useChild, useChildren } from '../../hooks/useChildren';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useGetFeedFormDataQuery, useSaveFeedLogMutation } from '../../store/feedEndpoints';

function FeedForm({ childId, kind, storedLog, runningLogs, status }) {
  const { t } = useTranslation();
  const children = useChildren();
  const [saveFeedLog] = useSaveFeedLogMutation();
  const [defaultValues] = useState(() =>
    storedLog
      ? getStoredFeedFormValues(storedLog, Date.now())
      : getNewFeedFormValues({ childId, kind, status, now: Date.now() }),
  );
  // Saving changes `storedLog` while the screen is still closing, which must not move its content.
  const [hasTimer] = useState(Boolean(storedLog?.isRunning));
  const form = useSchemaForm({
    defaultValues,
    createSchema: (now) => createFeedSchema({ children, runningLogs, storedLog, now }),
  });
  const values = useWatch({ control: form.control });
  const child = useChild(values.childId);
  const isTimerStale = hasTimer && !defaultValues.isRunning;

  return (
    <FormScreen
      form={form}
      title={t('food.formTitle', { name: child.name })}
      submitLabel={t('food.save')}
      savedMessage={t('food.saved', { name: child.name })}
      onSubmit={(validValues) => saveFeedLog(toFeedLog(validValues)).unwrap()}
    >
      {isTimerStale && <Notice icon="timer-outline" message={t('food.staleTimer')} />}
      {defaultValues.isRunning && <FeedTimerFields child={child} values={values} />}
      {!hasTimer && <FeedTypeField />}
      {values.type === 'breast' && <BreastFields isRunning={values.isRunning} />}
      {values.type === 'bottle' && <BottleFields recentAmountsMl={status.recentAmountsMl} />}
      <Card>
        <FeedStartField child={child} values={values} />
        <TextField
          name="note"
          label={t('common.note')}
          placeholder={values.type === 'solids' ? t('food.solidsPlaceholder') : undefined}
          multiline
        />
        {values.id !== null && <LogChildField child={child} />}
      </Card>
    </FormScreen>
  );
}

export function FeedFormScreen({ route }) {
  const { t } = useTranslation();
  const { childId, feedLogId, kind } = route.params;
  const { name } = useChild(childId);
  const query = useGetFeedFormDataQuery({ childId, feedLogId });

  return (
    <QueryScreen query={query} title={t('food.formTitle', { name })}>
      {(formData) => <FeedForm childId={childId} kind={kind} {...formData} />}
    </QueryScreen>
  );
}

import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { LogChildField } from '../../components/log/LogChildField';
import { TimerStateField } from '../../components/log/TimerStateField';
import { Notice } from '../../components/Notice';
import { QueryScreen } from '../../components/QueryScreen';
import { SleepDurationCard } from '../../components/sleep/SleepDurationCard';
import { SleepTimeFields } from '../../components/sleep/SleepTimeFields';
import { createSleepSchema, getSleepFormValues, toSleepLog } from '../../domain/sleepSchema';
import { useChild, useChildren } from '../../hooks/useChildren';
import { useOverlappingSleep } from '../../hooks/useOverlappingSleep';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { formatSleepRange } from '../../i18n/formatLog';
import { useGetSleepFormDataQuery, useSaveSleepLogMutation } from '../../store/sleepEndpoints';

function SleepForm({ childId, storedLog, runningLogs }) {
  const { t } = useTranslation();
  const children = useChildren();
  const [saveSleepLog] = useSaveSleepLogMutation();
  const [defaultValues] = useState(() =>
    getSleepFormValues({ childId, storedLog, now: Date.now() }),
  );
  // Saving changes `storedLog` while the screen is still closing, which must not move its content.
  const [hasTimer] = useState(storedLog?.end === null);
  const form = useSchemaForm({
    defaultValues,
    createSchema: (now) => createSleepSchema({ children, runningLogs, storedLog, now }),
  });
  const values = useWatch({ control: form.control });
  const child = useChild(values.childId);
  const overlappingLog = useOverlappingSleep(values);
  const isNew = values.id === null;
  const isTimerForgotten = hasTimer && !defaultValues.isRunning;
  const { name } = child;

  return (
    <FormScreen
      form={form}
      title={t('sleep.formTitle', { name })}
      submitLabel={t('sleep.save')}
      savedMessage={t(overlappingLog ? 'sleep.savedWithOverlap' : 'sleep.saved', { name })}
      onSubmit={(validValues) => saveSleepLog(toSleepLog(validValues)).unwrap()}
    >
      {isTimerForgotten && <Notice icon="timer-outline" message={t('sleep.forgotten', { name })} />}
      <SleepDurationCard values={values}>
        {(isNew || defaultValues.isRunning) && (
          <TimerStateField
            child={child}
            accent="sleep"
            runningLabel={t('sleep.running')}
            finishedLabel={t('sleep.finished')}
          />
        )}
      </SleepDurationCard>
      <Card>
        <SleepTimeFields child={child} values={values} hasFixedStartDate={isTimerForgotten} />
        {overlappingLog && (
          <Notice
            accent="food"
            icon="layers-outline"
            message={t('sleep.overlap', { range: formatSleepRange(overlappingLog) })}
          />
        )}
        <TextField name="note" label={t('common.note')} multiline />
        {!isNew && <LogChildField child={child} />}
      </Card>
    </FormScreen>
  );
}

export function SleepFormScreen({ route }) {
  const { t } = useTranslation();
  const { childId, sleepLogId } = route.params;
  const { name } = useChild(childId);
  const query = useGetSleepFormDataQuery({ sleepLogId });

  return (
    <QueryScreen query={query} title={t('sleep.formTitle', { name })}>
      {(formData) => <SleepForm childId={childId} {...formData} />}
    </QueryScreen>
  );
}

import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { DurationCard } from '../../components/log/DurationCard';
import { LogChildField } from '../../components/log/LogChildField';
import { TimerStateField } from '../../components/log/TimerStateField';
import { Notice } from '../../components/Notice';
import { QueryScreen } from '../../components/QueryScreen';
import { SleepTimeFields } from '../../components/sleep/SleepTimeFields';
import { LOG_ICONS } from '../../constants/logIcons';
import { WARNING_ACCENT } from '../../constants/theme';
import { countMinutesBetween, floorToMinute } from '../../domain/logTime';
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
  const { isDirty, isSubmitSuccessful } = form.formState;
  // The times of a new sleep are only a proposal until changed, and once saved it overlaps itself.
  const canWarn = !isNew || (isDirty && !isSubmitSuccessful);
  const isTimerStale = hasTimer && !defaultValues.isRunning;
  const { name } = child;

  return (
    <FormScreen
      form={form}
      title={t('sleep.formTitle', { name })}
      submitLabel={t('sleep.save')}
      savedMessage={t(overlappingLog ? 'sleep.savedWithOverlap' : 'sleep.saved', { name })}
      onSubmit={(validValues) => saveSleepLog(toSleepLog(validValues)).unwrap()}
    >
      {isTimerStale && <Notice icon="timer-outline" message={t('sleep.staleTimer', { name })} />}
      <DurationCard
        icon={LOG_ICONS.sleep}
        accent="sleep"
        label={t('sleep.duration')}
        timerStart={values.isRunning ? values.start : null}
        minutes={countMinutesBetween(values.start, values.end)}
      >
        {(isNew || defaultValues.isRunning) && (
          <TimerStateField
            child={child}
            accent="sleep"
            runningLabel={t('sleep.running')}
            finishedLabel={t('sleep.finished')}
            getFinishedValues={(now) => ({ end: floorToMinute(now) })}
          />
        )}
      </DurationCard>
      <Card>
        <SleepTimeFields child={child} values={values} hasFixedStartDate={isTimerStale} />
        {overlappingLog && canWarn && (
          <Notice
            accent={WARNING_ACCENT}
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

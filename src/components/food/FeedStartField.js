import { useEffect, useRef } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { inferCorrectedInstant, inferRecentInstant } from '../../domain/dateInference';
import { getFeedDurationMs, getFeedStartChanges } from '../../domain/feedSchema';
import { useSetFormValues } from '../../hooks/useSetFormValues';
import { InstantField } from '../log/InstantField';

/**
 * The start of a feed. Until the user sets it, that of a new feed moves back so that the feed does
 * not end in the future. Until the user picks a date, that is inferred from the picked time.
 */
export function FeedStartField({ child, values }) {
  const { t } = useTranslation();
  const { formState, setValue } = useFormContext();
  const setFormValues = useSetFormValues();
  const isNew = values.id === null;
  const isStartSetRef = useRef(!isNew);
  const isDatePickedRef = useRef(false);

  const durationMs = getFeedDurationMs(values);
  const initialStart = formState.defaultValues.start;
  useEffect(() => {
    if (!isStartSetRef.current) {
      setValue('start', Math.min(initialStart, Date.now() - durationMs));
    }
  }, [durationMs, initialStart, setValue]);

  function changeStart(start) {
    isStartSetRef.current = true;
    setFormValues(getFeedStartChanges(values, start));
  }

  function changeDate(start) {
    isDatePickedRef.current = true;
    changeStart(start);
  }

  function changeTime(start) {
    if (isDatePickedRef.current) {
      changeStart(start);
    } else if (isNew) {
      changeStart(inferRecentInstant(start, Date.now()));
    } else {
      changeStart(inferCorrectedInstant(start, values.start));
    }
  }

  return (
    <InstantField
      name="start"
      label={t('food.start')}
      child={child}
      onPickDate={changeDate}
      onPickTime={changeTime}
      onPickShortcut={changeStart}
    />
  );
}

import { useEffect, useRef } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { inferCorrectedInstant, inferRecentInstant } from '../../domain/dateInference';
import { getFeedStartChanges, getFeedStartFromEnd } from '../../domain/feedSchema';
import { useSetFormValues } from '../../hooks/useSetFormValues';
import { InstantField } from '../log/InstantField';

/**
 * The start of a feed. Until the user sets it, a new feed ends when its form was opened. Until the
 * user picks a date, that is inferred from the picked time.
 */
export function FeedStartField({ child, values }) {
  const { t } = useTranslation();
  const { formState, setValue } = useFormContext();
  const setFormValues = useSetFormValues();
  const isNew = values.id === null;
  const isStartSetRef = useRef(!isNew);
  const isDatePickedRef = useRef(false);

  const proposedStart = getFeedStartFromEnd(values, formState.defaultValues.start);
  useEffect(() => {
    if (!isStartSetRef.current) {
      setValue('start', proposedStart);
    }
  }, [proposedStart, setValue]);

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

import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { inferCorrectedInstant, inferRecentInstant } from '../../domain/dateInference';
import { useSetFormValues } from '../../hooks/useSetFormValues';
import { InstantField } from '../log/InstantField';

/** The start of a feed. Until the user picks a date, it is inferred from the picked time. */
export function FeedStartField({ child, values }) {
  const { t } = useTranslation();
  const setFormValues = useSetFormValues();
  const isDatePickedRef = useRef(false);

  function changeDate(start) {
    isDatePickedRef.current = true;
    setFormValues({ start });
  }

  function changeTime(start) {
    if (isDatePickedRef.current) {
      setFormValues({ start });
    } else if (values.id === null) {
      setFormValues({ start: inferRecentInstant(start, Date.now()) });
    } else {
      setFormValues({ start: inferCorrectedInstant(start, values.start) });
    }
  }

  return (
    <InstantField
      name="start"
      label={t('food.start')}
      child={child}
      onPickShortcut={(start) => setFormValues({ start })}
      onPickDate={changeDate}
      onPickTime={changeTime}
    />
  );
}

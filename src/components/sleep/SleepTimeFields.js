import { useRef } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  inferCorrectedSleepDates,
  inferRecentInstant,
  inferSleepDates,
} from '../../domain/dateInference';
import { useSetFormValues } from '../../hooks/useSetFormValues';
import { InstantField } from '../log/InstantField';

/**
 * The start and end of a sleep. Picking only the two clock times is enough: dates that the user has
 * not picked are inferred. `hasFixedStartDate` keeps the start's date from the outset.
 */
export function SleepTimeFields({ child, values, hasFixedStartDate }) {
  const { t } = useTranslation();
  const { formState } = useFormContext();
  const setFormValues = useSetFormValues();
  // The `anchor` of inferSleepDates once a date is fixed: null, then 'start' or 'both'.
  const fixedAnchorRef = useRef(hasFixedStartDate ? 'start' : null);
  const isNew = values.id === null;

  function changeInterval(changes) {
    const interval = { ...values, ...changes };
    if (isNew || fixedAnchorRef.current) {
      const anchor = fixedAnchorRef.current ?? 'now';
      setFormValues(inferSleepDates(interval, { anchor, now: Date.now() }));
    } else {
      setFormValues(inferCorrectedSleepDates(interval, formState.defaultValues));
    }
  }

  function changeStartDate(start) {
    fixedAnchorRef.current ??= 'start';
    changeInterval({ start });
  }

  function changeEndDate(end) {
    fixedAnchorRef.current = 'both';
    changeInterval({ end });
  }

  /** A shortcut gives an exact instant, so only an inferred start can move. */
  function applyEndShortcut(end) {
    const anchor = isNew && !fixedAnchorRef.current ? 'end' : 'both';
    setFormValues(inferSleepDates({ start: values.start, end }, { anchor }));
  }

  if (values.isRunning) {
    return (
      <InstantField
        name="start"
        label={t('sleep.fellAsleep')}
        child={child}
        onPickShortcut={(start) => setFormValues({ start })}
        onPickDate={(start) => setFormValues({ start })}
        onPickTime={(start) => setFormValues({ start: inferRecentInstant(start, Date.now()) })}
      />
    );
  }
  return (
    <>
      <InstantField
        name="start"
        label={t('sleep.fellAsleep')}
        child={child}
        onPickDate={changeStartDate}
        onPickTime={(start) => changeInterval({ start })}
      />
      <InstantField
        name="end"
        label={t('sleep.wokeUp')}
        child={child}
        onPickShortcut={applyEndShortcut}
        onPickDate={changeEndDate}
        onPickTime={(end) => changeInterval({ end })}
      />
    </>
  );
}

import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { inferRecentInstant, inferSleepDates } from '../../domain/dateInference';
import { useSetFormValues } from '../../hooks/useSetFormValues';
import { InstantField } from '../log/InstantField';

/**
 * The start and end of a sleep. Picking only the two clock times is enough: dates that the user has
 * not picked are inferred. `hasFixedStartDate` keeps the start's date from the outset.
 */
export function SleepTimeFields({ child, values, hasFixedStartDate }) {
  const { t } = useTranslation();
  const setFormValues = useSetFormValues();
  // The `anchor` of inferSleepDates once a date is fixed: null, then 'start' or 'both'.
  const fixedAnchorRef = useRef(hasFixedStartDate ? 'start' : null);
  const isNew = values.id === null;

  function changeInterval(changes, defaultAnchor) {
    const anchor = fixedAnchorRef.current ?? defaultAnchor;
    setFormValues(inferSleepDates({ ...values, ...changes }, { anchor, now: Date.now() }));
  }

  function changeStartDate(start) {
    fixedAnchorRef.current ??= 'start';
    changeInterval({ start });
  }

  function changeEndDate(end) {
    fixedAnchorRef.current = 'both';
    changeInterval({ end });
  }

  if (values.isRunning) {
    return (
      <InstantField
        name="start"
        label={t('sleep.fellAsleep')}
        child={child}
        hasShortcuts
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
        onPickTime={(start) => changeInterval({ start }, isNew ? 'now' : 'end')}
      />
      <InstantField
        name="end"
        label={t('sleep.wokeUp')}
        child={child}
        hasShortcuts
        onPickDate={changeEndDate}
        onPickTime={(end) => changeInterval({ end }, isNew ? 'now' : 'start')}
      />
    </>
  );
}

import { useTranslation } from 'react-i18next';

import { useSetFormValues } from '../../hooks/useSetFormValues';
import { ChoiceGroup } from '../ChoiceGroup';
import { FormField } from '../form/FormField';

/**
 * Chooses whether the log is saved as a running timer or as finished. Changing to finished also
 * sets the form values that `getFinishedValues(now)` returns.
 */
export function TimerStateField({ child, accent, runningLabel, finishedLabel, getFinishedValues }) {
  const { t } = useTranslation();
  const setFormValues = useSetFormValues();
  const options = [
    { value: true, label: runningLabel },
    { value: false, label: finishedLabel },
  ];

  function changeState(isRunning) {
    setFormValues({ isRunning, ...(!isRunning && getFinishedValues(Date.now())) });
  }

  return (
    <FormField name="isRunning" errorValues={{ name: child.name }}>
      {({ value }) => (
        <ChoiceGroup
          label={t('log.timer')}
          accent={accent}
          options={options}
          value={value}
          onChange={(isRunning) => isRunning !== value && changeState(isRunning)}
        />
      )}
    </FormField>
  );
}

import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { MIN_DAYS_EARLY } from '../../domain/correctedAge';
import { useSetFormValues } from '../../hooks/useSetFormValues';
import { addCalendarDays } from '../../utils/calendarDate';
import { DateField } from '../form/DateField';
import { TextLink } from '../TextLink';

/** A link until the user asks for the field, since most children need no age correction. */
export function DueDateField() {
  const { t } = useTranslation();
  const { getValues } = useFormContext();
  const setFormValues = useSetFormValues();
  const birthDate = useWatch({ name: 'birthDate' });
  const [isVisible, setIsVisible] = useState(Boolean(getValues('expectedBirthDate')));

  function removeDueDate() {
    setFormValues({ expectedBirthDate: null });
    setIsVisible(false);
  }

  if (!isVisible) {
    return (
      <TextLink
        label={t('child.addDueDate')}
        onPress={() => setIsVisible(true)}
        style={styles.link}
      />
    );
  }
  return (
    <>
      <DateField
        name="expectedBirthDate"
        label={t('child.dueDate')}
        hint={t('child.dueDateHint')}
        fallbackDate={birthDate && addCalendarDays(birthDate, MIN_DAYS_EARLY)}
      />
      <TextLink label={t('child.removeDueDate')} onPress={removeDueDate} style={styles.link} />
    </>
  );
}

const styles = StyleSheet.create({
  link: { marginVertical: -SPACING.sm },
});

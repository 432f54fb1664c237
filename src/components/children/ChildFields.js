import { useTranslation } from 'react-i18next';

import { SEXES } from '../../domain/childSchema';
import { useToday } from '../../hooks/useToday';
import { formatFullDate } from '../../i18n/formatDate';
import { getLatestDate } from '../../utils/calendarDate';
import { Card } from '../Card';
import { ChoiceGroup } from '../ChoiceGroup';
import { DateField } from '../form/DateField';
import { FormField } from '../form/FormField';
import { TextField } from '../form/TextField';
import { ColorPicker } from './ColorPicker';
import { DueDateField } from './DueDateField';

/** Both props are absent for a new child. */
export function ChildFields({ storedBirthDate, earliestRecordDate }) {
  const { t } = useTranslation();
  const today = useToday();
  const sexOptions = SEXES.map((sex) => ({ value: sex, label: t(`child.sexes.${sex}`) }));

  return (
    <Card>
      <TextField
        name="name"
        label={t('child.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <DateField
        name="birthDate"
        label={t('child.birthDate')}
        maxDate={getLatestDate([today, storedBirthDate])}
        errorValues={{ date: earliestRecordDate && formatFullDate(earliestRecordDate) }}
      />
      <DueDateField />
      <FormField name="sex" label={t('child.sex')}>
        {({ value, onChange }) => (
          <ChoiceGroup
            label={t('child.sex')}
            options={sexOptions}
            value={value}
            onChange={onChange}
          />
        )}
      </FormField>
      <FormField name="color" label={t('child.color')}>
        {({ value, onChange }) => (
          <ColorPicker label={t('child.color')} value={value} onChange={onChange} />
        )}
      </FormField>
    </Card>
  );
}

import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MEASURES } from '../../domain/growthMeasures';
import { useSetFormValues } from '../../hooks/useSetFormValues';
import { useToday } from '../../hooks/useToday';
import { Card } from '../Card';
import { ChoiceGroup } from '../ChoiceGroup';
import { Footnote } from '../Footnote';
import { DateField } from '../form/DateField';
import { MeasurementField } from './MeasurementField';
import { PercentileNotices } from './PercentileNotices';

export function GrowthFields({ child, maxDate }) {
  const { t } = useTranslation();
  const setFormValues = useSetFormValues();
  const today = useToday();
  const date = useWatch({ name: 'date' });
  const shortcuts = [
    { value: today, label: t('common.today') },
    { value: child.birthDate, label: t('growth.atBirth') },
  ];

  return (
    <>
      <Card>
        <DateField
          name="date"
          label={t('common.date')}
          minDate={child.birthDate}
          maxDate={maxDate}
        />
        {child.birthDate < today && (
          <ChoiceGroup
            label={t('growth.form.dateShortcuts')}
            options={shortcuts}
            value={date}
            accent="growth"
            onChange={(newDate) => setFormValues({ date: newDate })}
          />
        )}
      </Card>
      <Card>
        {MEASURES.map((measure) => (
          <MeasurementField key={measure} child={child} measure={measure} />
        ))}
      </Card>
      <Footnote text={t('growth.form.intro')} />
      <PercentileNotices child={child} dates={[date]} />
    </>
  );
}

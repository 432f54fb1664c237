import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '../../components/ChoiceGroup';
import { Footnote } from '../../components/Footnote';
import { DateField } from '../../components/form/DateField';
import { FormField } from '../../components/form/FormField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { ItemFormCard } from '../../components/health/ItemFormCard';
import { VisitItemLoader } from '../../components/health/VisitItemLoader';
import {
  buildCompletionChanges,
  buildNoteChange,
  getRecordDate,
  listDosesGivenWith,
} from '../../domain/checkupChanges';
import { createCompletionSchema, ITEM_STATES } from '../../domain/checkupSchemas';
import { getMaxRecordDate } from '../../domain/fieldSchemas';
import { getVaccine } from '../../domain/vaccination';
import { useSaveCheckupChanges } from '../../hooks/useCheckupActions';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useToday } from '../../hooks/useToday';
import { localizeText } from '../../i18n/i18n';
import { toCalendarDate } from '../../utils/calendarDate';

export function CheckupFormScreen({ route }) {
  const { t } = useTranslation();
  const { childId, checkupId } = route.params;

  return (
    <VisitItemLoader childId={childId} checkupId={checkupId} title={t('health.title')}>
      {(formProps) => <CheckupForm {...formProps} />}
    </VisitItemLoader>
  );
}

function CheckupForm({ child, visit, item }) {
  const { t } = useTranslation();
  const today = useToday();
  const saveChanges = useSaveCheckupChanges(child);
  const dateLimits = { birthDate: child.birthDate, storedDate: item.doneDate };
  const form = useSchemaForm({
    defaultValues: {
      state: item.state,
      doneDate: item.doneDate ?? getRecordDate(child, item, today),
      note: item.note ?? '',
    },
    createSchema: (now) => createCompletionSchema({ ...dateLimits, today: toCalendarDate(now) }),
  });
  const state = useWatch({ control: form.control, name: 'state' });
  const hasLinkedDoses = listDosesGivenWith(visit, item).length > 0;

  function submitValues(values) {
    const { defaultValues } = form.formState;
    const isNoteOnly =
      values.state === defaultValues.state && values.doneDate === defaultValues.doneDate;
    // A tapped reminder can change the item's state while this form is open below it.
    return saveChanges(
      isNoteOnly
        ? [buildNoteChange(item, values.note)]
        : buildCompletionChanges(visit, item, values),
    );
  }

  return (
    <FormScreen
      form={form}
      title={t(`health.kinds.${item.kind}`)}
      submitLabel={t('common.save')}
      savedMessage={t('health.completion.saved', { name: child.name })}
      onSubmit={submitValues}
    >
      <ItemFormCard child={child} item={item}>
        <StateField kind={item.kind} />
        {state === 'done' && (
          <DateField
            name="doneDate"
            label={t('common.date')}
            hint={hasLinkedDoses && t('health.completion.linkedDosesHint')}
            minDate={child.birthDate}
            maxDate={getMaxRecordDate({ ...dateLimits, today })}
          />
        )}
        <TextField name="note" label={t('common.note')} multiline />
      </ItemFormCard>
      {item.kind === 'vaccine' && <Footnote text={localizeText(getVaccine(item).description)} />}
    </FormScreen>
  );
}

function StateField({ kind }) {
  const { t } = useTranslation();
  const label = t('health.completion.state');
  const options = ITEM_STATES.map((state) => ({
    value: state,
    label: t(`health.states.${kind}.${state}`),
  }));

  return (
    <FormField name="state" label={label}>
      {({ value, onChange }) => (
        <ChoiceGroup label={label} options={options} value={value} onChange={onChange} />
      )}
    </FormField>
  );
}

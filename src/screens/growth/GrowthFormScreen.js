import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components/form/FormScreen';
import { GrowthFields } from '../../components/growth/GrowthFields';
import { QueryScreen } from '../../components/QueryScreen';
import { getMaxRecordDate } from '../../domain/fieldSchemas';
import { listEntryMeasurements } from '../../domain/growthMeasurements';
import { createGrowthSchema, parseGrowthValues } from '../../domain/growthSchema';
import { useChild } from '../../hooks/useChildren';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useToday } from '../../hooks/useToday';
import { formatNumber } from '../../i18n/formatNumber';
import { useGetGrowthEntryQuery, useSaveGrowthEntryMutation } from '../../store/growthEndpoints';
import { toCalendarDate } from '../../utils/calendarDate';

function formatFieldText(value) {
  return value ? formatNumber(value) : '';
}

/** Edits `entry`. Without it, adds an entry dated `initialDate` or today. */
function GrowthForm({ child, entry, initialDate, title }) {
  const { t } = useTranslation();
  const [saveGrowthEntry] = useSaveGrowthEntryMutation();
  const dateLimits = { birthDate: child.birthDate, storedDate: entry?.date };
  const maxDate = getMaxRecordDate({ ...dateLimits, today: useToday() });
  const form = useSchemaForm({
    defaultValues: {
      date: entry?.date ?? initialDate ?? maxDate,
      weightText: formatFieldText(entry?.weightKg),
      lengthText: formatFieldText(entry?.lengthCm),
      headText: formatFieldText(entry?.headCm),
    },
    createSchema: (now) => createGrowthSchema({ ...dateLimits, today: toCalendarDate(now) }),
  });
  const typedEntry = parseGrowthValues(useWatch({ control: form.control }));
  // The notice at the field is debounced, so a fast Save can precede it.
  const hasOutlier = listEntryMeasurements(child, typedEntry).some(({ isOutlier }) => isOutlier);

  function submitValues(values) {
    return saveGrowthEntry({ ...entry, childId: child.id, ...parseGrowthValues(values) }).unwrap();
  }

  return (
    <FormScreen
      form={form}
      title={title}
      submitLabel={t('growth.form.submit')}
      savedMessage={t(hasOutlier ? 'growth.form.savedWithOutlier' : 'growth.form.saved')}
      onSubmit={submitValues}
    >
      <GrowthFields child={child} maxDate={maxDate} />
    </FormScreen>
  );
}

export function GrowthFormScreen({ route }) {
  const { t } = useTranslation();
  const { childId, growthEntryId, date } = route.params;
  const child = useChild(childId);
  const query = useGetGrowthEntryQuery(growthEntryId, { skip: !growthEntryId });
  const title = t('growth.form.title', { name: child.name });

  if (!growthEntryId) {
    return <GrowthForm child={child} initialDate={date} title={title} />;
  }
  return (
    <QueryScreen query={query} title={title}>
      {(entry) => <GrowthForm child={child} entry={entry} title={title} />}
    </QueryScreen>
  );
}

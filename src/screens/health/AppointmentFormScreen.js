import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { DateTimeInput } from '../../components/form/DateTimeInput';
import { FormField } from '../../components/form/FormField';
import { FormScreen } from '../../components/form/FormScreen';
import { AgeLimitNotice } from '../../components/health/AgeLimitNotice';
import { ItemFormCard } from '../../components/health/ItemFormCard';
import { VisitItemLoader } from '../../components/health/VisitItemLoader';
import { Notice } from '../../components/Notice';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { createAppointmentSchema, getInitialAppointment } from '../../domain/checkupSchemas';
import { findDoseExceedingAgeLimit } from '../../domain/vaccination';
import { useSaveCheckupChanges } from '../../hooks/useCheckupActions';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useQuickAction } from '../../hooks/useQuickAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useToday } from '../../hooks/useToday';
import { toCalendarDate } from '../../utils/calendarDate';

export function AppointmentFormScreen({ route }) {
  const { t } = useTranslation();
  const { childId, checkupId } = route.params;

  return (
    <VisitItemLoader childId={childId} checkupId={checkupId} title={t('health.appointment.title')}>
      {(formProps) => <AppointmentForm {...formProps} />}
    </VisitItemLoader>
  );
}

function AppointmentForm({ child, visit, item }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const showSnackbar = useShowSnackbar();
  const saveChanges = useSaveCheckupChanges(child);
  const [isRemoved, setIsRemoved] = useState(false);
  const form = useSchemaForm({
    defaultValues: { appointmentAt: getInitialAppointment(visit, item, useToday()) },
    createSchema: () => createAppointmentSchema(child.birthDate),
  });

  const saveAppointment = (appointmentAt) => saveChanges([{ checkupId: item.id, appointmentAt }]);
  const removeAppointment = useQuickAction(async () => {
    await saveAppointment(null);
    showSnackbar(t('health.appointment.removed', { name: child.name }), {
      onUndo: () => saveAppointment(item.appointmentAt),
    });
    setIsRemoved(true);
  });

  // Closes after the render in which `hasChanges` became false, so no discard dialog opens.
  useEffect(() => {
    if (isRemoved) {
      closeScreen();
    }
  }, [closeScreen, isRemoved]);

  return (
    <FormScreen
      form={form}
      title={t('health.appointment.title')}
      submitLabel={t('common.save')}
      savedMessage={t('health.appointment.saved', { name: child.name })}
      hasChanges={form.formState.isDirty && !isRemoved}
      onSubmit={(values) => saveAppointment(values.appointmentAt)}
    >
      <ItemFormCard child={child} item={item}>
        <AppointmentFields child={child} visit={visit} item={item} />
      </ItemFormCard>
      {item.appointmentAt !== null && (
        <Button
          variant="text"
          icon="calendar-remove-outline"
          label={t('health.appointment.remove')}
          onPress={removeAppointment}
        />
      )}
    </FormScreen>
  );
}

function AppointmentFields({ child, visit, item }) {
  const { t } = useTranslation();
  const today = useToday();
  const date = toCalendarDate(useWatch({ name: 'appointmentAt' }));
  const lateDose = findDoseExceedingAgeLimit(visit, item, date);

  return (
    <>
      <FormField
        name="appointmentAt"
        label={t('health.appointment.field')}
        hint={t('health.appointment.fieldHint')}
      >
        {({ value, onChange, hasError }) => (
          <DateTimeInput
            label={t('health.appointment.title')}
            value={value}
            minDate={child.birthDate}
            hasError={hasError}
            onChange={onChange}
          />
        )}
      </FormField>
      {lateDose && <AgeLimitNotice dose={lateDose} />}
      {date < today && <Notice message={t('health.appointment.inPast')} />}
    </>
  );
}

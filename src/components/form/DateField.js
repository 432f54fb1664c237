import { useToday } from '../../hooks/useToday';
import { formatFullDate } from '../../i18n/formatDate';
import { DateInput } from './DateInput';
import { FormField } from './FormField';

/** Edits a calendar date. While the value is null, the picker opens on `fallbackDate` or today. */
export function DateField({ minDate, maxDate, fallbackDate, ...fieldProps }) {
  const today = useToday();

  return (
    <FormField {...fieldProps}>
      {({ value, onChange, hasError }) => (
        <DateInput
          label={fieldProps.label}
          text={value && formatFullDate(value)}
          initialDate={value ?? fallbackDate ?? today}
          minDate={minDate}
          maxDate={maxDate}
          hasError={hasError}
          onChange={onChange}
        />
      )}
    </FormField>
  );
}

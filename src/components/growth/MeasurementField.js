import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { assessMeasurement, getMeasureTermId } from '../../domain/growthMeasurements';
import { parseMeasurement } from '../../domain/parseMeasurement';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { formatMeasurement } from '../../i18n/formatGrowth';
import { AppText } from '../AppText';
import { FormField } from '../form/FormField';
import { TextBox } from '../form/TextBox';
import { Notice } from '../Notice';
import { OUTLIER_ACCENT } from './OutlierTag';

/** "34" and "348" are outliers on the way to "3485", so the notice waits for a pause in typing. */
const OUTLIER_DEBOUNCE_MS = 800;

export function MeasurementField({ child, measure }) {
  const { t } = useTranslation();
  const { formState, trigger } = useFormContext();
  const fieldName = `${measure}Text`;
  const [text, date] = useWatch({ name: [fieldName, 'date'] });
  const isTyping = useDebouncedValue(text, OUTLIER_DEBOUNCE_MS) !== text;
  const { value, isConverted } = parseMeasurement(measure, text);
  const measurement = value === null ? null : assessMeasurement(child, { measure, date, value });
  const termId = getMeasureTermId(measure, child, date);
  const label = t(`growth.form.labels.${termId}`);

  // react-hook-form revalidates only the changed field, but "at least one" spans all three.
  function revalidateForm() {
    if (formState.isSubmitted) {
      trigger();
    }
  }

  return (
    <>
      <FormField
        name={fieldName}
        label={label}
        hint={!isConverted && t(`growth.form.hints.${termId}`)}
      >
        {({ value: fieldText, onChange, onBlur, hasError }) => (
          <>
            <TextBox
              label={label}
              value={fieldText}
              hasError={hasError}
              inputMode="decimal"
              autoComplete="off"
              onChangeText={(newText) => {
                onChange(newText);
                revalidateForm();
              }}
              onBlur={onBlur}
            />
            {isConverted && (
              <AppText aria-live="polite" variant="labelStrong" color="growth">
                {`= ${formatMeasurement(measurement)}`}
              </AppText>
            )}
          </>
        )}
      </FormField>
      {measurement?.isOutlier && !isTyping && (
        <Notice
          accent={OUTLIER_ACCENT}
          message={t('growth.form.outlier', { value: formatMeasurement(measurement) })}
        />
      )}
    </>
  );
}

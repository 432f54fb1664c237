import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING, WARNING_ACCENT } from '../../constants/theme';
import { assessMeasurement, getMeasureTermId } from '../../domain/growthMeasurements';
import { parseMeasurement } from '../../domain/parseMeasurement';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { formatMeasurement } from '../../i18n/formatGrowth';
import { AppText } from '../AppText';
import { FormField } from '../form/FormField';
import { TextBox } from '../form/TextBox';
import { LiveRegion } from '../LiveRegion';
import { Notice } from '../Notice';

/** "34" and "348" are outliers on the way to "3485", so the notice waits for a pause in typing. */
const OUTLIER_DEBOUNCE_MS = 800;

export function MeasurementField({ child, measure }) {
  const { t } = useTranslation();
  const fieldName = `${measure}Text`;
  const [text, date] = useWatch({ name: [fieldName, 'date'] });
  const debouncedText = useDebouncedValue(text, OUTLIER_DEBOUNCE_MS);
  const [textAtBlur, setTextAtBlur] = useState(text);
  const isTyping = text !== debouncedText && text !== textAtBlur;
  const { value, isConverted } = parseMeasurement(measure, text);
  const measurement = value === null ? null : assessMeasurement(child, { measure, date, value });
  const conversionText = isConverted && `= ${formatMeasurement(measurement)}`;
  const termId = getMeasureTermId(measure, child, date);
  const label = t(`growth.form.labels.${termId}`);

  return (
    <>
      <FormField name={fieldName} label={label} hint={t(`growth.form.hints.${termId}`)}>
        {({ value: fieldText, onChange, hasError }) => (
          <View style={styles.box}>
            <TextBox
              label={label}
              value={fieldText}
              hasError={hasError}
              inputMode="decimal"
              autoComplete="off"
              onChangeText={onChange}
              onBlur={() => setTextAtBlur(text)}
            />
            <LiveRegion message={conversionText} style={styles.conversion}>
              {conversionText && (
                <AppText variant="labelStrong" color="growth">
                  {conversionText}
                </AppText>
              )}
            </LiveRegion>
          </View>
        )}
      </FormField>
      {measurement?.isOutlier && !isTyping && (
        <Notice
          accent={WARNING_ACCENT}
          message={t('growth.form.outlier', { value: formatMeasurement(measurement) })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  // Inside the box, because the keyboard can cover everything below the focused field.
  conversion: { position: 'absolute', right: SPACING.md, pointerEvents: 'none' },
});

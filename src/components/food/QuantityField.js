import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING, TYPOGRAPHY } from '../../constants/theme';
import { decrementQuantity, incrementQuantity } from '../../domain/feedLog';
import { parseWholeNumber } from '../../utils/parseDecimal';
import { AppText, FIXED_SIZE_PROPS } from '../AppText';
import { ChoiceButton } from '../ChoiceButton';
import { ChoiceRow } from '../ChoiceRow';
import { FormField } from '../form/FormField';
import { TextBox } from '../form/TextBox';
import { IconBadge } from '../IconBadge';
import { Touchable } from '../Touchable';

const STEP_BUTTON_SIZE = 52;

function StepButton({ icon, label, onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <IconBadge icon={icon} accent="food" size={STEP_BUTTON_SIZE} />
    </Touchable>
  );
}

function QuantityInput({ label, unit, range, presets, value, onChange, ...textBoxProps }) {
  const { t } = useTranslation();
  // Blank and invalid text both step from 0.
  const quantity = parseWholeNumber(value) || 0;
  const setQuantity = (newQuantity) => onChange(String(newQuantity ?? ''));

  return (
    <View style={styles.container}>
      <View style={styles.stepper}>
        <StepButton
          icon="minus"
          label={t('food.decrease', { step: range.step, unit })}
          onPress={() => setQuantity(decrementQuantity(quantity, range))}
        />
        <View style={styles.value}>
          <TextBox
            label={label}
            value={value}
            placeholder="–"
            inputMode="numeric"
            selectTextOnFocus
            onChangeText={onChange}
            style={styles.input}
            // The numeral is already larger than body text at 200%.
            {...FIXED_SIZE_PROPS}
            {...textBoxProps}
          />
          <AppText variant="heading" color="textMuted" isFixedSize>
            {unit}
          </AppText>
        </View>
        <StepButton
          icon="plus"
          label={t('food.increase', { step: range.step, unit })}
          onPress={() => setQuantity(incrementQuantity(quantity, range))}
        />
      </View>
      <ChoiceRow>
        {presets.map((preset) => (
          <ChoiceButton
            key={preset}
            label={String(preset)}
            aria-label={`${preset} ${unit}`}
            accent="food"
            isSelected={preset === quantity}
            onPress={() => setQuantity(preset)}
          />
        ))}
      </ChoiceRow>
    </View>
  );
}

/** An optional whole number that can be stepped, taken from `presets` or typed. */
export function QuantityField({ name, label, ...inputProps }) {
  return (
    <FormField name={name} label={label}>
      {(fieldProps) => <QuantityInput label={label} {...inputProps} {...fieldProps} />}
    </FormField>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  value: { flex: 1, maxWidth: 170, flexDirection: 'row', alignItems: 'center', gap: 6 },
  input: {
    ...TYPOGRAPHY.numeral,
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.xs,
    textAlign: 'center',
  },
});

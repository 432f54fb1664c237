import { useTranslation } from 'react-i18next';

import { countCodePoints } from '../../utils/text';
import { AppText } from '../AppText';
import { FormField } from '../form/FormField';
import { TextBox } from '../form/TextBox';

/** The share of the limit from which the counter shows. */
const COUNTER_THRESHOLD_RATIO = 0.9;

function CharacterCounter({ text, lengthLimit }) {
  const { t } = useTranslation();
  const length = countCodePoints(text.trim());
  const isTooLong = length > lengthLimit;
  const count = Math.abs(lengthLimit - length);

  if (length < lengthLimit * COUNTER_THRESHOLD_RATIO) {
    return null;
  }
  return (
    <AppText variant="label" color={isTooLong ? 'error' : 'textMuted'} align="right">
      {isTooLong ? t('diary.charactersOver', { count }) : t('diary.charactersLeft', { count })}
    </AppText>
  );
}

/** Counts down to `lengthLimit`. TextInput's `maxLength` is not used: it truncates pasted text. */
export function CountedTextField({ name, label, lengthLimit, ...textInputProps }) {
  return (
    <FormField name={name} label={label}>
      {({ onChange, ...fieldProps }) => (
        <>
          <TextBox label={label} onChangeText={onChange} {...fieldProps} {...textInputProps} />
          <CharacterCounter text={fieldProps.value} lengthLimit={lengthLimit} />
        </>
      )}
    </FormField>
  );
}

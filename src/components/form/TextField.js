import { FormField } from './FormField';
import { TextBox } from './TextBox';

export function TextField({ name, label, hint, errorValues, ...textInputProps }) {
  return (
    <FormField name={name} label={label} hint={hint} errorValues={errorValues}>
      {({ value, onChange, onBlur, hasError }) => (
        <TextBox
          label={label}
          value={value}
          hasError={hasError}
          onChangeText={onChange}
          onBlur={onBlur}
          {...textInputProps}
        />
      )}
    </FormField>
  );
}

import { ChoiceButton } from './ChoiceButton';
import { ChoiceRow } from './ChoiceRow';

/** Selects one of `options`, which is `[{ value, label }]`. */
export function ChoiceGroup({ label, options, value, accent, onChange }) {
  return (
    <ChoiceRow role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <ChoiceButton
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          isSelected={option.value === value}
          label={option.label}
          accent={accent}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChoiceRow>
  );
}

import { View } from 'react-native';

import { RadioRow } from '../RadioRow';
import { Sheet } from './Sheet';

/** Selects one of `options`, which is `[{ value, label, subtitle?, leading? }]`, and closes. */
export function OptionSheet({ title, options, value, onChange, onClose, children }) {
  function chooseOption(option) {
    onClose();
    onChange(option.value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <RadioRow
            key={String(option.value)}
            isSelected={option.value === value}
            leading={option.leading}
            title={option.label}
            subtitle={option.subtitle}
            onPress={() => chooseOption(option)}
          />
        ))}
      </View>
      {children}
    </Sheet>
  );
}

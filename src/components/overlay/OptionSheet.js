import { View } from 'react-native';

import { ListRow } from '../ListRow';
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
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            leading={option.leading}
            title={option.label}
            subtitle={option.subtitle}
            trailingIcon={option.value === value ? 'check-circle' : 'circle-outline'}
            trailingIconColor={option.value === value ? 'primary' : 'outline'}
            onPress={() => chooseOption(option)}
          />
        ))}
      </View>
      {children}
    </Sheet>
  );
}

import { useState } from 'react';

import { ListRow } from '../ListRow';
import { OptionSheet } from '../overlay/OptionSheet';

/** Shows the selected one of `options`, and opens a sheet to change it. */
export function SelectRow({ title, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        title={title}
        titleVariant="body"
        value={options.find((option) => option.value === value).label}
        trailingIcon="chevron-right"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

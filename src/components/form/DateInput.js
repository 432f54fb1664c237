import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateDialog } from './DateDialog';
import { PickerButton } from './PickerButton';

/** A button that shows `text` and opens a DateDialog. */
export function DateInput({ label, text, hasError, ...dialogProps }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerButton
        label={label}
        icon="calendar-blank-outline"
        text={text}
        placeholder={t('common.chooseDate')}
        hasError={hasError}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DateDialog title={label} onClose={() => setIsOpen(false)} {...dialogProps} />}
    </>
  );
}

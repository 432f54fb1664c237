import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useChildren } from '../../hooks/useChildren';
import { useSetFormValues } from '../../hooks/useSetFormValues';
import { ChildOptionSheet } from '../children/ChildOptionSheet';
import { FormField } from '../form/FormField';
import { PickerButton } from '../form/PickerButton';

/** Moves a stored log from `child` to a sibling. It is hidden if there is none. */
export function LogChildField({ child }) {
  const { t } = useTranslation();
  const setFormValues = useSetFormValues();
  const [isOpen, setIsOpen] = useState(false);
  const hasSiblings = useChildren().length > 1;

  if (!hasSiblings) {
    return null;
  }
  return (
    <FormField name="childId" label={t('log.child')}>
      {() => (
        <>
          <PickerButton
            label={t('log.child')}
            icon="account-outline"
            text={child.name}
            onPress={() => setIsOpen(true)}
          />
          {isOpen && (
            <ChildOptionSheet
              title={t('log.child')}
              value={child.id}
              onChange={(childId) => setFormValues({ childId })}
              onClose={() => setIsOpen(false)}
            />
          )}
        </>
      )}
    </FormField>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useChildren } from '../../hooks/useChildren';
import { ChildAvatar } from '../children/ChildAvatar';
import { FormField } from '../form/FormField';
import { PickerButton } from '../form/PickerButton';
import { OptionSheet } from '../overlay/OptionSheet';
import { useSetFormValues } from './useSetFormValues';

/** Moves a stored log from `child` to a sibling. It is hidden if there is none. */
export function LogChildField({ child }) {
  const { t } = useTranslation();
  const setFormValues = useSetFormValues();
  const [isOpen, setIsOpen] = useState(false);
  const options = useChildren().map((option) => ({
    value: option.id,
    label: option.name,
    leading: <ChildAvatar child={option} />,
  }));

  if (options.length === 1) {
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
            <OptionSheet
              title={t('log.child')}
              options={options}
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

import { useFormContext } from 'react-hook-form';

/**
 * Returns `setFormValues(changes)` for fields whose rules depend on each other. After a failed
 * submit it validates the whole form, since changing one field can clear the error of another.
 */
export function useSetFormValues() {
  const { setValue, trigger, formState } = useFormContext();
  const { isSubmitted } = formState;

  return function setFormValues(changes) {
    for (const [name, value] of Object.entries(changes)) {
      setValue(name, value, { shouldDirty: true });
    }
    if (isSubmitted) {
      trigger();
    }
  };
}

import { useFormContext } from 'react-hook-form';

/** Returns `setFormValues(changes)`, which sets form values as user input does. */
export function useSetFormValues() {
  const { setValue } = useFormContext();

  return function setFormValues(changes) {
    for (const [name, value] of Object.entries(changes)) {
      setValue(name, value, { shouldDirty: true });
    }
  };
}

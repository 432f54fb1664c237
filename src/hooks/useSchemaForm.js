import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

/** `createSchema(now)` runs on each validation, so rules see the time of saving, not of opening. */
export function useSchemaForm({ createSchema, defaultValues }) {
  const form = useForm({
    defaultValues,
    resolver: (...parameters) => yupResolver(createSchema(Date.now()))(...parameters),
  });
  const { subscribe, trigger } = form;
  const { isSubmitted } = form.formState;

  // react-hook-form revalidates only the changed field, but a change can fix another field's error.
  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => isSubmitted && trigger() }),
    [isSubmitted, subscribe, trigger],
  );

  return form;
}

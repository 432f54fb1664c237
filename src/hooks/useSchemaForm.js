import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

/** `createSchema(now)` runs on each validation, so rules see the time of saving, not of opening. */
export function useSchemaForm({ createSchema, defaultValues }) {
  return useForm({
    defaultValues,
    resolver: (...parameters) => yupResolver(createSchema(Date.now()))(...parameters),
  });
}

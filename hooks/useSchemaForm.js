import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useToast } from './useToast.js';

/**
 * `useForm` with a zod `schema`, plus `submit` and `isSubmitting`. `onSubmit` receives the parsed values. When it
 * rejects, the input is kept and the error's `code` is shown: beside `fieldsByErrorCode[code]`, or else in a toast.
 */
export function useSchemaForm({ schema, defaultValues, onSubmit, fieldsByErrorCode = {} }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { showError } = useToast();

  const submit = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      const fieldName = fieldsByErrorCode[error.code];
      form.setError(fieldName ?? 'root', { message: error.code });
      if (!fieldName) showError(error);
    }
  });

  return { ...form, submit: () => submit(), isSubmitting: form.formState.isSubmitting };
}

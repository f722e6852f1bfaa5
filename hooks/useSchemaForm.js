import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useToast } from './useToast.js';

/**
 * `useForm` with a zod `schema`, plus `submit` and `isSubmitting`. `onSubmit` receives the parsed values. When it
 * rejects, the input is kept and the error's `code` is shown: beside `fieldsByErrorCode[code]`, or else in a toast.
 */
export function useSchemaForm({ schema, defaultValues, onSubmit, fieldsByErrorCode = {} }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { showError, hideError } = useToast();
  // A second Enter can arrive before `isSubmitting` has rendered.
  const isSubmittingRef = useRef(false);

  async function submitValues(values) {
    hideError();
    try {
      await onSubmit(values);
    } catch (error) {
      const fieldName = fieldsByErrorCode[error.code];
      form.setError(fieldName ?? 'root', { message: error.code });
      if (!fieldName) showError(error);
    }
  }

  async function submitForm() {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    try {
      await form.handleSubmit(submitValues)();
    } finally {
      isSubmittingRef.current = false;
    }
  }

  return { ...form, submit: submitForm, isSubmitting: form.formState.isSubmitting };
}

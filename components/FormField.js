import { useController } from 'react-hook-form';
import { useErrorTranslator } from '../hooks/useErrorTranslator.js';
import { TextField } from './TextField.js';

/** A `TextField` bound to a react-hook-form field whose validation messages are error codes. */
export function FormField({ control, name, ...props }) {
  const translateError = useErrorTranslator();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && translateError(error.message)}
      {...props}
    />
  );
}

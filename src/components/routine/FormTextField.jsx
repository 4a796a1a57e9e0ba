import { useController } from 'react-hook-form';
import TextField from '../common/TextField';

/** A text field bound to the form value `name`. */
export default function FormTextField({ control, name, ...fieldProps }) {
  const { field, fieldState } = useController({ control, name });

  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={fieldState.error?.message}
      autoCorrect={false}
      returnKeyType="done"
      {...fieldProps}
    />
  );
}

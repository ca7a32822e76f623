import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';

import {
  TextField,
  type TextFieldProps,
} from '@/src/components/atoms/TextField';

interface FormTextFieldProps<
  Values extends FieldValues,
> extends TextFieldProps {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
  /** Another field whose error depends on this one, and is validated again with it. */
  dependentName?: FieldPath<Values>;
}

/** A TextField bound to react-hook-form. The form's schema supplies translated messages. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  dependentName,
  ...props
}: FormTextFieldProps<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { deps: dependentName } });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message ?? props.error}
    />
  );
}

import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { FieldFrame } from './FieldFrame';
import { OutlinedInput, type OutlinedInputProps } from './OutlinedInput';
import { getFieldErrorText } from '../../translations';

interface FormTextFieldProps<TValues extends FieldValues, TOutput> extends OutlinedInputProps {
  control: Control<TValues, unknown, TOutput>;
  name: FieldPath<TValues>;
  label: string;
  helperText?: string;
}

export function FormTextField<TValues extends FieldValues, TOutput>({
  control,
  name,
  label,
  helperText,
  ...inputProps
}: FormTextFieldProps<TValues, TOutput>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <FieldFrame
      label={label}
      helperText={helperText}
      errorText={error?.message && getFieldErrorText(error.message)}
    >
      <OutlinedInput
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={error !== undefined}
        {...inputProps}
      />
    </FieldFrame>
  );
}

import type { ReactElement } from 'react';
import {
  Controller,
  type Control,
  type FieldError,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { getFieldErrorText } from '@/lib/i18n';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** An error of type "server" holds finished text. A schema's error holds an `ErrorCode`. */
function describeFieldError(error: FieldError): string | undefined {
  return error.type === 'server' ? error.message : getFieldErrorText(error.message);
}

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error && describeFieldError(fieldState.error)}
          {...fieldProps}
        />
      )}
    />
  );
}

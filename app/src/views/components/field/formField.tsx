import type { ReactElement } from 'react';
import {
  Controller,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { Field, type FieldProps } from '.';

interface Props<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A field of a react-hook-form form. The schemas' messages continue the label: "Email must be…". */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Props<Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({
        field: { ref, value, onChange, onBlur },
        fieldState: { error },
      }) => (
        <Field
          ref={ref}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          error={error && `${rest.label} ${error.message}.`}
          {...rest}
        />
      )}
    />
  );
}

import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { FieldRow } from './FieldRow';
import { Select } from './Select';

interface SelectFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
  options: { value: string; label: string }[];
}

export function SelectField<Values extends FieldValues>({
  control,
  name,
  label,
  options,
}: SelectFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldRow label={label} problem={fieldState.error?.message}>
      <Select<string>
        label={label}
        value={field.value}
        options={options}
        onChange={field.onChange}
      />
    </FieldRow>
  );
}

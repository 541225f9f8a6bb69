import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { BareInput, type BareInputProps } from './BareInput';
import { FieldRow } from './FieldRow';

interface TextFieldProps<Values extends FieldValues> extends Omit<BareInputProps, 'ref'> {
  control: Control<Values>;
  name: Path<Values>;
  /** Shows how many of this many characters are used. Nothing typed is cut off. */
  countUpTo?: number;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  countUpTo,
  ...input
}: TextFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const note = countUpTo ? `${[...String(value)].length}/${countUpTo}` : undefined;
  return (
    <FieldRow label={input.label} note={note} problem={fieldState.error?.message}>
      <BareInput ref={ref} value={value} onChangeText={onChange} onBlur={onBlur} {...input} />
    </FieldRow>
  );
}

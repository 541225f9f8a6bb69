import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { BareInput, type BareInputProps } from './BareInput';
import { FieldRow } from './FieldRow';

interface TextFieldProps<Values extends FieldValues> extends Omit<BareInputProps, 'ref'> {
  control: Control<Values>;
  name: Path<Values>;
  /** Shows how many of this many characters are used. Nothing typed is cut off. */
  countUpTo?: number;
  /** A button at the end of the line. */
  accessory?: ReactNode;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  countUpTo,
  accessory,
  ...input
}: TextFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const note = countUpTo ? `${[...String(value)].length}/${countUpTo}` : undefined;
  return (
    <FieldRow label={input.label} note={note} problem={fieldState.error?.message}>
      <View style={styles.line}>
        <BareInput
          ref={ref}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          {...input}
          style={[styles.input, input.style]}
        />
        {accessory}
      </View>
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  input: { flex: 1 },
});

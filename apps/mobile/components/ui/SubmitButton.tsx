import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/tokens';
import { ActionButton } from './ActionButton';
import { ProblemText } from './ProblemText';

interface SubmitButtonProps extends Omit<ComponentProps<typeof ActionButton>, 'onPress'> {
  form: { submit: () => void; isSubmitting: boolean; problem: string | undefined };
}

/** A form's main button, under the failure that belongs to no field. */
export function SubmitButton({ form, ...button }: SubmitButtonProps): ReactNode {
  return (
    <View style={styles.block}>
      <ProblemText problem={form.problem} />
      <ActionButton onPress={form.submit} isBusy={form.isSubmitting} {...button} />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.md },
});

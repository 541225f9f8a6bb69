import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/tokens';
import { AppText } from './AppText';
import { ProblemText } from './ProblemText';

interface FieldRowProps extends PropsWithChildren {
  label: string;
  /** Shown opposite the label, such as a count of characters. */
  note?: string;
  problem: string | undefined;
}

/** A row of a `ListGroup` that holds an input, with its label above and its error below. */
export function FieldRow({ label, note, problem, children }: FieldRowProps): ReactNode {
  return (
    <View style={[styles.row, problem ? styles.withProblem : null]}>
      <View style={styles.labels}>
        <AppText aria-hidden variant="footnote" tone="secondary" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="footnote" tone="secondary">
          {note}
        </AppText>
      </View>
      {children}
      <ProblemText problem={problem} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingTop: 10 },
  withProblem: { paddingBottom: 10 },
  labels: { flexDirection: 'row', gap: space.sm },
  label: { flex: 1 },
});

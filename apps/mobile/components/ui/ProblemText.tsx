import type { ReactNode } from 'react';
import { translateSentence } from '@/lib/failure';
import { AppText } from './AppText';

/** An inline error, announced when it appears. */
export function ProblemText({ problem }: { problem: string | undefined }): ReactNode {
  if (!problem) return null;
  return (
    <AppText role="alert" variant="footnote" tone="red">
      {translateSentence(problem)}
    </AppText>
  );
}

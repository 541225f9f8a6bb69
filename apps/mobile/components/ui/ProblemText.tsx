import { use, useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import type { Text } from 'react-native';
import { translateSentence } from '@/lib/failure';
import { useRefusals } from '@/stores/refusal-store';
import { AppText } from './AppText';
import { Reveal } from './RevealingScrollView';

/** An inline error, announced and scrolled into view when it appears. */
export function ProblemText({ problem }: { problem: string | undefined }): ReactNode {
  const text = useRef<Text>(null);
  const reveal = use(Reveal);
  const refusals = useRefusals((store) => store.count);
  const show = useEffectEvent(() => text.current && reveal?.(text.current));
  useEffect(() => void show(), [problem, refusals]);
  if (!problem) return null;
  return (
    <AppText ref={text} role="alert" variant="footnote" tone="red">
      {translateSentence(problem)}
    </AppText>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AssistantTranscript } from '@/components/assistant/AssistantTranscript';
import { QuestionBar } from '@/components/assistant/QuestionBar';
import { StarterQuestions } from '@/components/assistant/StarterQuestions';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { ProblemText } from '@/components/ui/ProblemText';
import { QueryView } from '@/components/ui/QueryView';
import { useAskAssistant, useAssistantHistory } from '@/hooks/assistant/use-assistant';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useOnline } from '@/hooks/use-online';
import { describeFailure, failedWith } from '@/lib/failure';
import { space } from '@/theme/tokens';

export function AssistantScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const isOnline = useOnline();
  const history = useAssistantHistory();
  const asking = useAskAssistant();
  const [draft, setDraft] = useState('');
  useDiscardGuard(draft.trim() !== '');

  function ask(text: string): void {
    asking.mutate(text, {
      onError(error) {
        setDraft((typedSince) => `${text} ${typedSince}`.trim());
        if (failedWith(error, 'assistant_limit'))
          navigation.navigate('Paywall', { reason: 'questions' });
      },
    });
  }

  const messages = history.data?.pages.flatMap((page) => page.messages) ?? [];
  const pending = asking.isPending ? asking.variables : undefined;
  const left = history.data?.pages[0]?.questionsLeft;
  const hasFailed = asking.isError && !failedWith(asking.error, 'assistant_limit');
  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        {messages.length > 0 || pending ? (
          <AssistantTranscript
            messages={messages}
            pending={pending}
            onReachOldest={() =>
              history.hasNextPage && !history.isFetching && void history.fetchNextPage()
            }
          />
        ) : (
          <QueryView query={history}>{() => <StarterQuestions onAsk={ask} />}</QueryView>
        )}
      </View>
      <View style={[styles.foot, { paddingBottom: bottom + space.sm }]}>
        {!isOnline || left === 0 ? (
          <Notice
            message={t(isOnline ? 'assistant.usedUp' : 'assistant.offline')}
            action={{
              label: t('assistant.emergency'),
              onPress: () => navigation.navigate('Emergency'),
            }}
          />
        ) : null}
        {left && isOnline ? (
          <AppText variant="caption" tone="secondary" centred>
            {t('assistant.left', { count: left })}
          </AppText>
        ) : null}
        <ProblemText problem={hasFailed && isOnline ? describeFailure(asking.error) : undefined} />
        <QuestionBar draft={draft} canAsk={isOnline && !pending} onChange={setDraft} onAsk={ask} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  foot: { gap: space.sm, paddingHorizontal: space.md, paddingTop: space.sm },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AssistantTranscript } from '@/components/assistant/AssistantTranscript';
import { QuestionBar } from '@/components/assistant/QuestionBar';
import { StarterQuestions } from '@/components/assistant/StarterQuestions';
import { QueryView } from '@/components/ui/QueryView';
import { useAsking } from '@/hooks/assistant/use-asking';
import { useAssistantHistory } from '@/hooks/assistant/use-assistant';
import { useFreshPosition } from '@/hooks/members/use-fresh-position';

export function AssistantScreen(): ReactNode {
  useFreshPosition();
  const history = useAssistantHistory();
  const asking = useAsking();
  const messages = history.data?.pages.flatMap((page) => page.messages) ?? [];
  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        {messages.length > 0 || asking.pending ? (
          <AssistantTranscript
            messages={messages}
            pending={asking.pending}
            onReachOldest={() =>
              history.hasNextPage && !history.isFetching && void history.fetchNextPage()
            }
          />
        ) : (
          <QueryView query={history}>{() => <StarterQuestions onAsk={asking.ask} />}</QueryView>
        )}
      </View>
      <QuestionBar asking={asking} questionsLeft={history.data?.pages[0]?.questionsLeft} />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

import { assistantEndpoints } from '@pet-friends/contracts/assistant';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { ComposerBar } from '@/components/ui/ComposerBar';
import { Notice } from '@/components/ui/Notice';
import type { Asking } from '@/hooks/assistant/use-asking';
import { useOnline } from '@/hooks/use-online';
import { QUESTION_DRAFT } from '@/stores/draft-store';

interface QuestionBarProps {
  asking: Asking;
  questionsLeft: number | null | undefined;
}

export function QuestionBar({ asking, questionsLeft }: QuestionBarProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useOnline();
  return (
    <ComposerBar
      draftKey={QUESTION_DRAFT}
      schema={assistantEndpoints.ask.body.shape.text}
      label={t('assistant.field')}
      sendLabel={t('assistant.send')}
      canSend={isOnline && !asking.pending}
      onSend={asking.ask}
    >
      {!isOnline || asking.problem || questionsLeft === 0 ? (
        <Notice
          message={isOnline ? (asking.problem ?? t('assistant.usedUp')) : t('assistant.offline')}
          action={{
            label: t('assistant.emergency'),
            onPress: () => navigation.navigate('Emergency'),
          }}
        />
      ) : null}
      {questionsLeft && isOnline ? (
        <AppText variant="caption" tone="secondary" centred>
          {t('assistant.left', { count: questionsLeft })}
        </AppText>
      ) : null}
    </ComposerBar>
  );
}

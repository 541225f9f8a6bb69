import { assistantEndpoints } from '@pet-friends/contracts/assistant';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BareInput } from '@/components/ui/BareInput';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { ProblemText } from '@/components/ui/ProblemText';
import { size, space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';

interface QuestionBarProps {
  draft: string;
  canAsk: boolean;
  onChange: (draft: string) => void;
  onAsk: (text: string) => void;
}

export function QuestionBar({ draft, canAsk, onChange, onAsk }: QuestionBarProps): ReactNode {
  const { t } = useTranslation();
  const { card, blue } = usePalette();
  const { data: text, error } = assistantEndpoints.ask.body.shape.text.safeParse(draft);

  function submit(): void {
    if (!text || !canAsk) return;
    onChange('');
    onAsk(text);
  }

  return (
    <>
      {draft.trim() ? <ProblemText problem={error?.issues[0]?.message} /> : null}
      <View style={styles.bar}>
        <BareInput
          label={t('assistant.field')}
          placeholder={t('assistant.field')}
          enterKeyHint="send"
          value={draft}
          onChangeText={onChange}
          onSubmitEditing={submit}
          style={[styles.input, { backgroundColor: card }]}
        />
        <GlyphButton
          label={t('assistant.send')}
          glyph="arrow-up"
          tone="onColour"
          style={{ backgroundColor: blue }}
          disabled={!text || !canAsk}
          onPress={submit}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.sm },
  input: { flex: 1, paddingHorizontal: space.lg, borderRadius: size.target / 2 },
});

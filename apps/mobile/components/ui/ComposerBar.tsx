import type { PropsWithChildren, ReactNode, Ref } from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type TextInput,
  type TextInputKeyPressEvent,
  type TextStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { z } from 'zod';
import { useKeyboardOpen } from '@/hooks/use-keyboard-open';
import { restoreDraft, setDraft, useDrafts } from '@/stores/draft-store';
import { showFailure } from '@/stores/toast-store';
import { size, space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';
import { BareInput } from './BareInput';
import { GlyphButton } from './GlyphButton';
import { ProblemText } from './ProblemText';

const IS_BROWSER = Platform.OS === 'web';
// A phone's field grows with its text by itself.
const GROWING = IS_BROWSER ? ({ fieldSizing: 'content' } as TextStyle) : undefined;

interface ComposerBarProps extends PropsWithChildren {
  /** The draft is kept on the device under this key. */
  draftKey: string;
  schema: z.ZodType<string, string>;
  label: string;
  sendLabel: string;
  canSend?: boolean;
  /** Asked before the field is cleared. */
  confirm?: (text: string) => Promise<boolean>;
  /** If it fails, the text returns to the field and the cause is shown. */
  onSend: (text: string) => Promise<unknown>;
  inputRef?: Ref<TextInput>;
}

/** The field and send button at the foot of a screen. Its children stand above the field. */
export function ComposerBar(props: ComposerBarProps): ReactNode {
  const {
    draftKey,
    schema,
    label,
    sendLabel,
    canSend = true,
    confirm,
    onSend,
    inputRef,
    children,
  } = props;
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  // An open keyboard covers the home bar.
  const paddingBottom = (useKeyboardOpen() ? 0 : bottom) + space.sm;
  const draft = useDrafts((drafts) => drafts[draftKey] ?? '');
  const { data: text, error } = schema.safeParse(draft);

  async function send(): Promise<void> {
    if (!text || !canSend || (confirm && !(await confirm(text)))) return;
    setDraft(draftKey, '');
    await onSend(text).catch((failure: unknown) => {
      showFailure(failure);
      return restoreDraft(draftKey, text);
    });
  }

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    void send();
  }

  return (
    <View testID="composer" style={[styles.bar, { paddingBottom, borderColor: palette.hairline }]}>
      {children}
      <ProblemText problem={draft.trim() ? error?.issues[0]?.message : undefined} />
      <View style={styles.row}>
        <BareInput
          ref={inputRef}
          multiline
          label={label}
          placeholder={label}
          value={draft}
          onChangeText={(typed) => setDraft(draftKey, typed)}
          onKeyPress={IS_BROWSER ? sendOnEnter : undefined}
          style={[styles.field, GROWING, { backgroundColor: palette.card }]}
        />
        <GlyphButton
          glyph="arrow-up"
          tone="onColour"
          label={sendLabel}
          disabled={!text || !canSend}
          onPress={send}
          style={{ backgroundColor: palette.blue }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  field: {
    flex: 1,
    maxHeight: 3 * size.target,
    paddingHorizontal: space.lg,
    borderRadius: size.target / 2,
  },
});

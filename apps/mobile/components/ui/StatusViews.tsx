import { SECOND_MS } from '@pet-friends/core/time';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useIsCramped } from '@/hooks/use-is-narrow';
import { useIsOverdue } from '@/hooks/use-is-overdue';
import { describeFailure, isUnreachable } from '@/lib/failure';
import { corner, space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';

const USUAL_WAIT_MS = 4 * SECOND_MS;

/** A wait for the member, in a picker or at a prompt, is never called long. */
export function LoadingView({ waitsForMember }: { waitsForMember?: boolean }): ReactNode {
  const { t } = useTranslation();
  const isOverdue = useIsOverdue(waitsForMember ? null : 'content', USUAL_WAIT_MS);
  return (
    <View style={styles.centre}>
      <ActivityIndicator aria-label={t('common.loading')} size={28} />
      {isOverdue && (
        <AppText variant="detail" tone="secondary" centred>
          {t('common.stillLoading')}
        </AppText>
      )}
    </View>
  );
}

interface EmptyViewProps extends PropsWithChildren {
  glyph: GlyphName;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Says why there is nothing, and what to do next. */
export function EmptyView({ glyph, title, message, action, children }: EmptyViewProps): ReactNode {
  const palette = usePalette();
  const isCramped = useIsCramped();
  return (
    <View style={styles.centre}>
      {!isCramped && (
        <View style={[styles.disc, { backgroundColor: palette.fill }]}>
          <Glyph name={glyph} size={32} tone="secondary" />
        </View>
      )}
      {title ? (
        <AppText role="heading" variant="heading" centred>
          {title}
        </AppText>
      ) : null}
      <AppText variant="detail" tone="secondary" centred>
        {message}
      </AppText>
      {action && <ActionButton {...action} style={styles.action} />}
      {children}
    </View>
  );
}

/** An `EmptyView` that scrolls, for where controls above it may leave too little room. */
export function EmptyPage(props: EmptyViewProps): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
      <EmptyView {...props} />
    </ScrollView>
  );
}

export function FailureView({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyView
      glyph={isUnreachable(error) ? 'cloud-off-outline' : 'alert-circle-outline'}
      message={describeFailure(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
  disc: {
    width: 72,
    height: 72,
    borderRadius: corner.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  action: { marginTop: space.sm, paddingHorizontal: space.xl },
});

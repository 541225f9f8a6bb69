import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RetryOrDiscard } from '@/components/outbox/RetryOrDiscard';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { SpacedList } from '@/components/ui/SpacedList';
import { EmptyView } from '@/components/ui/StatusViews';
import { useSetAsideWrites } from '@/hooks/use-queued-writes';
import { momentText } from '@/lib/format';
import { ALL_WRITES } from '@/lib/outbox/all-writes';
import type { QueuedWrite } from '@/lib/outbox/write-kind';

function SetAsideCard({ write }: { write: QueuedWrite }): ReactNode {
  const { t } = useTranslation();
  const names: Partial<Record<string, string>> = t('outbox.kinds', { returnObjects: true });
  const name = names[write.kind] ?? t('outbox.otherKind');
  const text = ALL_WRITES.find((kind) => kind.name === write.kind)?.textOf?.(write.input as never);
  return (
    <Panel padded role="group" aria-label={name}>
      <AppText variant="headline">{name}</AppText>
      {text ? <AppText selectable>{text}</AppText> : null}
      <AppText variant="footnote" tone="secondary">
        {momentText(write.queuedAt)} · {write.failure?.message}
      </AppText>
      <RetryOrDiscard writeId={write.id} />
    </Panel>
  );
}

export function SetAsideScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SpacedList
      data={useSetAsideWrites()}
      renderItem={({ item }) => <SetAsideCard write={item} />}
      ListEmptyComponent={<EmptyView glyph="check-circle-outline" message={t('outbox.none')} />}
    />
  );
}

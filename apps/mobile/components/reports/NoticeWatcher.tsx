import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ui/ActionButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useNotices } from '@/hooks/reports/use-notices';

/** Tells what was hidden, removed or restored. It waits for a tab, so it breaks into no form or chat. */
export function NoticeWatcher(): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'reports.notices' });
  const { notices, acknowledge } = useNotices();
  if (notices.length === 0) return null;
  return (
    <Sheet title={t('title')} onClose={acknowledge}>
      <ListGroup>
        {notices.map(({ id, targetType, outcome, excerpt }) => (
          <ListRow
            key={id}
            glyph={outcome === 'restored' ? 'eye-outline' : 'eye-off-outline'}
            label={t(`outcomes.${outcome}`, { thing: t(`things.${targetType}`) })}
            detail={excerpt}
          />
        ))}
      </ListGroup>
      <ActionButton label={t('acknowledge')} onPress={acknowledge} />
    </Sheet>
  );
}

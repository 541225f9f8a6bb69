import type { PublicMember } from '@pet-friends/contracts/members';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportDialog } from '@/components/reports/ReportDialog';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { askToConfirm } from '@/stores/question-store';
import { useSession } from '@/stores/session-store';
import { showFailure } from '@/stores/toast-store';

interface ContentButtonProps {
  type: 'post' | 'comment';
  content: { id: string; author: PublicMember };
  onDelete: () => Promise<void>;
  /** Offers Delete also for what another member wrote. */
  mayDelete?: boolean;
}

const LOOK = { glyphSize: 20, tone: 'secondary' } as const;

/** Delete for the member's own post or comment, and Report for anyone else's. */
export function DeleteOrReportButton({
  type,
  content,
  onDelete,
  mayDelete,
}: ContentButtonProps): ReactNode {
  const { t } = useTranslation();
  const isOwn = useSession((session) => session.memberId === content.author.id);
  const [isReporting, setIsReporting] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const question = { title: t(`feed.confirmDelete.${type}`), confirmLabel: t('common.delete') };
    if (await askToConfirm({ ...question, isDestructive: true }))
      await onDelete().catch(showFailure);
  }

  return (
    <>
      {!isOwn && (
        <GlyphButton
          {...LOOK}
          glyph="flag-outline"
          label={t(`reports.title.${type}`)}
          onPress={() => setIsReporting(true)}
        />
      )}
      {(isOwn || mayDelete) && (
        <GlyphButton
          {...LOOK}
          glyph="trash-can-outline"
          label={t(`feed.delete.${type}`)}
          onPress={confirmDeletion}
        />
      )}
      <ReportDialog
        target={isReporting ? { type, id: content.id } : null}
        onClose={() => setIsReporting(false)}
      />
    </>
  );
}

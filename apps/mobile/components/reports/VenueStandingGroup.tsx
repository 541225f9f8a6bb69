import type { EditedVenue } from '@pet-friends/contracts/desk';
import type { ListedVenue } from '@pet-friends/contracts/venue-search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { editVenue, mergeDuplicate } from '@/hooks/reports/use-venue-editing';
import { askToConfirm } from '@/stores/question-store';
import { showFailure, showToast } from '@/stores/toast-store';
import { DuplicateChooser } from './DuplicateChooser';

/** Closes a venue down, reopens it, or merges a duplicate into it. */
export function VenueStandingGroup({ venue }: { venue: EditedVenue }): ReactNode {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const { id, isClosed, fields } = venue;

  async function toggleClosed(): Promise<void> {
    const question = {
      title: t('reports.confirm.close_venue'),
      confirmLabel: t('reports.actions.close_venue'),
      isDestructive: true,
    };
    if (!isClosed && !(await askToConfirm(question))) return;
    await editVenue(id, { isClosed: !isClosed });
    showToast(t(isClosed ? 'reports.venue.reopened' : 'reports.venue.closed'));
  }

  async function merge(duplicate: ListedVenue): Promise<void> {
    setIsChoosing(false);
    const names = { duplicate: duplicate.name, kept: fields.name };
    const isConfirmed = await askToConfirm({
      title: t('reports.merge.question', names),
      message: t('reports.merge.effect', names),
      confirmLabel: t('reports.merge.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await mergeDuplicate(id, duplicate.id);
    showToast(t('reports.merge.done'));
  }

  return (
    <>
      <ListGroup>
        {!isClosed && (
          <ListRow
            glyph="content-copy"
            tone="blue"
            label={t('reports.merge.title')}
            onPress={() => setIsChoosing(true)}
          />
        )}
        <ListRow
          glyph={isClosed ? 'refresh' : 'cancel'}
          tone={isClosed ? 'blue' : 'red'}
          label={t(isClosed ? 'reports.venue.reopen' : 'reports.actions.close_venue')}
          onPress={() => toggleClosed().catch(showFailure)}
        />
      </ListGroup>
      {isChoosing && (
        <Sheet title={t('reports.merge.title')} onClose={() => setIsChoosing(false)}>
          <DuplicateChooser venue={venue} onChoose={(chosen) => merge(chosen).catch(showFailure)} />
        </Sheet>
      )}
    </>
  );
}

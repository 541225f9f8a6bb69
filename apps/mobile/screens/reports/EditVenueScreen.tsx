import type { EditableFields } from '@pet-friends/contracts/venue-edits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ModeratorsOnly } from '@/components/reports/ModeratorsOnly';
import { VenueEditor } from '@/components/reports/VenueEditor';
import { VenueStandingGroup } from '@/components/reports/VenueStandingGroup';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { editVenue, useEditedVenue } from '@/hooks/reports/use-venue-editing';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useLeaveScreen } from '@/hooks/use-leave-screen';
import type { WithParams } from '@/navigation/route';
import { showToast } from '@/stores/toast-store';

function DiscardGuard({ hasUnsavedInput }: { hasUnsavedInput: boolean }): ReactNode {
  useDiscardGuard(hasUnsavedInput);
  return null;
}

function Editing({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const leave = useLeaveScreen();
  const query = useEditedVenue(id);

  async function save(changes: Partial<EditableFields>): Promise<void> {
    await editVenue(id, changes);
    showToast(t('reports.venue.saved'));
    leave();
  }

  return (
    <QueryView query={query}>
      {(venue) => (
        <ScrollPage>
          <VenueEditor venue={venue.fields} save={save}>
            {(hasUnsavedInput) => <DiscardGuard hasUnsavedInput={hasUnsavedInput} />}
          </VenueEditor>
          <VenueStandingGroup venue={venue} />
        </ScrollPage>
      )}
    </QueryView>
  );
}

export function EditVenueScreen({ route }: WithParams<{ id: string }>): ReactNode {
  return (
    <ModeratorsOnly>
      <Editing id={route.params.id} />
    </ModeratorsOnly>
  );
}

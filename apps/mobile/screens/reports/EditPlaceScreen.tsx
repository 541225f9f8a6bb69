import type { PlaceFields } from '@pet-friends/contracts/place-fields';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ModeratorsOnly } from '@/components/reports/ModeratorsOnly';
import { PlaceEditor } from '@/components/reports/PlaceEditor';
import { PlaceStandingGroup } from '@/components/reports/PlaceStandingGroup';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { editVenue, useEditedVenue } from '@/hooks/reports/use-place-editing';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import type { WithParams } from '@/navigation/route';
import { showToast } from '@/stores/toast-store';

function DiscardGuard({ hasUnsavedInput }: { hasUnsavedInput: boolean }): ReactNode {
  useDiscardGuard(hasUnsavedInput);
  return null;
}

function Editing({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useEditedVenue(id);

  async function save(changes: Partial<PlaceFields>): Promise<void> {
    await editVenue(id, changes);
    showToast(t('reports.place.saved'));
    navigation.goBack();
  }

  return (
    <QueryView query={query}>
      {(venue) => (
        <ScrollPage>
          <PlaceEditor place={venue.place} save={save}>
            {(hasUnsavedInput) => <DiscardGuard hasUnsavedInput={hasUnsavedInput} />}
          </PlaceEditor>
          <PlaceStandingGroup venue={venue} />
        </ScrollPage>
      )}
    </QueryView>
  );
}

export function EditPlaceScreen({ route }: WithParams<{ id: string }>): ReactNode {
  return (
    <ModeratorsOnly>
      <Editing id={route.params.id} />
    </ModeratorsOnly>
  );
}

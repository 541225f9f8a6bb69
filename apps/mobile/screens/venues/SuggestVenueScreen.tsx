import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { WhereNeeded } from '@/components/venues/search/WhereSheet';
import { SuggestionForm } from '@/components/venues/SuggestionForm';
import { useOrigin } from '@/hooks/venues/use-origin';
import { useLeaveScreen } from '@/hooks/use-leave-screen';
import type { WithParams } from '@/navigation/route';
import type { VenueParams } from '@/navigation/routes/venues';
import { showToast } from '@/stores/toast-store';

export function SuggestVenueScreen({ route }: WithParams<VenueParams['SuggestPlace']>): ReactNode {
  const { t } = useTranslation();
  const leave = useLeaveScreen();
  const { position, name: originName, isOutdated } = useOrigin();
  if (!position) return <WhereNeeded />;

  function finish(): void {
    showToast(t('venues.page.suggest.sent'));
    leave();
  }

  return (
    <ScrollPage>
      <SuggestionForm
        name={route.params?.name ?? ''}
        near={position}
        isHere={originName === null && !isOutdated}
        onSent={finish}
      />
    </ScrollPage>
  );
}

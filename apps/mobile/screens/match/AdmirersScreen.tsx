import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AdmirerRow } from '@/components/match/AdmirerRow';
import { FriendshipCelebration } from '@/components/match/FriendshipCelebration';
import { PagedList } from '@/components/ui/PagedList';
import { EmptyView } from '@/components/ui/StatusViews';
import { useAdmirers } from '@/hooks/match/use-cards';
import type { WithParams } from '@/navigation/route';

export function AdmirersScreen({ route }: WithParams<{ dogId: string }>): ReactNode {
  const { t } = useTranslation();
  const { query, cards, answer } = useAdmirers(route.params.dogId);
  return (
    <>
      <PagedList
        query={query}
        items={cards}
        renderItem={({ item }) => (
          <AdmirerRow card={item} onAnswer={(kind) => answer(item, kind)} />
        )}
        empty={<EmptyView glyph="heart-multiple-outline" message={t('match.admirers.empty')} />}
      />
      <FriendshipCelebration />
    </>
  );
}

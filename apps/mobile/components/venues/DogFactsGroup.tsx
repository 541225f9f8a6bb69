import type { FactValue } from '@pet-friends/core/votes';
import type { DogFact } from '@pet-friends/core/venue-kinds';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/ListGroup';
import { useDogFacts } from '@/hooks/venues/use-dog-facts';
import { answerFact } from '@/hooks/venues/venue-actions';
import type { KnownVenue } from '@/lib/venues/known-venue';
import { showFailure, showToast } from '@/stores/toast-store';
import { FactRow } from './FactRow';
import { FactSheet } from './FactSheet';

export function DogFactsGroup({
  venue,
  mayContribute,
}: {
  venue: KnownVenue;
  mayContribute: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const accounts = useDogFacts(venue);
  const [askedFact, setAskedFact] = useState<DogFact>();
  const asked = accounts.find(({ fact }) => fact === askedFact);

  function answer(fact: DogFact, value: FactValue | null): void {
    setAskedFact(undefined);
    answerFact(venue.id, fact, value).then(
      () => value && showToast(t('venues.page.facts.thanks')),
      showFailure,
    );
  }

  return (
    <>
      <ListGroup
        title={t('venues.page.facts.title')}
        footer={mayContribute ? t('venues.page.facts.hint') : undefined}
      >
        {accounts.map((account) => (
          <FactRow
            key={account.fact}
            account={account}
            onPress={mayContribute ? () => setAskedFact(account.fact) : undefined}
          />
        ))}
      </ListGroup>
      {asked && (
        <FactSheet
          account={asked}
          onAnswer={(value) => answer(asked.fact, value)}
          onClose={() => setAskedFact(undefined)}
        />
      )}
    </>
  );
}

import type { FactAccount } from '@pet-friends/contracts/venues';
import type { VenueKind } from '@pet-friends/core/venue-kinds';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { confirmWithUndo } from '@/hooks/confirming/confirm-actions';
import type { KnownVenue } from '@/lib/venues/known-venue';
import { useVisits } from '@/stores/visit-store';
import { PolicyAnswers } from './PolicyAnswers';

const MADE_FOR_DOGS: VenueKind[] = [
  'dog_park',
  'vet',
  'groomer',
  'pet_shop',
  'boarding',
  'training',
];

/** On a venue's page, for a member who has not yet said whether dogs are allowed. */
export function ConfirmPanel({
  venue,
  policy,
}: {
  venue: KnownVenue;
  policy: FactAccount;
}): ReactNode {
  const { t } = useTranslation();
  const isAskedElsewhere = useVisits(({ toAsk }) =>
    toAsk.some((visit) => visit.venue.id === venue.id),
  );
  if (policy.own || isAskedElsewhere || MADE_FOR_DOGS.includes(venue.kind)) return null;
  return (
    <Panel padded>
      <AppText variant="headline">
        {t(policy.value ? 'confirming.stillTrue' : 'confirming.beenHere')}
      </AppText>
      <PolicyAnswers venue={venue} onAnswer={(answer) => confirmWithUndo(venue, answer)} />
    </Panel>
  );
}

import type { FactAccount } from '@pet-friends/contracts/venues';
import type { DogFact } from '@pet-friends/core/venue-kinds';
import type { FactValue } from '@pet-friends/core/votes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { answerFact } from '@/hooks/venues/venue-actions';
import { isBlank } from '@/lib/venues/describe-fact';
import { unknownDetails, type KnownVenue } from '@/lib/venues/known-venue';
import { holdTaps } from '@/stores/tap-store';
import { showFailure, showToast } from '@/stores/toast-store';
import { FactRow } from './FactRow';
import { FactSheet } from './FactSheet';

interface DogFactsGroupProps {
  venue: KnownVenue;
  accounts: FactAccount[];
  mayContribute: boolean;
  /** For what members cannot vote on, and tell a moderator instead. */
  onReport: () => void;
}

/** What is known of bringing a dog, and one invitation to add all that is not. */
export function DogFactsGroup({
  venue,
  accounts,
  mayContribute,
  onReport,
}: DogFactsGroupProps): ReactNode {
  const { t } = useTranslation();
  const [askedFact, setAskedFact] = useState<DogFact>();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const asked = accounts.find(({ fact }) => fact === askedFact);
  const known = accounts.filter((account) => !isBlank(account));
  // An unknown policy has its own question, further up.
  const blanks = mayContribute
    ? accounts.filter((one) => isBlank(one) && one.fact !== 'policy')
    : [];
  const details = mayContribute ? unknownDetails(venue) : [];
  const missing = [...blanks.map(({ fact }) => fact), ...details].map((name) =>
    t(`venues.page.facts.names.${name}`),
  );
  if (known.length + missing.length === 0) return null;

  function answer({ fact, own }: FactAccount, value: FactValue | null): void {
    holdTaps();
    setAskedFact(undefined);
    const undo = {
      label: t('confirming.undo'),
      onPress: () => void answerFact(venue.id, fact, own).catch(showFailure),
    };
    answerFact(venue.id, fact, value).then(
      () => value && showToast(t('venues.page.facts.thanks'), undo),
      showFailure,
    );
  }

  return (
    <>
      <ListGroup title={t('venues.page.facts.title')}>
        {[...known, ...(isUnfolded ? blanks : [])].map((account) => (
          <FactRow
            key={account.fact}
            account={account}
            onPress={mayContribute ? () => setAskedFact(account.fact) : undefined}
          />
        ))}
        {isUnfolded &&
          details.map((detail) => (
            <ListRow
              key={detail}
              glyph={detail === 'hours' ? 'clock-outline' : 'map-marker-outline'}
              tone="secondary"
              label={t(`venues.page.facts.names.${detail}`)}
              detail={t('venues.page.facts.tellModerator')}
              onPress={onReport}
            />
          ))}
        {!isUnfolded && missing.length > 0 && (
          <ListRow
            glyph="plus"
            tone="blue"
            label={t('venues.page.facts.invitation')}
            detail={t('venues.page.facts.missing', { names: missing.join(', ').toLowerCase() })}
            onPress={() => {
              holdTaps();
              setIsUnfolded(true);
            }}
          />
        )}
      </ListGroup>
      {asked && (
        <FactSheet
          account={asked}
          onAnswer={(value) => answer(asked, value)}
          onClose={() => setAskedFact(undefined)}
        />
      )}
    </>
  );
}

import type { FactAccount } from '@pet-friends/contracts/venues';
import type { FactValue } from '@pet-friends/core/votes';
import { DOG_FACT_VALUES } from '@pet-friends/core/venue-kinds';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ui/ActionButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { claimOf } from '@/lib/venues/describe-fact';

interface FactSheetProps {
  account: FactAccount;
  /** `null` takes the member's answer back. */
  onAnswer: (value: FactValue | null) => void;
  onClose: () => void;
}

/** Every answer to one question, with who gives it. A tap is the member's own. */
export function FactSheet({ account, onAnswer, onClose }: FactSheetProps): ReactNode {
  const { t } = useTranslation();
  const { fact, recorded, tallies, own } = account;

  function backersOf(value: FactValue): string {
    const count = tallies.find((tally) => tally.value === value)?.voices;
    return [
      recorded?.value === value && t(`venues.page.facts.sources.${recorded.source}`),
      count && t('venues.page.facts.voices', { count }),
      own === value && t('venues.page.facts.yourAnswer'),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <Sheet title={t(`venues.page.facts.questions.${fact}`)} onClose={onClose}>
      <ListGroup footer={t('venues.page.facts.rule')}>
        {DOG_FACT_VALUES[fact].map((value) => (
          <ListRow
            key={value}
            label={claimOf(fact, value)}
            detail={backersOf(value)}
            isChosen={own === value}
            onPress={() => onAnswer(value)}
          />
        ))}
      </ListGroup>
      {own && (
        <ActionButton
          look="plain"
          tone="red"
          label={t('venues.page.facts.withdraw')}
          onPress={() => onAnswer(null)}
        />
      )}
    </Sheet>
  );
}

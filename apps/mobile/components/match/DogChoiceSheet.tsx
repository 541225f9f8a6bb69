import type { OwnDog } from '@pet-friends/contracts/dogs';
import type { OwnProfile } from '@pet-friends/contracts/members';
import { TIER_LIMITS } from '@pet-friends/core/tiers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Portrait } from '@/components/ui/Portrait';
import { Sheet } from '@/components/ui/Sheet';
import { changeOwnDog } from '@/hooks/dogs/dog-actions';
import { useMatchDogChoice } from '@/stores/match-dog-store';
import { showFailure } from '@/stores/toast-store';

interface DogChoiceSheetProps {
  profile: OwnProfile;
  chosenId: string | undefined;
  onClose: () => void;
}

export function DogChoiceSheet({ profile, chosenId, onClose }: DogChoiceSheetProps): ReactNode {
  const { t } = useTranslation();
  const room = TIER_LIMITS[profile.tier].dogs;

  function choose({ id, isMatchActive }: OwnDog): void {
    onClose();
    useMatchDogChoice.setState({ dogId: id });
    if (!isMatchActive) changeOwnDog(id, { isMatchActive: true }).catch(showFailure);
  }

  return (
    <Sheet title={t('match.dogChoice.title')} onClose={onClose}>
      <ListGroup
        footer={profile.dogs.length > room ? t('match.dogChoice.full', { count: room }) : undefined}
      >
        {profile.dogs.map((dog) => (
          <ListRow
            key={dog.id}
            label={dog.name}
            detail={dog.isMatchActive ? undefined : t('match.dogChoice.notInMatch')}
            leading={<Portrait photoKey={dog.photoKeys[0]} />}
            isChosen={dog.id === chosenId}
            onPress={() => choose(dog)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

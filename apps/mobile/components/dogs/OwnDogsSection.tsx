import type { OwnProfile } from '@pet-friends/contracts/members';
import { TIER_LIMITS } from '@pet-friends/core/tiers';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Portrait } from '@/components/ui/Portrait';
import { describeDog } from '@/lib/dogs/describe-dog';

export function OwnDogsSection({ profile: { dogs, tier } }: { profile: OwnProfile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasRoom = dogs.length < TIER_LIMITS[tier].dogs;
  const add = (): void =>
    hasRoom ? navigation.navigate('NewDog') : navigation.navigate('Paywall', { reason: 'dogs' });
  return (
    <ListGroup title={t('dogs.yours')}>
      {dogs.map((dog) => (
        <ListRow
          key={dog.id}
          leading={<Portrait photoKey={dog.photoKeys[0]} />}
          label={dog.name}
          detail={describeDog(dog)}
          onPress={() => navigation.navigate('EditDog', { id: dog.id })}
        />
      ))}
      {dogs.length < TIER_LIMITS.premium.dogs && (
        <ListRow glyph="plus" tone="blue" label={t('dogs.add')} onPress={add} />
      )}
    </ListGroup>
  );
}

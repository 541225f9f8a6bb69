import type { City } from '@pet-friends/contracts/cities';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { CitySheet } from '@/components/cities/CitySheet';
import { Glyph } from '@/components/ui/Glyph';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { locate, useDevicePosition } from '@/stores/position-store';

/** Asks for the location, with its reason. A refusal leads to the city list. */
export function PlaceChoice({
  city,
  onCity,
}: {
  city: City | null;
  onCity: (city: City) => void;
}): ReactNode {
  const { t } = useTranslation();
  const hasPosition = useDevicePosition((device) => device.position !== null);
  const [isChoosing, setIsChoosing] = useState(false);
  const locating = useMutation({
    mutationFn: () => locate('ask'),
    onSuccess: (position) => setIsChoosing(!position && !city),
  });
  const tick = <Glyph name="check-circle" tone="green" />;
  const wait = locating.isPending ? (
    <ActivityIndicator aria-label={t('common.loading')} size={18} />
  ) : undefined;
  return (
    <>
      <ListGroup title={t('auth.onboarding.where')} footer={t('auth.onboarding.reason')}>
        <ListRow
          glyph="crosshairs-gps"
          label={t(hasPosition ? 'auth.onboarding.allowed' : 'auth.onboarding.allow')}
          detail={locating.data === null ? t('auth.onboarding.refused') : undefined}
          trailing={hasPosition ? tick : wait}
          onPress={hasPosition ? undefined : locating.mutate}
        />
        {!hasPosition && (
          <ListRow
            glyph="city-variant-outline"
            label={city?.name ?? t('auth.onboarding.city')}
            trailing={city ? tick : undefined}
            onPress={() => setIsChoosing(true)}
          />
        )}
      </ListGroup>
      {isChoosing && <CitySheet onPick={onCity} onClose={() => setIsChoosing(false)} />}
    </>
  );
}

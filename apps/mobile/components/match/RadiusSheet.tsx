import { DISTANCE_BANDS_M } from '@pet-friends/core/match';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { saveProfile } from '@/hooks/members/use-own-profile';
import { describeBand } from '@/lib/match/describe-card';
import { showFailure } from '@/stores/toast-store';

// The first band is no wider than a grid cell, so it would miss next-door neighbours.
const RADII_M = DISTANCE_BANDS_M.slice(1);

export function RadiusSheet({
  radiusM,
  onClose,
}: {
  radiusM: number;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <MenuSheet
      title={t('match.radius')}
      onClose={onClose}
      items={RADII_M.map((matchRadius) => ({
        label: describeBand(matchRadius),
        isChosen: matchRadius === radiusM,
        onPress: () => saveProfile({ matchRadius }).catch(showFailure),
      }))}
    />
  );
}

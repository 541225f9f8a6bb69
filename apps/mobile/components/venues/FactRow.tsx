import type { FactAccount } from '@pet-friends/contracts/venues';
import type { DogFact } from '@pet-friends/core/venue-kinds';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import type { GlyphName } from '@/components/ui/Glyph';
import { ListRow } from '@/components/ui/ListRow';
import { describeFact, isBlank } from '@/lib/venues/describe-fact';
import type { Tone } from '@/theme/tokens';

const GLYPHS: Record<DogFact, GlyphName> = {
  policy: 'paw',
  leash: 'dog-service',
  waterBowl: 'water-outline',
  sizeLimit: 'dog-side',
  outdoorSeating: 'table-picnic',
  fenced: 'fence',
};

function toneOf({ fact, value }: FactAccount): Tone {
  if (!value) return 'secondary';
  if (fact !== 'policy') return 'text';
  if (value === 'outside') return 'orange';
  return value === 'no' ? 'red' : 'green';
}

/** What stands, who says so and when, and who says otherwise. */
export function FactRow({
  account,
  onPress,
}: {
  account: FactAccount;
  onPress?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { statement, sources, dispute } = describeFact(account);
  const invitation = (
    <AppText variant="detail" tone="blue" strong>
      {t('venues.page.facts.add')}
    </AppText>
  );
  return (
    <ListRow
      glyph={GLYPHS[account.fact]}
      glyphTone={toneOf(account)}
      label={statement}
      tone={account.value ? undefined : 'secondary'}
      detail={sources.join('\n')}
      caution={dispute}
      trailing={onPress && isBlank(account) ? invitation : undefined}
      onPress={onPress}
    />
  );
}

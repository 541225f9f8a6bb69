import { TIER_LIMITS, TIERS, type Tier, type TierLimits } from '@pet-friends/core/tiers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { space } from '@/theme/tokens';

export function TierTable({ current }: { current: Tier }): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const rows: [label: string, cellOf: (limits: TierLimits) => string | number][] = [
    [t('billing.rows.likes'), ({ likesPerDay }) => likesPerDay ?? t('billing.unlimited')],
    [t('billing.rows.questions'), ({ questionsPerDay }) => questionsPerDay],
    [t('billing.rows.dogs'), ({ dogs }) => dogs],
    [
      t('billing.rows.history'),
      ({ walkHistoryDays: days }) =>
        days === null ? t('billing.full') : t('billing.days', { days }),
    ],
    [
      t('billing.rows.whoLiked'),
      ({ seesWhoLiked }) => t(seesWhoLiked ? 'billing.yes' : 'billing.no'),
    ],
  ];
  const cells = (
    role: 'columnheader' | 'cell',
    textOf: (tier: Tier) => string | number,
  ): ReactNode =>
    TIERS.map((tier) => (
      <AppText
        key={tier}
        role={role}
        variant={isNarrow ? 'footnote' : 'detail'}
        centred
        strong={role === 'columnheader'}
        tone={tier === current ? 'blue' : 'text'}
        style={styles.cell}
      >
        {textOf(tier)}
      </AppText>
    ));
  return (
    <View role="table" aria-label={t('billing.title')}>
      <ListGroup>
        <View role="row" style={styles.row}>
          <View role="cell" style={styles.label} />
          {cells('columnheader', (tier) => t(`billing.tiers.${tier}`))}
        </View>
        {rows.map(([label, cellOf]) => (
          <View key={label} role="row" style={styles.row}>
            <AppText role="rowheader" variant="footnote" tone="secondary" style={styles.label}>
              {label}
            </AppText>
            {cells('cell', (tier) => cellOf(TIER_LIMITS[tier]))}
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.md,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  label: { flex: 1.5 },
  cell: { flex: 1 },
});

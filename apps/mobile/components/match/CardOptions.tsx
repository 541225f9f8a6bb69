import type { MatchCard } from '@pet-friends/contracts/match';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportDialog } from '@/components/reports/ReportDialog';
import type { ReportedThing } from '@/components/reports/ReportForm';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { confirmBlock } from '@/hooks/match/block-actions';

export function CardOptions({ card }: { card: MatchCard }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [reported, setReported] = useState<ReportedThing | null>(null);
  return (
    <>
      <GlyphButton
        glyph="dots-horizontal"
        tone="secondary"
        label={t('match.optionsFor', { name: card.name })}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet
          title={card.name}
          onClose={() => setIsMenuOpen(false)}
          items={[
            {
              label: t('match.viewProfile'),
              glyph: 'account-outline',
              onPress: () => navigation.navigate('PublicProfile', { id: card.owner.id }),
            },
            {
              label: t('match.reportDog'),
              glyph: 'flag-outline',
              onPress: () => setReported({ type: 'dog', id: card.id }),
            },
            {
              label: t('reports.title.member'),
              glyph: 'flag-outline',
              onPress: () => setReported({ type: 'member', id: card.owner.id }),
            },
            {
              label: t('match.block.action'),
              glyph: 'cancel',
              tone: 'red',
              onPress: () => confirmBlock(card.owner),
            },
          ]}
        />
      )}
      <ReportDialog target={reported} onClose={() => setReported(null)} />
    </>
  );
}

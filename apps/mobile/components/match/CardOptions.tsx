import type { MatchCard } from '@pet-friends/contracts/match';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportDialog } from '@/components/reports/ReportDialog';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { confirmBlock } from '@/hooks/match/block-actions';

export function CardOptions({ card }: { card: MatchCard }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isReporting, setIsReporting] = useState(false);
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
              onPress: () => setIsReporting(true),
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
      <ReportDialog
        target={isReporting ? { type: 'dog', id: card.id } : null}
        onClose={() => setIsReporting(false)}
      />
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Panel } from '@/components/ui/Panel';
import { confirmWithUndo } from '@/hooks/confirming/confirm-actions';
import { useDueVisit } from '@/hooks/confirming/use-due-visit';
import { useOwnProfile } from '@/hooks/members/use-own-profile';
import { holdTaps } from '@/stores/tap-store';
import { settleVisit } from '@/stores/visit-store';
import { floatingShadow, space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';
import { PolicyAnswers } from './PolicyAnswers';

/** The tab bar and a toast. */
const FOOT_HEIGHT = 132;

/** Floats over whichever screen is open, and is in nobody's way until it is answered or closed. */
export function VisitQuestion(): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { blue } = usePalette();
  const visit = useDueVisit();
  const isSuspended = useOwnProfile().data?.suspended;
  if (!visit || isSuspended) return null;
  const { venue, cause } = visit;
  const title = t(`confirming.after.${cause}`, { name: venue.name });

  function dismiss(): void {
    holdTaps();
    settleVisit(venue.id);
  }

  return (
    <Portal>
      <Panel
        padded
        role="dialog"
        aria-label={title}
        style={[styles.card, { bottom: bottom + FOOT_HEIGHT, borderColor: blue }]}
      >
        <View style={styles.heading}>
          <View style={styles.words}>
            <AppText role="alert" variant="headline">
              {title}
            </AppText>
            <AppText variant="detail" tone="secondary">
              {t('confirming.question')}
            </AppText>
          </View>
          <GlyphButton
            glyph="close"
            tone="secondary"
            label={t('confirming.notSure')}
            onPress={dismiss}
          />
        </View>
        <PolicyAnswers venue={venue} onAnswer={(answer) => confirmWithUndo(venue, answer)} />
      </Panel>
    </Portal>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    borderWidth: 2,
    ...floatingShadow,
  },
  heading: { flexDirection: 'row', alignItems: 'flex-start' },
  words: { flex: 1, gap: 2 },
});

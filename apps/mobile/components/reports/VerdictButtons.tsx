import { verdictsOn, type Verdict } from '@pet-friends/contracts/reports';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Sheet } from '@/components/ui/Sheet';
import { decideMatter } from '@/hooks/reports/use-moderation';
import { failedWith } from '@/lib/failure';
import type { Matter } from '@/lib/reports/matters';
import { asVoted } from '@/lib/reports/venue-form';
import { claimOf } from '@/lib/venues/describe-fact';
import { askToConfirm } from '@/stores/question-store';
import { showFailure, showToast } from '@/stores/toast-store';
import { space } from '@/theme/tokens';
import { VenueEditor } from './VenueEditor';

type Action = Verdict['action'];

function actionsFor({ targetType, contentNow, author, authorSuspended }: Matter): Action[] {
  return verdictsOn(targetType).filter((action) => {
    if (action === 'remove') return contentNow !== 'gone';
    return action !== 'suspend' || (author && !authorSuspended);
  });
}

export function VerdictButtons({ matter }: { matter: Matter }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState<Action | null>(null);
  const close = (): void => setOpen(null);
  const decision = useMutation({
    mutationFn: (verdict: Verdict) => decideMatter(matter, verdict),
    onError: showFailure,
  });

  async function choose(action: Action): Promise<void> {
    if (action === 'dismiss') return decision.mutate({ action });
    if (action !== 'remove' && action !== 'close_venue') return setOpen(action);
    const question = {
      title: t(`reports.confirm.${action}`),
      confirmLabel: t(`reports.actions.${action}`),
    };
    if (await askToConfirm({ ...question, isDestructive: true })) decision.mutate({ action });
  }

  // The card goes when another moderator has come first, and takes the form and its error along.
  async function saveVenue(verdict: Verdict): Promise<void> {
    await decideMatter(matter, verdict).catch((error: unknown) => {
      if (!failedWith(error, 'conflict', 'not_found')) throw error;
      showToast(t('reports.queue.beaten'));
    });
  }

  const venue = matter.content?.place;
  const actions = actionsFor(matter);
  const [vote] = matter.votes;
  return (
    <View style={styles.row}>
      {vote && (
        <ActionButton
          isCompact
          look="quiet"
          label={t('reports.actions.confirmVotes', { claim: claimOf(vote.fact, vote.value) })}
          isDisabled={decision.isPending}
          onPress={() => decision.mutate({ action: 'correct_venue', changes: asVoted(vote) })}
          style={styles.button}
        />
      )}
      {actions.map((action) => (
        <ActionButton
          key={action}
          isCompact
          look="quiet"
          tone={['remove', 'suspend', 'close_venue'].includes(action) ? 'red' : 'blue'}
          label={t(`reports.actions.${action}`)}
          isDisabled={decision.isPending}
          onPress={() => choose(action)}
          style={styles.button}
        />
      ))}
      {open === 'suspend' && (
        <MenuSheet
          title={t('reports.suspend.title', { username: matter.author?.username })}
          items={(actions.includes('remove') ? [true, false] : [false]).map((removeContent) => ({
            label: t(removeContent ? 'reports.suspend.andRemove' : 'reports.suspend.only'),
            tone: 'red',
            onPress: () => decision.mutate({ action: 'suspend', removeContent }),
          }))}
          onClose={close}
        />
      )}
      {venue && (open === 'correct_venue' || open === 'add_venue') && (
        <Sheet title={t(`reports.venue.${open}`)} onClose={close}>
          <VenueEditor
            venue={venue}
            isNew={open === 'add_venue'}
            save={(changes) => saveVenue({ action: open, changes })}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.xs },
  button: { flexGrow: 1 },
});

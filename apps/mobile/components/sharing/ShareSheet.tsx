import type { Friendship } from '@pet-friends/contracts/chat';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ui/ActionButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Glyph } from '@/components/ui/Glyph';
import { Portrait } from '@/components/ui/Portrait';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { useFriendships } from '@/hooks/chat/use-friendships';
import { friendshipTitle, memberName } from '@/lib/chat/describe-chat';
import { newId } from '@/lib/new-id';
import { queueWrite } from '@/lib/outbox/queue';
import { messageWrite } from '@/lib/outbox/writes/chat';
import { describePlan } from '@/lib/venues/describe-hours';
import type { KnownVenue } from '@/lib/venues/known-venue';
import { venueAddress } from '@/lib/venues/links';
import { shareLink } from '@/lib/venues/share-link';
import { joined } from '@/lib/venues/wording';
import { holdTaps } from '@/stores/tap-store';
import { showFailure, showToast } from '@/stores/toast-store';

interface ShareSheetProps {
  venue: KnownVenue;
  plannedAt: number | undefined;
  onClose: () => void;
}

/** Hands a venue on, with its planned time: as a link, or into a friend's chat. */
export function ShareSheet({ venue, plannedAt, onClose }: ShareSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, friendships } = useFriendships();
  const reachable = friendships.filter(({ friend }) => friend.username !== null);
  const address = venueAddress(venue.id, plannedAt);
  const plan = plannedAt === undefined ? undefined : describePlan(plannedAt, venue.timeZone);

  function closeAfter(action: Promise<void>): void {
    holdTaps();
    onClose();
    action.catch(showFailure);
  }

  async function sendTo({ id, friend }: Friendship): Promise<void> {
    const body = `${t('sharing.message', { name: venue.name })}\n${address}`;
    await queueWrite(messageWrite, { id: newId(), friendshipId: id, body });
    showToast(t('sharing.sending', { name: memberName(friend) }), {
      label: t('sharing.openChat'),
      onPress: () => navigation.navigate('Chat', { id }),
    });
  }

  return (
    <Sheet title={t('sharing.title')} onClose={onClose}>
      <ListGroup title={joined(venue.name, plan)}>
        <ListRow
          glyph="link-variant"
          glyphTone="blue"
          label={t('sharing.link')}
          detail={t('sharing.linkHint')}
          onPress={() => closeAfter(shareLink(venue.name, address))}
        />
      </ListGroup>
      <ListGroup title={t('sharing.friends')}>
        {reachable.length === 0 && (
          <QueryView query={query}>
            {() => <ListRow tone="secondary" label={t('sharing.noFriends')} />}
          </QueryView>
        )}
        {reachable.map((friendship) => (
          <ListRow
            key={friendship.id}
            leading={<Portrait photoKey={friendship.friendDog?.photoKeys[0]} size={36} />}
            label={friendshipTitle(friendship)}
            trailing={<Glyph name="send-outline" tone="blue" />}
            onPress={() => closeAfter(sendTo(friendship))}
          />
        ))}
        {query.hasNextPage && (
          <ActionButton
            look="plain"
            label={t('sharing.moreFriends')}
            isBusy={query.isFetchingNextPage}
            onPress={query.fetchNextPage}
          />
        )}
      </ListGroup>
    </Sheet>
  );
}

import type { CardPage, Deck, LikeFields } from '@pet-friends/contracts/match';
import type { InfiniteData } from '@tanstack/react-query';
import { queryClient } from '@/lib/api/query-client';
import { refresh } from '@/lib/api/refresh';

const REFILL_BELOW = 10;

export const matchKeys = {
  ofDog: (dogId: string) => ['match', dogId],
  decks: (dogId: string) => ['match', dogId, 'deck'],
  admirers: (dogId: string) => ['match', dogId, 'admirers'],
};

/** Takes an answered card off the dog's deck and list of admirers, and refills a low deck. */
export function dropCard({ fromDogId, toDogId }: LikeFields, changes: Partial<Deck> = {}): void {
  const without = <Page extends CardPage>(page: Page): Page => ({
    ...page,
    dogs: page.dogs.filter((dog) => dog.id !== toDogId),
  });
  queryClient.setQueriesData<InfiniteData<CardPage>>(
    { queryKey: matchKeys.admirers(fromDogId) },
    (list) => list && { ...list, pages: list.pages.map(without) },
  );
  const decks = queryClient.setQueriesData<Deck>(
    { queryKey: matchKeys.decks(fromDogId) },
    (deck) => deck && { ...without(deck), ...changes },
  );
  const queryKey = matchKeys.ofDog(fromDogId);
  const isLow = decks.some(([, deck]) => deck?.nextCursor && deck.dogs.length < REFILL_BELOW);
  // A fetch that is under way could bring the card back.
  if (isLow || queryClient.isFetching({ queryKey })) void refresh(queryKey);
}

/** Fetches again only the decks and lists that show one of this member's dogs. */
export function dropCardsOf(ownerId: string): void {
  const held = queryClient.getQueriesData<CardPage | InfiniteData<CardPage>>({
    queryKey: ['match'],
  });
  for (const [queryKey, data] of held) {
    const pages = data && 'pages' in data ? data.pages : [data];
    if (pages.some((page) => page?.dogs.some(({ owner }) => owner.id === ownerId))) {
      void queryClient.invalidateQueries({ queryKey });
    }
  }
}

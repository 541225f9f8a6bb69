import type { FullVenue } from '@pet-friends/contracts/venues';
import { DOG_FACTS } from '@pet-friends/core/votes';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { QuestionHost } from '@/components/ui/QuestionHost';
import { queryClient } from '@/lib/api/query-client';
import { ThemeProvider } from '@/theme/ThemeProvider';

export function sampleVenue(changes: Partial<FullVenue> = {}): FullVenue {
  return {
    id: 'v_1',
    name: 'Corner Cup',
    category: 'cafe',
    kind: 'cafe',
    lat: 52.52,
    lon: 13.4,
    address: 'Elm Street 1',
    rating: null,
    ratingCount: 0,
    petFriendly: null,
    dogPolicy: 'unknown',
    photoRefs: [],
    sample: false,
    timeZone: 'Europe/Berlin',
    otherNames: [],
    cuisine: null,
    phone: null,
    dogFacts: {},
    callFirst: false,
    hours: null,
    website: null,
    status: 'active',
    source: 'osm',
    fetchedAt: '2027-01-01T12:00:00.000Z',
    facts: DOG_FACTS.map((fact) => ({ fact, value: null, recorded: null, tallies: [], own: null })),
    open: { state: 'unknown', until: null },
    saved: false,
    ownRating: null,
    tips: [],
    tipsCursor: null,
    photos: [],
    photosCursor: null,
    ...changes,
  };
}

export function renderPart(part: ReactElement) {
  return render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer>
        <ThemeProvider>
          {part}
          <QuestionHost />
        </ThemeProvider>
      </NavigationContainer>
    </QueryClientProvider>,
  );
}

import type { EditedVenue } from '@pet-friends/contracts/desk';
import type { ListedVenue } from '@pet-friends/contracts/venue-search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { SearchField } from '@/components/ui/SearchField';
import { useNeighbours } from '@/hooks/reports/use-venue-editing';
import { distanceText } from '@/lib/format';

interface DuplicateChooserProps {
  venue: EditedVenue;
  onChoose: (duplicate: ListedVenue) => void;
}

/** The venues around one, nearest first. */
export function DuplicateChooser({ venue, onChoose }: DuplicateChooserProps): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'reports.merge' });
  const [text, setText] = useState('');
  const query = useNeighbours(venue, text);
  return (
    <>
      <SearchField label={t('search')} value={text} onChangeText={setText} />
      <QueryView query={query}>
        {(neighbours) => (
          <ListGroup>
            {neighbours.map((neighbour) => (
              <ListRow
                key={neighbour.id}
                label={neighbour.name}
                detail={neighbour.address}
                value={distanceText(neighbour.distanceM)}
                onPress={() => onChoose(neighbour)}
              />
            ))}
            {neighbours.length === 0 && <ListRow tone="secondary" label={t('none')} />}
          </ListGroup>
        )}
      </QueryView>
    </>
  );
}

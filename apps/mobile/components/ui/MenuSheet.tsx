import type { ReactNode } from 'react';
import type { Tone } from '@/theme/tokens';
import type { GlyphName } from './Glyph';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  glyph?: GlyphName;
  tone?: Tone;
  /** Set on every item of a menu that is a choice. */
  isChosen?: boolean;
  onPress: () => unknown;
}

/** A list of actions that closes when one is chosen. */
export function MenuSheet({
  title,
  items,
  onClose,
}: {
  title: string;
  items: MenuItem[];
  onClose: () => void;
}): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListGroup>
        {items.map(({ onPress, tone = 'text', ...item }) => (
          <ListRow
            key={item.label}
            {...item}
            tone={tone}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

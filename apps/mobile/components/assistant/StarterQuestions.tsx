import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { EmptyView } from '@/components/ui/StatusViews';

const STARTERS = [
  ['cafe', 'coffee-outline'],
  ['walk', 'walk'],
  ['park', 'tree-outline'],
  ['care', 'paw-outline'],
] as const;

export function StarterQuestions({ onAsk }: { onAsk: (text: string) => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollPage>
      <EmptyView glyph="creation-outline" message={t('assistant.welcome')} />
      <ListGroup title={t('assistant.tryAsking')}>
        {STARTERS.map(([name, glyph]) => {
          const text = t(`assistant.starters.${name}`);
          return <ListRow key={name} glyph={glyph} label={text} onPress={() => onAsk(text)} />;
        })}
      </ListGroup>
    </ScrollPage>
  );
}

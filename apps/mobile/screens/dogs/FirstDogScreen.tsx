import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DogEditor } from '@/components/dogs/DogEditor';
import { ActionButton } from '@/components/ui/ActionButton';
import { PageIntro } from '@/components/ui/PageIntro';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { useDogAdder } from '@/hooks/dogs/use-dog-adder';
import { useSession } from '@/stores/session-store';

const moveOn = (): void => useSession.setState({ isAddingFirstDog: false });

export function FirstDogScreen(): ReactNode {
  const { t } = useTranslation();
  const addDog = useDogAdder();
  return (
    <ScrollPage isBare>
      <PageIntro title={t('dogs.first.title')} message={t('dogs.first.message')} />
      <DogEditor save={addDog} onSaved={moveOn} />
      <ActionButton look="plain" isCompact label={t('dogs.first.skip')} onPress={moveOn} />
    </ScrollPage>
  );
}

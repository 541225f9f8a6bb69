import type { ReactNode } from 'react';
import { DogEditor } from '@/components/dogs/DogEditor';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { addOwnDog } from '@/hooks/dogs/dog-actions';
import { useGoToDiscover } from '@/hooks/use-go-to-discover';

export function AddDogScreen(): ReactNode {
  const goToDiscover = useGoToDiscover();
  return (
    <ScrollPage>
      <DogEditor save={addOwnDog} onSaved={goToDiscover} />
    </ScrollPage>
  );
}

import type { ReactNode } from 'react';
import { DogEditor } from '@/components/dogs/DogEditor';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { useDogAdder } from '@/hooks/dogs/use-dog-adder';
import { useGoToDiscover } from '@/hooks/use-go-to-discover';

export function AddDogScreen(): ReactNode {
  const goToDiscover = useGoToDiscover();
  const addDog = useDogAdder();
  return (
    <ScrollPage>
      <DogEditor save={addDog} onSaved={goToDiscover} />
    </ScrollPage>
  );
}

import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DogEditor } from '@/components/dogs/DogEditor';
import { ActionButton } from '@/components/ui/ActionButton';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { EmptyView, LoadingView } from '@/components/ui/StatusViews';
import { removeOwnDog, saveEditedDog } from '@/hooks/dogs/dog-actions';
import { useOwnProfile } from '@/hooks/members/use-own-profile';
import { useGoToDiscover } from '@/hooks/use-go-to-discover';
import { useLeaveScreen } from '@/hooks/use-leave-screen';
import type { WithParams } from '@/navigation/route';
import { askToConfirm } from '@/stores/question-store';
import { showFailure } from '@/stores/toast-store';

export function ChangeDogScreen({ route }: WithParams<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const leave = useLeaveScreen();
  const goToDiscover = useGoToDiscover();
  const { id } = route.params;
  const dog = useOwnProfile().data?.dogs.find((candidate) => candidate.id === id);
  const removal = useMutation({
    mutationFn: removeOwnDog,
    onSuccess: leave,
    onError: showFailure,
  });

  if (removal.isPending || removal.isSuccess) return <LoadingView />;
  if (!dog) return <EmptyView glyph="dog" message={t('dogs.missing')} />;

  const confirmRemoval = async (): Promise<void> => {
    const question = {
      title: t('dogs.remove.title', { name: dog.name }),
      message: t('dogs.remove.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    };
    if (await askToConfirm(question)) removal.mutate(id);
  };
  return (
    <ScrollPage>
      <DogEditor
        dog={dog}
        save={(fields, opened) => saveEditedDog(id, opened, fields)}
        onSaved={goToDiscover}
      />
      <ActionButton
        look="plain"
        tone="red"
        label={t('dogs.remove.button')}
        onPress={confirmRemoval}
      />
    </ScrollPage>
  );
}

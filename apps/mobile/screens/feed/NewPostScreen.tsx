import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PostComposer } from '@/components/feed/PostComposer';
import { UploadCard } from '@/components/feed/UploadCard';
import { AppText } from '@/components/ui/AppText';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { useQueuedWrites } from '@/hooks/use-queued-writes';
import { postWrite } from '@/lib/outbox/writes/feed';

export function NewPostScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [postId, setPostId] = useState<string>();
  const line = useQueuedWrites(postWrite).filter((write) => !write.isRefused);
  const upload = line.find(({ input }) => input.id === postId);
  // A post that has to wait does so in the Feed.
  const isOver = postId !== undefined && (!upload || line.some((write) => write.failure));
  useEffect(() => {
    if (isOver) navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Feed' }));
  }, [isOver, navigation]);

  return (
    <ScrollPage>
      {postId === undefined && <PostComposer onQueued={setPostId} />}
      {upload && (
        <>
          <UploadCard write={upload} />
          <AppText variant="footnote" tone="secondary" centred>
            {t('feed.upload.mayLeave')}
          </AppText>
        </>
      )}
    </ScrollPage>
  );
}

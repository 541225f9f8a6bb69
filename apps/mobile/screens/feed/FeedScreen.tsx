import type { Post } from '@pet-friends/contracts/feed';
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewToken } from 'react-native';
import { PostCard } from '@/components/feed/PostCard';
import { UploadCard } from '@/components/feed/UploadCard';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { PagedList } from '@/components/ui/PagedList';
import { EmptyView } from '@/components/ui/StatusViews';
import { useLiveFeed } from '@/hooks/feed/use-live-feed';
import { usePostList } from '@/hooks/feed/use-posts';
import { useWatchedPosts } from '@/hooks/feed/use-watched-posts';
import { useQueuedWrites } from '@/hooks/use-queued-writes';
import { postWrite, withdrawalWrite } from '@/lib/outbox/writes/feed';
import { space } from '@/theme/tokens';

const IN_VIEW = { itemVisiblePercentThreshold: 60 };
/** A new post appears in front of a member at the top, and moves nothing for one further down. */
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 100 };

export function FeedScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePostList('community');
  const uploads = useQueuedWrites(postWrite);
  const [idsInView, setIdsInView] = useState<string[]>([]);
  // FlatList refuses a handler that changes.
  const [noteInView] = useState(
    () =>
      ({ viewableItems }: { viewableItems: ViewToken<Post>[] }) =>
        setIdsInView(viewableItems.map(({ key }) => key)),
  );
  useLiveFeed();
  useWatchedPosts(idsInView);
  const withdrawn = useQueuedWrites(withdrawalWrite).map(({ input }) => input.id);
  const posts = query.data?.pages.flatMap((page) => page.posts) ?? [];

  const label = t('feed.compose.title');
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <GlyphButton
          glyph="plus"
          glyphSize={28}
          label={label}
          onPress={() => navigation.navigate('NewPost')}
        />
      ),
    });
  }, [navigation, label]);

  return (
    <PagedList
      query={query}
      items={posts.filter(({ id }) => !withdrawn.includes(id))}
      renderItem={({ item }) => (
        <PostCard
          post={item}
          isInView={idsInView.includes(item.id)}
          onComment={() => navigation.navigate('Post', { id: item.id })}
        />
      )}
      ListHeaderComponent={
        uploads.length > 0 ? (
          <View style={styles.uploads}>
            {uploads.map((write) => (
              <UploadCard key={write.id} write={write} />
            ))}
          </View>
        ) : null
      }
      empty={
        <EmptyView
          glyph="image-multiple-outline"
          title={t('feed.empty.title')}
          message={t('feed.empty.message')}
          action={{ label: t('feed.empty.action'), onPress: () => navigation.navigate('NewPost') }}
        />
      }
      initialNumToRender={3}
      windowSize={7}
      viewabilityConfig={IN_VIEW}
      onViewableItemsChanged={noteInView}
      maintainVisibleContentPosition={KEEP_PLACE}
    />
  );
}

const styles = StyleSheet.create({ uploads: { gap: space.md } });

import type { Post } from '@pet-friends/contracts/feed';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '@/components/ui/Glyph';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Photo } from '@/components/ui/Photo';
import { QueryView } from '@/components/ui/QueryView';
import { Tappable } from '@/components/ui/Tappable';
import { usePostList } from '@/hooks/feed/use-posts';
import { corner, space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';

function PostTile({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const navigation = useNavigation();
  const isHidden = post.status === 'hidden';
  const name = post.caption || t(`feed.own.untitled.${post.mediaType}`);
  const [cover] = post.mediaType === 'photo' && !isHidden ? post.mediaKeys : [];
  return (
    <Tappable
      aria-label={isHidden ? `${name}, ${t('feed.hidden')}` : name}
      onPress={() => navigation.navigate('Post', { id: post.id })}
      style={styles.cell}
    >
      <View style={[styles.tile, { backgroundColor: palette.fill }]}>
        {cover ? (
          <Photo mediaKey={cover} size="thumb" alt="" style={StyleSheet.absoluteFill} />
        ) : (
          <Glyph
            name={isHidden ? 'eye-off-outline' : 'play-circle'}
            size={36}
            tone={isHidden ? 'orange' : 'secondary'}
          />
        )}
      </View>
    </Tappable>
  );
}

export function OwnPostsSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePostList('own');
  const posts = query.data?.pages.flatMap((page) => page.posts);
  return (
    <ListGroup title={t('feed.own.title')}>
      {posts?.length !== 0 && (
        <QueryView query={query}>
          {() => (
            <View style={styles.grid}>
              {posts?.map((post) => (
                <PostTile key={post.id} post={post} />
              ))}
            </View>
          )}
        </QueryView>
      )}
      {query.hasNextPage && (
        <ListRow
          glyph="chevron-down"
          tone="blue"
          label={t('feed.own.more')}
          onPress={query.fetchNextPage}
        />
      )}
      <ListRow
        glyph="plus"
        tone="blue"
        label={t('feed.compose.title')}
        onPress={() => navigation.navigate('NewPost')}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: space.sm },
  cell: { width: '33.33%', aspectRatio: 1, padding: space.xs },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.tile,
    overflow: 'hidden',
  },
});

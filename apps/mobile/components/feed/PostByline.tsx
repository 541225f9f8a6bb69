import type { Post } from '@pet-friends/contracts/feed';
import { MINUTE_MS } from '@pet-friends/core/time';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Portrait } from '@/components/ui/Portrait';
import { Tappable } from '@/components/ui/Tappable';
import { useNow } from '@/hooks/use-now';
import { describeAge } from '@/lib/feed/describe-age';
import { space } from '@/theme/tokens';

/** Whose post it is. It opens their profile, which is also where they can be blocked. */
export function PostByline({ post: { author, dog, createdAt } }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const age = describeAge(createdAt, useNow(MINUTE_MS));
  const title = dog?.name ?? author.username;
  const detail = dog ? t('feed.byline', { username: author.username, age }) : age;
  return (
    <Tappable
      aria-label={`${title}, ${detail}`}
      onPress={() => navigation.navigate('PublicProfile', { id: author.id })}
      style={styles.byline}
    >
      <Portrait photoKey={dog?.photoKey} glyph={dog ? 'dog' : 'account'} size={36} />
      <View style={styles.names}>
        <AppText variant="detail" strong numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="footnote" tone="secondary" numberOfLines={1}>
          {detail}
        </AppText>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  byline: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  names: { flex: 1 },
});

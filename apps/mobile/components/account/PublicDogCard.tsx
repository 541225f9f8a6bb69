import type { PublicDog } from '@pet-friends/contracts/dogs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { Photo } from '@/components/ui/Photo';
import { Pill } from '@/components/ui/Pill';
import { Portrait } from '@/components/ui/Portrait';
import { describeDog } from '@/lib/dogs/describe-dog';
import { space } from '@/theme/tokens';

export function PublicDogCard({ dog }: { dog: PublicDog }): ReactNode {
  const { t } = useTranslation();
  const { name, photoKeys, bio } = dog;
  const photos = photoKeys.map((key, index) => (
    <Photo
      key={key}
      mediaKey={key}
      size="card"
      alt={t('account.publicProfile.photo', { number: index + 1, name })}
      style={photoKeys.length > 1 ? styles.oneOfMany : styles.only}
    />
  ));
  return (
    <Panel>
      {photos.length > 1 ? (
        <ScrollView
          horizontal
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.strip}
        >
          {photos}
        </ScrollView>
      ) : (
        photos
      )}
      <View style={styles.body}>
        <View style={styles.titleRow}>
          {photos.length === 0 && <Portrait size={52} />}
          <View style={styles.title}>
            <AppText role="heading" variant="heading">
              {name}
            </AppText>
            <AppText variant="detail" tone="secondary">
              {describeDog(dog)}
            </AppText>
          </View>
        </View>
        <View style={styles.pills}>
          <Pill
            glyph="dog-side"
            label={t('account.publicProfile.size', { size: t(`dogs.sizes.${dog.size}`) })}
          />
          <Pill
            glyph="lightning-bolt"
            label={t('account.publicProfile.energy', { level: t(`dogs.energies.${dog.energy}`) })}
          />
        </View>
        {bio ? <AppText>{bio}</AppText> : null}
      </View>
    </Panel>
  );
}

const PHOTO_HEIGHT = 260;

const styles = StyleSheet.create({
  only: { width: '100%', height: PHOTO_HEIGHT },
  oneOfMany: { width: PHOTO_HEIGHT, height: PHOTO_HEIGHT },
  strip: { gap: 2 },
  body: { gap: space.md, padding: space.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});

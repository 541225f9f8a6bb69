import type { PlaceFields } from '@pet-friends/contracts/place-fields';
import type { ReportedContent } from '@pet-friends/contracts/reports';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PostMedia } from '@/components/feed/PostMedia';
import { AppText } from '@/components/ui/AppText';
import { useMediaPass } from '@/hooks/media/use-media-pass';
import { space } from '@/theme/tokens';

function describePlace({ category, dogPolicy, address, openingHours }: PlaceFields): string {
  const kind = `${t(`venues.categories.${category}`)} · ${t(`reports.place.policies.${dogPolicy}`)}`;
  return [kind, address, openingHours].filter(Boolean).join('\n');
}

/** The words and files of something that was reported. */
export function ReportedView({ content }: { content: ReportedContent }): ReactNode {
  const { subject, mediaKeys, place } = content;
  useMediaPass(mediaKeys.length > 0 && mediaKeys);
  const text = place ? describePlace(place) : content.text;
  return (
    <>
      <View style={styles.words}>
        {subject ? <AppText variant="headline">{subject}</AppText> : null}
        {text ? (
          <AppText variant="detail" selectable>
            {text}
          </AppText>
        ) : null}
      </View>
      {mediaKeys.length > 0 && <PostMedia media={{ ...content, aspectRatio: 4 / 3 }} isUncropped />}
    </>
  );
}

const styles = StyleSheet.create({
  words: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
});

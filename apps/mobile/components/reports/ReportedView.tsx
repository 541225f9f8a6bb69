import type { EditableFields } from '@pet-friends/contracts/venue-edits';
import type { ReportedContent } from '@pet-friends/contracts/reports';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PostMedia } from '@/components/feed/PostMedia';
import { AppText } from '@/components/ui/AppText';
import { useMediaPass } from '@/hooks/media/use-media-pass';
import { space } from '@/theme/tokens';

function summaryOf({ category, dogPolicy, address, openingHours }: EditableFields): string {
  const kind = `${t(`venues.categories.${category}`)} · ${t(`venues.policies.${dogPolicy}`)}`;
  return [kind, address, openingHours].filter(Boolean).join('\n');
}

/** The words and files of something that was reported. */
export function ReportedView({ content }: { content: ReportedContent }): ReactNode {
  const { subject, mediaKeys, place: venue } = content;
  useMediaPass(mediaKeys.length > 0 && mediaKeys);
  const text = venue ? summaryOf(venue) : content.text;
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

import type { PlaceFields } from '@pet-friends/contracts/place-fields';
import { t as translate } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { PostMedia } from '@/components/feed/PostMedia';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { Pill } from '@/components/ui/Pill';
import type { Matter } from '@/lib/reports/matters';
import { space } from '@/theme/tokens';
import { VerdictButtons } from './VerdictButtons';

function describePlace({
  category,
  dogPolicy,
  address,
  openingHours,
  lat,
  lon,
}: PlaceFields): string {
  const kind = `${translate(`venues.categories.${category}`)} · ${translate(`reports.place.policies.${dogPolicy}`)}`;
  return [kind, address, openingHours, `${lat.toFixed(5)}, ${lon.toFixed(5)}`]
    .filter(Boolean)
    .join('\n');
}

/** One reported thing: what it is, what members said of it, and what a moderator can do. */
export function MatterCard({ matter }: { matter: Matter }): ReactNode {
  const { t } = useTranslation();
  const { content, author, reports } = matter;
  const kind = t(`reports.kinds.${matter.targetType}`);
  const text = content?.place ? describePlace(content.place) : content?.text;
  return (
    <Panel role="article">
      <View style={styles.block}>
        <View style={styles.head}>
          <AppText variant="sectionLabel" tone="secondary" style={styles.kind}>
            {author ? t('reports.queue.by', { kind, username: author.username }) : kind}
          </AppText>
          {content?.hidden && (
            <Pill glyph="eye-off-outline" tone="orange" label={t('reports.queue.hidden')} />
          )}
          {matter.authorSuspended && <Pill tone="red" label={t('reports.queue.authorSuspended')} />}
        </View>
        {content?.subject ? <AppText variant="headline">{content.subject}</AppText> : null}
        {text ? (
          <AppText variant="detail" selectable>
            {text}
          </AppText>
        ) : null}
        {!content && (
          <AppText variant="detail" tone="secondary">
            {t('reports.queue.gone')}
          </AppText>
        )}
      </View>
      {content && content.mediaKeys.length > 0 ? (
        <PostMedia media={{ ...content, aspectRatio: 4 / 3 }} isUncropped />
      ) : (
        <Divider />
      )}
      <View style={styles.block}>
        {reports.map(({ id, reporter, reason }) => (
          <AppText key={id} variant="footnote" tone="secondary" selectable>
            <AppText variant="footnote" strong>
              {reporter?.username ?? t('reports.queue.formerMember')}
            </AppText>{' '}
            {reason || t('reports.queue.noReason')}
          </AppText>
        ))}
        <VerdictButtons matter={matter} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.sm, padding: space.lg },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  kind: { flexGrow: 1 },
});

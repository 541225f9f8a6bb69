import type { PublicMember } from '@pet-friends/contracts/members';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { Pill } from '@/components/ui/Pill';
import { momentText } from '@/lib/format';
import { versionsOf, type Matter } from '@/lib/reports/matters';
import { claimOf } from '@/lib/venues/describe-fact';
import { space } from '@/theme/tokens';
import { DecisionNote } from './DecisionNote';
import { PositionMap } from './PositionMap';
import { ReportedView } from './ReportedView';
import { VerdictButtons } from './VerdictButtons';

/** What a member said. It leads to their other votes and reports. */
function SaidRow({ member, said }: { member: PublicMember | null; said: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      label={member?.username ?? t('reports.queue.formerMember')}
      detail={said || t('reports.queue.noReason')}
      onPress={member ? () => navigation.navigate('MemberRecord', { id: member.id }) : undefined}
    />
  );
}

function SubjectLinks({ matter: { content, contentNow, author } }: { matter: Matter }): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'reports.queue' });
  const navigation = useNavigation();
  const { postId, venueId } = content ?? {};
  return (
    <>
      {postId && contentNow !== 'gone' ? (
        <ListRow
          tone="blue"
          label={t('openPost')}
          onPress={() => navigation.navigate('Post', { id: postId })}
        />
      ) : null}
      {venueId ? (
        <ListRow
          tone="blue"
          label={t('openVenue')}
          onPress={() => navigation.navigate('Venue', { id: venueId })}
        />
      ) : null}
      {author?.username ? (
        <ListRow
          tone="blue"
          label={t('openAuthor', { username: author.username })}
          onPress={() => navigation.navigate('MemberRecord', { id: author.id })}
        />
      ) : null}
    </>
  );
}

/** One reported thing: what it is, what members said of it, and what a moderator can do or did. */
export function MatterCard({ matter, isInView }: { matter: Matter; isInView: boolean }): ReactNode {
  const { t } = useTranslation();
  const { content, author, reports, votes, decision } = matter;
  const kind = t(`reports.kinds.${matter.isFromVotes ? 'votes' : matter.targetType}`);
  const change = reports.find(({ contentNow }) => contentNow !== 'same')?.contentNow;
  const isAboutPosition =
    matter.targetType === 'suggested_place' || matter.venueProblem === 'position';
  return (
    <Panel role="article">
      <View style={styles.head}>
        <AppText variant="sectionLabel" tone="secondary" style={styles.kind}>
          {author?.username && matter.targetType !== 'member'
            ? t('reports.queue.by', { kind, username: author.username })
            : kind}
        </AppText>
        <AppText variant="footnote" tone="secondary">
          {momentText(matter.createdAt)}
        </AppText>
        {content?.hidden && (
          <Pill glyph="eye-off-outline" tone="orange" label={t('reports.queue.hidden')} />
        )}
        {change && !decision && (
          <Pill label={t(change === 'gone' ? 'reports.queue.gone' : 'reports.queue.changed')} />
        )}
        {matter.authorSuspended && <Pill tone="red" label={t('reports.queue.authorSuspended')} />}
      </View>
      {versionsOf(matter).map((version, index) => (
        <ReportedView key={index} content={version} />
      ))}
      {content?.place && isAboutPosition && (
        <PositionMap venue={content.place} isInView={isInView} />
      )}
      <SubjectLinks matter={matter} />
      <Divider />
      {votes.map(({ member, fact, value }) => (
        <SaidRow key={member.id + fact} member={member} said={claimOf(fact, value)} />
      ))}
      {!matter.isFromVotes &&
        reports.map(({ id, reporter, reason }) => (
          <SaidRow key={id} member={reporter} said={reason} />
        ))}
      <View style={styles.foot}>
        {decision ? (
          <DecisionNote matter={matter} decision={decision} />
        ) : (
          <VerdictButtons matter={matter} />
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    padding: space.lg,
    paddingBottom: space.sm,
  },
  kind: { flexGrow: 1 },
  foot: { padding: space.lg, paddingTop: space.sm },
});

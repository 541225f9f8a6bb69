import type { MemberRecord } from '@pet-friends/contracts/desk';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberCard } from '@/components/members/MemberCard';
import { ModeratorsOnly } from '@/components/reports/ModeratorsOnly';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { liftSuspension, suspendMember, useMemberRecord } from '@/hooks/reports/use-moderation';
import { dateText, momentText } from '@/lib/format';
import { claimOf } from '@/lib/venues/describe-fact';
import type { WithParams } from '@/navigation/route';
import { askToConfirm } from '@/stores/question-store';
import { showFailure } from '@/stores/toast-store';

function StandingGroup({ record }: { record: MemberRecord }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member, isSuspended, joinedAt } = record;

  async function toggleSuspension(): Promise<void> {
    if (isSuspended) return liftSuspension(member);
    const isConfirmed = await askToConfirm({
      title: t('reports.suspend.title', { username: member.username }),
      message: t('reports.suspend.effect'),
      confirmLabel: t('reports.actions.suspend'),
      isDestructive: true,
    });
    if (isConfirmed) await suspendMember(member);
  }

  return (
    <ListGroup footer={t('reports.record.joined', { date: dateText(joinedAt) })}>
      <ListRow
        glyph="account-outline"
        label={t('match.viewProfile')}
        onPress={() => navigation.navigate('PublicProfile', { id: member.id })}
      />
      <ListRow
        glyph={isSuspended ? 'account-check-outline' : 'account-cancel-outline'}
        tone={isSuspended ? 'blue' : 'red'}
        label={t(isSuspended ? 'reports.suspended.liftFor' : 'reports.suspend.title', {
          username: member.username,
        })}
        onPress={() => toggleSuspension().catch(showFailure)}
      />
    </ListGroup>
  );
}

function Record({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const none = <ListRow tone="secondary" label={t('reports.record.none')} />;
  return (
    <QueryView query={useMemberRecord(id)}>
      {(record) => (
        <ScrollPage>
          <MemberCard username={record.member.username ?? ''} />
          <StandingGroup record={record} />
          <ListGroup title={t('reports.record.votes')}>
            {record.votes.map(({ venueId, venueName, fact, value, saidAt }) => (
              <ListRow
                key={venueId + fact}
                label={venueName}
                detail={`${claimOf(fact, value)} · ${momentText(saidAt)}`}
                onPress={() => navigation.navigate('Venue', { id: venueId })}
              />
            ))}
            {record.votes.length === 0 && none}
          </ListGroup>
          <ListGroup title={t('reports.record.reports')}>
            {record.reports.map(({ id: reportId, targetType, reason, status, createdAt }) => (
              <ListRow
                key={reportId}
                label={t(`reports.kinds.${targetType}`)}
                detail={[reason, momentText(createdAt)].filter(Boolean).join(' · ')}
                value={t(`reports.record.statuses.${status}`)}
              />
            ))}
            {record.reports.length === 0 && none}
          </ListGroup>
        </ScrollPage>
      )}
    </QueryView>
  );
}

export function MemberRecordScreen({ route }: WithParams<{ id: string }>): ReactNode {
  return (
    <ModeratorsOnly>
      <Record id={route.params.id} />
    </ModeratorsOnly>
  );
}

import { weekFrom } from '@pet-friends/core/hours';
import { DAY_MS } from '@pet-friends/core/time';
import { localTimeAt } from '@pet-friends/core/zoned-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { useIsCramped } from '@/hooks/use-is-narrow';
import { deviceTimeZone } from '@/lib/device/time-zone';
import { describeDay } from '@/lib/venues/describe-hours';
import type { KnownVenue } from '@/lib/venues/known-venue';
import { space } from '@/theme/tokens';

/** Seven days at the venue, from the day that holds `at`. */
export function WeekHoursGroup({
  venue,
  at,
  now,
}: {
  venue: KnownVenue;
  at: number;
  now: number;
}): ReactNode {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const { hours, timeZone } = venue;
  if (!hours || venue.status === 'closed') return null;
  const week = weekFrom(hours, timeZone, at);
  // Those of a span stand beside it.
  const told = week.flatMap(({ spans }) => spans.map(({ comment }) => comment));
  const comments = (hours.comments ?? []).filter(({ text }) => !told.includes(text));
  const today = localTimeAt(now, timeZone).day;
  const marked = localTimeAt(at, timeZone).day;
  const isElsewhere = localTimeAt(at, timeZone).minute !== localTimeAt(at, deviceTimeZone()).minute;
  const notes = [
    venue.hoursByModerator && t('venues.page.hours.byModerator'),
    hours.holidaysMayDiffer && t('venues.page.hours.holidays'),
    isElsewhere && t('venues.page.hours.localTime'),
  ];
  return (
    <ListGroup title={t('venues.page.hours.title')} footer={notes.filter(Boolean).join(' ')}>
      {week.length === 0 && hours.days.length > 0 && (
        <ListRow glyph="clock-outline" tone="secondary" label={t('venues.page.hours.expired')} />
      )}
      {week.length > 0 && (
        <View role="list" style={styles.week}>
          {week.map(({ day, spans }) => (
            <View
              key={day}
              role="listitem"
              accessible
              style={[styles.day, isCramped && styles.wrapping]}
            >
              <View style={styles.name}>
                <AppText variant="detail" strong={day === marked}>
                  {t('venues.page.hours.weekday', { date: new Date(day * DAY_MS) })}
                </AppText>
                {day === marked && (
                  <Pill
                    tone="blue"
                    label={t(
                      day === today ? 'venues.page.hours.today' : 'venues.page.hours.chosenDay',
                    )}
                  />
                )}
              </View>
              <AppText
                variant="detail"
                strong={day === marked}
                tone={spans.length > 0 ? 'text' : 'secondary'}
                style={styles.spans}
              >
                {describeDay(spans)}
              </AppText>
            </View>
          ))}
        </View>
      )}
      {comments.map(({ when, text }) => (
        <ListRow key={`${when} ${text}`} glyph="information-outline" label={text} detail={when} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  week: { gap: space.md, padding: space.lg },
  day: { flexDirection: 'row', alignItems: 'flex-start', columnGap: space.md },
  wrapping: { flexWrap: 'wrap' },
  name: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.sm,
  },
  spans: { flexGrow: 1, flexShrink: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});

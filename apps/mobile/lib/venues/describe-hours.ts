import type { Span } from '@pet-friends/core/hours';
import { DAY_MINUTES, localTimeAt } from '@pet-friends/core/zoned-time';
import { t } from 'i18next';
import { clockText, dayText } from '@/lib/format';

function describeTimes({ from, to, note }: Span): string {
  if (from === 0 && to >= DAY_MINUTES && (to === DAY_MINUTES || note)) {
    return t(note === 'unknown' ? 'venues.page.hours.askFirst' : 'venues.page.hours.allDay');
  }
  if (note === 'late') return t('venues.page.hours.late', { from: clockText(from) });
  const end = clockText(to);
  const span = t('venues.page.hours.span', { from: clockText(from), to: end });
  return note ? t('venues.page.hours.uncertain', { span }) : span;
}

/** A day's hours, a line for each span. */
export function describeDay(spans: Span[]): string {
  const lines = spans.map((span) =>
    [describeTimes(span), span.comment && `“${span.comment}”`].filter(Boolean).join(' '),
  );
  return lines.join('\n') || t('venues.page.hours.closed');
}

/** The moment of a planned outing, on the venue's clock. */
export function describePlan(at: number, timeZone: string): string {
  const { day, minute } = localTimeAt(at, timeZone);
  return t('venues.page.plan', { day: dayText(day, true), time: clockText(minute) });
}

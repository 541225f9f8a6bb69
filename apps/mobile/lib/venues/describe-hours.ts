import type { Span } from '@pet-friends/core/hours';
import { DAY_MS } from '@pet-friends/core/time';
import { DAY_MINUTES, localTimeAt } from '@pet-friends/core/zoned-time';
import { t } from 'i18next';
import { clockText } from '@/lib/format';

function describeSpan({ from, to, note }: Span): string {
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
  return spans.map(describeSpan).join('\n') || t('venues.page.hours.closed');
}

/** The moment of a planned outing, on the venue's clock. */
export function describePlan(at: number, timeZone: string): string {
  const { day, minute } = localTimeAt(at, timeZone);
  return t('venues.page.planned', { date: new Date(day * DAY_MS), time: clockText(minute) });
}

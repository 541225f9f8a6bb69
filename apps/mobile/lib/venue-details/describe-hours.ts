import type { Span } from '@pet-friends/core/hours';
import { DAY_MS } from '@pet-friends/core/time';
import { DAY_MINUTES, localTimeAt } from '@pet-friends/core/zoned-time';
import { t } from 'i18next';
import { clockText } from '@/lib/venues/wording';

function describeSpan({ from, to, note }: Span): string {
  if (from === 0 && to >= DAY_MINUTES && (to === DAY_MINUTES || note)) {
    return t(note === 'unknown' ? 'venueDetails.hours.askFirst' : 'venueDetails.hours.allDay');
  }
  if (note === 'late') return t('venueDetails.hours.late', { from: clockText(from) });
  const end = to === DAY_MINUTES ? '24:00' : clockText(to % DAY_MINUTES);
  const span = t('venueDetails.hours.span', { from: clockText(from), to: end });
  return note ? t('venueDetails.hours.uncertain', { span }) : span;
}

/** A day's hours, a line for each span. */
export function describeDay(spans: Span[]): string {
  return spans.map(describeSpan).join('\n') || t('venueDetails.hours.closed');
}

/** The moment of a planned outing, on the venue's clock. */
export function describePlan(at: number, timeZone: string): string {
  const { day, minute } = localTimeAt(at, timeZone);
  return t('venueDetails.planned', { date: new Date(day * DAY_MS), time: clockText(minute) });
}

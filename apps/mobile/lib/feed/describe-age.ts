import { DAY_MS, HOUR_MS, MINUTE_MS } from '@pet-friends/core/time';
import { t } from 'i18next';
import { dateText } from '@/lib/format';

/** "5 min ago", or the date once a week has passed. Hermes has no `Intl.RelativeTimeFormat`. */
export function describeAge(instant: string, now: number): string {
  const age = now - Date.parse(instant);
  if (age < MINUTE_MS) return t('feed.age.now');
  if (age < HOUR_MS) return t('feed.age.minutes', { count: Math.floor(age / MINUTE_MS) });
  if (age < DAY_MS) return t('feed.age.hours', { count: Math.floor(age / HOUR_MS) });
  if (age < 7 * DAY_MS) return t('feed.age.days', { count: Math.floor(age / DAY_MS) });
  return dateText(instant);
}

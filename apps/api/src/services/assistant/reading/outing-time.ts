import { DAY_MS, MINUTE_MS } from '@pet-friends/core/time';
import { instantAt, localTimeAt } from '@pet-friends/core/zoned-time';
import { casual } from 'chrono-node/en';

const NOON = 12;
const EVENING = 19;
/** Nobody means dawn by "at 5" or "in the morning". */
const EARLIEST_HOUR = 8;
const FURTHEST_DAYS = 360;

/** The time still to come that a question names, such as "Sunday at 11", on the clock of the place. */
export function outingTimeIn(text: string, now: number, timeZone: string): number | undefined {
  const here = localTimeAt(now, timeZone);
  const clock = new Date(here.day * DAY_MS + here.minute * MINUTE_MS);
  const [named] = casual
    .parse(text, { instant: clock, timezone: 0 }, { forwardDate: true })
    .filter(
      (result) =>
        !/^(right )?now$|^today$|^(for|within) |^(sun|sat|may|march)$|\d ?m$/i.test(result.text),
    );
  if (!named) return undefined;

  const { start } = named;
  const hasTime = start.isCertain('hour') || /morning|noon|evening|night/i.test(named.text);
  const isEvening = !start.isCertain('hour') && /evening|night/i.test(named.text);
  const hour = isEvening ? EVENING : (hasTime && start.get('hour')) || NOON;
  const unlessEarly = start.isCertain('hour') ? hour + NOON : EARLIEST_HOUR + 1;
  const meantHour = hour >= EARLIEST_HOUR || /\d ?am/i.test(named.text) ? hour : unlessEarly;
  const minute = meantHour * 60 + (hasTime ? (start.get('minute') ?? 0) : 0);
  const namedDay = Math.floor(start.date().getTime() / DAY_MS);
  const isToday = !start.isCertain('day') && !start.isCertain('weekday') && minute > here.minute;
  const at = instantAt({ day: isToday ? here.day : namedDay, minute }, timeZone);
  return at > now && namedDay - here.day < FURTHEST_DAYS ? at : undefined;
}

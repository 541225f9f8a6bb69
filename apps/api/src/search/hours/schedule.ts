import type { Span } from '@pet-friends/core/hours';
import { DAY_MINUTES } from '@pet-friends/core/zoned-time';
import type { StoredVenue } from '@/services/venues/stored-venue';
import { dayTestFor, NAMES_HOLIDAYS, type DayTest } from './library';
import { readRules, type Moment, type Rule, type TimeRange } from './rules';
import { sunMinute } from './sun';

export type HoursSource = Pick<
  StoredVenue,
  'openingHours' | 'timeZone' | 'country' | 'lat' | 'lon'
>;

export interface Schedule {
  spansOn(day: number): Span[];
  holidaysMayDiffer: boolean;
}

const WHOLE_DAY: TimeRange = {
  from: { minutes: 0 },
  to: { minutes: DAY_MINUTES },
  isOpenEnded: false,
};
const HOLIDAY = '[PS]H(?: [+-]\\d+ days?)?';
const LISTED_HOLIDAY = new RegExp(`,${HOLIDAY}|${HOLIDAY},`, 'g');

function spanOf(range: TimeRange, rule: Rule, day: number, source: HoursSource): Span {
  const minuteOf = ({ minutes, event }: Moment): number =>
    event ? Math.max(0, minutes + sunMinute(event, day, source)) : minutes;
  const from = minuteOf(range.from);
  let to = range.to ? minuteOf(range.to) : DAY_MINUTES;
  // "17:00-sunset" in winter is no span at all, where "17:00-02:00" ends on the next day.
  const endsByDusk = range.to?.event === 'sunset' || range.to?.event === 'dusk';
  if (range.to && to <= from && !endsByDusk) to += DAY_MINUTES;
  if (range.isOpenEnded) to = Math.max(to, DAY_MINUTES);
  if (rule.state === 'unknown') return { from, to, note: 'unknown' };
  return range.isOpenEnded ? { from, to, note: 'late' } : { from, to };
}

function without(spans: Span[], gap: Span): Span[] {
  return spans.flatMap((span) => [
    { ...span, to: Math.min(span.to, gap.from) },
    { ...span, from: Math.max(span.from, gap.to) },
  ]);
}

/** In order, with no empty spans, and with overlapping ones of a kind joined. */
function tidy(spans: Span[]): Span[] {
  const tidied: Span[] = [];
  for (const span of spans.filter(({ from, to }) => from < to).sort((a, b) => a.from - b.from)) {
    const last = tidied.at(-1);
    if (last && last.note === span.note && last.to >= span.from) {
      last.to = Math.max(last.to, span.to);
    } else {
      tidied.push(span);
    }
  }
  return tidied;
}

/** A span belongs to the day on which it starts, so only that day's rules can undo it. */
function applyRules(rules: Rule[], day: number, source: HoursSource): Span[] {
  let spans: Span[] = [];
  for (const rule of rules) {
    const ranges = rule.ranges.length > 0 ? rule.ranges : [WHOLE_DAY];
    const own = ranges.map((range) => spanOf(range, rule, day, source));
    if (rule.state !== 'closed') spans = rule.replaces ? own : [...spans, ...own];
    else spans = rule.ranges.length > 0 ? own.reduce(without, spans) : [];
  }
  return tidy(spans);
}

/** A venue's hours for any day, or undefined where they are missing or cannot be read. */
export function readSchedule(source: HoursSource): Schedule | undefined {
  const rules = readRules(source.openingHours ?? '');
  if (!rules) return undefined;
  // "Su off" alone says nothing of the other days.
  if (rules.every(({ state, selector }) => state === 'closed' && selector !== '')) {
    rules.unshift({ selector: '', ranges: [], state: 'unknown', replaces: false });
  }
  const tested: { rule: Rule; isFor: DayTest }[] = [];
  let holidaysMayDiffer = false;
  for (const rule of rules) {
    let isFor = rule.selector === '' ? () => true : dayTestFor(rule.selector, source.country);
    if (!isFor) {
      if (!NAMES_HOLIDAYS.test(rule.selector)) return undefined;
      holidaysMayDiffer = true;
      isFor = dayTestFor(rule.selector.replace(LISTED_HOLIDAY, ''), source.country);
    }
    if (isFor) tested.push({ rule, isFor });
  }
  if (tested.length === 0) return undefined;
  const rulesOn = (day: number): Rule[] =>
    tested.filter(({ isFor }) => isFor(day)).map(({ rule }) => rule);
  return { holidaysMayDiffer, spansOn: (day) => applyRules(rulesOn(day), day, source) };
}

import type { LatLon } from '@pet-friends/core/distance';
import type { HoursComment, Span } from '@pet-friends/core/hours';
import { DAY_MINUTES } from '@pet-friends/core/zoned-time';
import { LRUCache } from 'lru-cache';
import { dayTestFor, isWeekly, NAMES_HOLIDAYS, type DayTest } from './library';
import { readRules, type Moment, type Rule, type TimeRange } from './rules';
import { sunMinute } from './sun';

/** All that a venue's spans depend on. */
export interface ScheduleSource extends LatLon {
  openingHours: string | null;
  timeZone: string;
  holidayArea: string;
}

export interface Schedule {
  spansOn(day: number): Span[];
  /** The spans of days 0 to 6, if every week is the same. */
  week?: Span[][];
  holidaysMayDiffer: boolean;
  comments: HoursComment[];
}

const WHOLE_DAY: TimeRange = {
  from: { minutes: 0 },
  to: { minutes: DAY_MINUTES },
  isOpenEnded: false,
};
const MOST_KNOWN_DAYS = 32;
const HOLIDAY = '[PS]H(?: [+-]\\d+ days?)?';
const LISTED_HOLIDAY = new RegExp(`,${HOLIDAY}|${HOLIDAY},`, 'g');

function spanOf(range: TimeRange, rule: Rule, day: number, source: ScheduleSource): Span {
  const minuteOf = ({ minutes, event }: Moment): number =>
    event ? Math.max(0, minutes + sunMinute(event, day, source)) : minutes;
  const from = minuteOf(range.from);
  let to = range.to ? minuteOf(range.to) : DAY_MINUTES;
  // "17:00-sunset" in winter is no span at all, where "17:00-02:00" ends on the next day.
  const endsByDusk = range.to?.event === 'sunset' || range.to?.event === 'dusk';
  if (range.to && to <= from && !endsByDusk) to += DAY_MINUTES;
  if (range.isOpenEnded) to = Math.max(to, DAY_MINUTES);
  const note = rule.state === 'unknown' ? 'unknown' : range.isOpenEnded && 'late';
  return { from, to, ...(note && { note }), ...(rule.comment && { comment: rule.comment.text }) };
}

function isSpan({ from, to }: Span): boolean {
  return from < to;
}

function without(spans: Span[], gap: Span): Span[] {
  return spans.flatMap((span) => {
    if (!isSpan(gap) || gap.to <= span.from || gap.from >= span.to) return span;
    return [
      { ...span, to: gap.from },
      { ...span, from: gap.to },
    ].filter(isSpan);
  });
}

/** In order, with no empty spans, and with overlapping ones of a kind joined. */
function tidy(spans: Span[]): Span[] {
  const tidied: Span[] = [];
  const lastOfKind = new Map<string, Span>();
  for (const span of spans.filter(isSpan).sort((a, b) => a.from - b.from)) {
    const kind = `${span.note} ${span.comment}`;
    const last = lastOfKind.get(kind);
    if (last && last.to >= span.from) {
      last.to = Math.max(last.to, span.to);
    } else {
      tidied.push(span);
      lastOfKind.set(kind, span);
    }
  }
  return tidied;
}

/** A span belongs to the day on which it starts, so only that day's rules can undo it. */
function applyRules(rules: Rule[], day: number, source: ScheduleSource): Span[] {
  let spans: Span[] = [];
  for (const rule of rules) {
    const ranges = rule.ranges.length > 0 ? rule.ranges : [WHOLE_DAY];
    const own = ranges.map((range) => spanOf(range, rule, day, source));
    if (rule.state !== 'closed') spans = tidy(rule.replaces ? own : [...spans, ...own]);
    else spans = rule.ranges.length > 0 ? own.reduce(without, spans) : [];
  }
  return tidy(spans);
}

// Thousands of schedules have a few hundred distinct days. Shared, those stay in the CPU's cache.
const knownDays = new LRUCache<string, Span[]>({
  max: 5000,
  memoMethod: (json) => JSON.parse(json) as Span[],
});

/** Apart from `readSchedule`, so that it holds on to none of the rules. */
function everyWeek(week: Span[][]): Schedule['spansOn'] {
  return (day) => week[day % 7] as Span[];
}

function rulesForAllDays(openingHours: string): Rule[] | false {
  const rules = readRules(openingHours);
  // "Su off" alone says nothing of the other days.
  if (rules?.every(({ state, selector }) => state === 'closed' && selector !== '')) {
    rules.unshift({ selector: '', ranges: [], state: 'unknown', replaces: false });
  }
  return rules ?? false;
}

// Hours that name holidays have a schedule for each region, and those share their rules.
const knownRules = new LRUCache<string, Rule[] | false>({ max: 2000, memoMethod: rulesForAllDays });

/** A venue's hours for any day, or undefined where they are missing or cannot be read. */
export function readSchedule(source: ScheduleSource): Schedule | undefined {
  const rules = knownRules.memo(source.openingHours ?? '');
  if (!rules) return undefined;
  const tested: { rule: Rule; isFor: DayTest }[] = [];
  let holidaysMayDiffer = false;
  for (const rule of rules) {
    let isFor = dayTestFor(rule.selector, source.holidayArea);
    if (!isFor) {
      if (!NAMES_HOLIDAYS.test(rule.selector)) return undefined;
      holidaysMayDiffer = true;
      isFor = dayTestFor(rule.selector.replace(LISTED_HOLIDAY, ''), source.holidayArea);
    }
    if (isFor) tested.push({ rule, isFor });
  }
  if (tested.length === 0) return undefined;
  const followsSun = rules.some(({ ranges }) =>
    ranges.some(({ from, to }) => from.event ?? to?.event),
  );
  // Days that the same rules speak of have the same spans, unless the sun moves them.
  const known = new Map<number, Span[]>();
  function spansOn(day: number): Span[] {
    const bits = tested.reduce((sum, { isFor }, at) => (isFor(day) ? sum | (1 << at) : sum), 0);
    const key = followsSun ? day : bits;
    let spans = known.get(key);
    if (spans) return spans;
    const applying = tested.filter((_, at) => bits & (1 << at)).map(({ rule }) => rule);
    if (known.size === MOST_KNOWN_DAYS) known.clear();
    known.set(key, (spans = knownDays.memo(JSON.stringify(applyRules(applying, day, source)))));
    return spans;
  }
  const repeats = !followsSun && rules.every(({ selector }) => isWeekly(selector));
  const week = repeats ? Array.from({ length: 7 }, (_, day) => spansOn(day)) : undefined;
  return {
    spansOn: week ? everyWeek(week) : spansOn,
    week,
    holidaysMayDiffer,
    comments: rules.flatMap(({ comment }) => comment ?? []),
  };
}

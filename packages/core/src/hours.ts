import { DAY_MS, toIso } from './time';
import { DAY_MINUTES, dayOfDate, instantAt, localTimeAt } from './zoned-time';

export const OPEN_STATES = ['open', 'closed', 'unknown'] as const;
export type OpenState = (typeof OPEN_STATES)[number];

/** Minutes on the venue's clock since the day's midnight. Past the next midnight, `to` > 1440. */
export interface Span {
  from: number;
  to: number;
  /** `late` has no fixed closing time; `unknown` may or may not be open ("by appointment"). */
  note?: 'late' | 'unknown';
  comment?: string;
}

/** A remark in a venue's hours, in whatever language it was written. */
export interface HoursComment {
  /** The days and times that it is about, such as "We 10:00-12:00"; empty for all. */
  when: string;
  text: string;
}

/** Opening hours as plain intervals, from yesterday through the coming week. */
export interface WeekHours {
  /** The date of `days[0]` at the venue. */
  firstDate: string;
  days: Span[][];
  /** The hours name holidays that could not be looked up. */
  holidaysMayDiffer: boolean;
  /** Hours that cannot be read are one comment, with no days. */
  comments?: HoursComment[];
}

/** A venue's spans for any local day up to `lastDay`. */
export interface Timetable {
  timeZone: string;
  lastDay: number;
  spansOn(day: number): readonly Span[];
}

interface Timed {
  hours: WeekHours | null;
  timeZone: string;
}

export interface OpenStatus {
  state: OpenState;
  /** The next change, or null when none is known. */
  until: string | null;
  /** Open "until late": `until` is then only the time up to which it counts as open. */
  late?: true;
  /** What the hours remark on this time, such as "by appointment". */
  comment?: string;
}

export const HOURS_UNKNOWN: OpenStatus = { state: 'unknown', until: null };

/** A span whose ends are instants. */
type Period = Span;

function periodsOn(timetable: Omit<Timetable, 'lastDay'>, day: number): Period[] {
  return timetable.spansOn(day).map(({ from, to, note, comment }) => ({
    from: instantAt({ day, minute: from }, timetable.timeZone),
    to: instantAt({ day, minute: to }, timetable.timeZone),
    note,
    comment,
  }));
}

function periodsAround(timetable: Omit<Timetable, 'lastDay'>, today: number): Period[] {
  return periodsOn(timetable, today - 1).concat(periodsOn(timetable, today));
}

function stateAmong(
  spans: readonly Span[],
  at: number,
  otherwise: OpenState = 'closed',
): OpenState {
  let state = otherwise;
  for (const { from, to, note } of spans) {
    if (at < from || at >= to || state === 'open') continue;
    state = note === 'unknown' ? 'unknown' : 'open';
  }
  return state;
}

// A filter asks about thousands of venues at one instant, most of them on one clock.
let asked = { at: NaN, timeZone: '', day: 0, minute: 0, clocksChange: false };

/** The state alone, which takes two days' spans where the next change can take a year's. */
export function stateAt(timetable: Omit<Timetable, 'lastDay'>, at: number): OpenState {
  const { timeZone } = timetable;
  if (asked.at !== at || asked.timeZone !== timeZone) {
    const { day, minute } = localTimeAt(at, timeZone);
    const start = (of: number): number => instantAt({ day: of, minute: 0 }, timeZone);
    asked = { at, timeZone, day, minute, clocksChange: start(day + 1) - start(day) !== DAY_MS };
  }
  const { day, minute, clocksChange } = asked;
  if (clocksChange) return stateAmong(periodsAround(timetable, day), at);
  const fromYesterday = stateAmong(timetable.spansOn(day - 1), minute + DAY_MINUTES);
  return stateAmong(timetable.spansOn(day), minute, fromYesterday);
}

/** The one judge of open and closed, behind filter, card and detail, on server and phone. */
export function judgeHours(timetable: Timetable, at: number): OpenStatus {
  const { timeZone, lastDay } = timetable;
  const today = localTimeAt(at, timeZone).day;
  const around = periodsAround(timetable, today);
  const state = stateAmong(around, at);
  const { comment } = around.find((one) => one.comment && one.from <= at && at < one.to) ?? {};
  const status = { state, until: null, ...(comment && { comment }) };
  for (let day = today; day <= lastDay; day += 1) {
    const periods = day === today ? around : periodsAround(timetable, day);
    const dayStart = instantAt({ day, minute: 0 }, timeZone);
    const dayEnd = instantAt({ day: day + 1, minute: 0 }, timeZone);
    let change = dayEnd;
    for (const { from, to } of periods) {
      for (const edge of [from, to]) {
        const isAhead = edge > at && edge >= dayStart && edge < change;
        if (isAhead && stateAmong(periods, edge) !== state) change = edge;
      }
    }
    if (change < dayEnd) {
      const isLate = periods.some(({ to, note }) => to === change && note === 'late');
      return { ...status, until: toIso(change), ...(isLate && { late: true }) };
    }
  }
  return status;
}

function timetableOf({ hours, timeZone }: Timed, at: number): Timetable | undefined {
  if (!hours) return undefined;
  const firstDay = dayOfDate(hours.firstDate);
  const lastDay = firstDay + hours.days.length - 1;
  const today = localTimeAt(at, timeZone).day;
  if (today <= firstDay || today > lastDay) return undefined;
  return { timeZone, lastDay, spansOn: (day) => hours.days[day - firstDay] ?? [] };
}

/** Outside the days that the hours cover, the state is unknown. */
export function openStatusAt(venue: Timed, at: number): OpenStatus {
  const timetable = timetableOf(venue, at);
  return timetable ? judgeHours(timetable, at) : HOURS_UNKNOWN;
}

export function openStateAt(venue: Timed, at: number): OpenState {
  const timetable = timetableOf(venue, at);
  return timetable ? stateAt(timetable, at) : 'unknown';
}

/** Up to seven days at the venue, starting with the one that holds `at`. */
export function weekFrom(
  hours: WeekHours,
  timeZone: string,
  at: number,
): { day: number; spans: Span[] }[] {
  const firstDay = dayOfDate(hours.firstDate);
  const today = localTimeAt(at, timeZone).day;
  return hours.days
    .map((spans, index) => ({ day: firstDay + index, spans }))
    .filter(({ day }) => day >= today && day < today + 7);
}

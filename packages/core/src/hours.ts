import { toIso } from './time';
import { dayOfDate, instantAt, localTimeAt } from './zoned-time';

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

interface Period {
  start: number;
  end: number;
  note: Span['note'];
  comment: Span['comment'];
}

function periodsOn(timetable: Omit<Timetable, 'lastDay'>, day: number): Period[] {
  return timetable.spansOn(day).map(({ from, to, note, comment }) => ({
    start: instantAt({ day, minute: from }, timetable.timeZone),
    end: instantAt({ day, minute: to }, timetable.timeZone),
    note,
    comment,
  }));
}

function stateAmong(periods: Period[], at: number): OpenState {
  let state: OpenState = 'closed';
  for (const { start, end, note } of periods) {
    if (at < start || at >= end) continue;
    if (note !== 'unknown') return 'open';
    state = 'unknown';
  }
  return state;
}

function periodsAround(timetable: Omit<Timetable, 'lastDay'>, today: number): Period[] {
  return periodsOn(timetable, today - 1).concat(periodsOn(timetable, today));
}

/** The state alone, which takes two days' spans where the next change can take a year's. */
export function stateAt(timetable: Omit<Timetable, 'lastDay'>, at: number): OpenState {
  return stateAmong(periodsAround(timetable, localTimeAt(at, timetable.timeZone).day), at);
}

/** The one judge of open and closed, behind filter, card and detail, on server and phone. */
export function judgeHours(timetable: Timetable, at: number): OpenStatus {
  const { timeZone, lastDay } = timetable;
  const today = localTimeAt(at, timeZone).day;
  if (today > lastDay) return HOURS_UNKNOWN;
  const around = periodsAround(timetable, today);
  const state = stateAmong(around, at);
  const { comment } = around.find((one) => one.comment && one.start <= at && at < one.end) ?? {};
  const status = { state, until: null, ...(comment && { comment }) };
  for (let day = today; day <= lastDay; day += 1) {
    const periods = day === today ? around : periodsAround(timetable, day);
    const dayStart = instantAt({ day, minute: 0 }, timeZone);
    const dayEnd = instantAt({ day: day + 1, minute: 0 }, timeZone);
    let change = dayEnd;
    for (const { start, end } of periods) {
      for (const edge of [start, end]) {
        const isAhead = edge > at && edge >= dayStart && edge < change;
        if (isAhead && stateAmong(periods, edge) !== state) change = edge;
      }
    }
    if (change < dayEnd) {
      const isLate = periods.some(({ end, note }) => end === change && note === 'late');
      return { ...status, until: toIso(change), ...(isLate && { late: true }) };
    }
  }
  return status;
}

/** Outside the days that the hours cover, the state is unknown. */
export function openStatusAt(
  { hours, timeZone }: { hours: WeekHours | null; timeZone: string },
  at: number,
): OpenStatus {
  if (!hours) return HOURS_UNKNOWN;
  const firstDay = dayOfDate(hours.firstDate);
  if (localTimeAt(at, timeZone).day <= firstDay) return HOURS_UNKNOWN;
  const lastDay = firstDay + hours.days.length - 1;
  return judgeHours({ timeZone, lastDay, spansOn: (day) => hours.days[day - firstDay] ?? [] }, at);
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

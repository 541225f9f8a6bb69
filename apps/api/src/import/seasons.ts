import { WHOLE_YEAR, type DogSeason } from '@pet-friends/core/dog-seasons';
import { dogRuleOf } from './facts';
import { textOf, type Tags } from './tags';

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const MONTHS = MONTH_NAMES.map((name) => name.slice(0, 3));
const LAST_DAYS = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const MAX_SEASONS = 12;
const MAX_TIMES_LENGTH = 80;

const MONTH = `(?:${[...MONTH_NAMES, 'sept', ...MONTHS].join('|')})(?![a-z])\\.?`;
const DAY = '\\d\\d?(?![\\d:])';
const DATE = `(?:${DAY}\\.? ?${MONTH}|${MONTH}(?: ?${DAY})?)`;
/** "May 01-Sep 30", "1 May - 30 September", "May-Sep", "Dec 24-26" or "Aug". */
const DATES = new RegExp(`\\b(${DATE})(?: ?[-–] ?(${DATE}|${DAY}))?:?`, 'gi');
/** "no @ (May-Sep; Dec)" or "leashed @ May-Sep". */
const RULE = /([^@()]{1,60})@ ?(?:\(([^()]*)\)|([^;]*))/g;

function monthOf(date: string): number {
  return MONTHS.indexOf(/[a-z]{3}/i.exec(date)?.[0].toLowerCase() ?? '');
}

function spell(month: number, day: number): string {
  return [month + 1, day].map((part) => String(part).padStart(2, '0')).join('-');
}

function toRange([, first = '', last = first]: RegExpMatchArray): Pick<DogSeason, 'from' | 'to'> {
  const dayOf = (date: string): number => Number(/\d+/.exec(date)?.[0]);
  const lastMonth = monthOf(last) < 0 ? monthOf(first) : monthOf(last);
  return {
    from: spell(monthOf(first), dayOf(first) || 1),
    to: spell(lastMonth, dayOf(last) || (LAST_DAYS[lastMonth] as number)),
  };
}

/** What is not a date that comes every year is kept as text. */
function periodsOf(condition: string): Pick<DogSeason, 'from' | 'to' | 'times'>[] {
  const found = [...condition.matchAll(DATES)].map(toRange);
  const isYearly =
    !/\b20\d\d\b/.test(condition) &&
    found.every(({ from, to }) => [from, to].every((date) => date.slice(3) <= '31'));
  const ranges = isYearly ? found : [];
  const rest = ranges.length > 0 ? condition.replace(DATES, '') : condition;
  const times = rest.replace(/^[ ,]*(AND )?|[ ,]+$/g, '').slice(0, MAX_TIMES_LENGTH);
  if (ranges.length === 0) return times ? [{ ...WHOLE_YEAR, times }] : [];
  return ranges.map((range) => (times ? { ...range, times } : range));
}

/** The rules of `dog:conditional`, in OpenStreetMap's "value @ condition" form. */
export function readSeasons(tags: Tags): DogSeason[] {
  const text = textOf(tags, 'dog:conditional', 'dogs:conditional');
  if (!text) return [];
  return [...text.matchAll(RULE)]
    .flatMap(([, dog, bracketed, bare]) => {
      const rule = dogRuleOf({ dog });
      if (!rule) return [];
      const periods = (bracketed ?? bare ?? '').split(';').flatMap(periodsOf);
      return periods.map((period) => ({ ...period, ...rule }));
    })
    .slice(0, MAX_SEASONS);
}

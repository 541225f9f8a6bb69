import { WHOLE_YEAR, type DogSeason } from '@pet-friends/core/dog-seasons';
import { dogRuleOf } from './facts';
import { textOf, type Tags } from './tags';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const LAST_DAYS = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const MAX_SEASONS = 12;
const MAX_TIMES_LENGTH = 80;

const MONTH = `(?:${MONTHS.join('|')})[a-z]{0,6}\\.?`;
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
  const namesYear = /\b20\d\d\b/.test(condition);
  const ranges = namesYear ? [] : [...condition.matchAll(DATES)].map(toRange);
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

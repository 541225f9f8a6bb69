import type { HoursComment } from '@pet-friends/core/hours';
import { standardSpelling } from './library';

export type SunEvent = 'dawn' | 'sunrise' | 'sunset' | 'dusk';

/** Minutes after midnight or, where there is one, after an event of the sun. */
export interface Moment {
  minutes: number;
  event?: SunEvent;
}

export interface TimeRange {
  from: Moment;
  /** Missing in "18:00+". */
  to?: Moment;
  isOpenEnded: boolean;
}

export interface Rule {
  /** Such as "Mo-Fr" or "Dec 24"; empty for every day. */
  selector: string;
  /** None means the whole day, which is then closed or unknown: only "24/7" is open all day. */
  ranges: TimeRange[];
  state: 'open' | 'closed' | 'unknown';
  /** Whether it takes the place of earlier rules on its days, or adds to them. */
  replaces: boolean;
  /** `when` is the rest of the rule, such as "We 10:00-12:00". */
  comment?: HoursComment;
}

const MAX_LENGTH = 1000;
/** A day's rules are remembered as the bits of one number. */
const MAX_RULES = 31;

const EVENT = '(?:dawn|sunrise|sunset|dusk)';
const CLOCK = '[0-4]?\\d:[0-5]\\d';
const TIME = `(?:${CLOCK}|${EVENT}|\\(${EVENT}[+-]${CLOCK}\\))`;
const RANGE = `${TIME}(?:-${TIME}\\+?|\\+)`;
const STATE = '(?:open|off|closed|unknown)';
const DAY = '(?:Mo|Tu|We|Th|Fr|Sa|Su|PH)';

const COMMENT = /"[^"]*"/g;
// A comma joins two rules when it follows the end of one and no further time follows it.
const SEPARATOR = new RegExp(`(;|\\|\\||(?<=(?:${TIME}\\+?|${STATE}|"") ?),(?! ?${TIME}))`);
const RULE = new RegExp(`^(.*?) ?(${RANGE}(?:, ?${RANGE})*)? ?(${STATE})?$`);
const RANGE_PARTS = new RegExp(`(${TIME})(?:-(${TIME}))?(\\+?)`, 'g');
const WEEKDAYS_ONLY = new RegExp(`^(?:${DAY}(?:[-,]${DAY})*)?$`);
const WITHOUT_TIMES = new RegExp(`^(?!.*${TIME})`);

function readMoment(text: string): Moment {
  const [, event, sign, hours = 0, minutes = 0] =
    /^\(?([a-z]+)?([+-])?(\d+)?:?(\d+)?/.exec(text) ?? [];
  const total = Number(hours) * 60 + Number(minutes);
  return { minutes: sign === '-' ? -total : total, event: event as SunEvent | undefined };
}

function readRule(
  text: string,
  comments: string[],
  separator: string,
  selectorForm: RegExp,
): Rule | undefined {
  const bare = text.replace(/"":?/g, '').replace(/ +/g, ' ').trim();
  const [, days = '', times = '', said] = RULE.exec(bare.replace('24/7', '00:00-24:00')) ?? [];
  const selector = days.replace(/:$/, '').trim();
  if (!selectorForm.test(selector)) return undefined;
  const lacksTimes = times === '' && (selector !== '' || !said);
  const isSure = !lacksTimes && (said === 'open' || (!said && comments.length === 0));
  const comment = comments.filter(Boolean).join('; ');
  const ranges = [...times.matchAll(RANGE_PARTS)].map(([, from = '', to, plus]) => ({
    from: readMoment(from),
    to: to === undefined ? undefined : readMoment(to),
    isOpenEnded: plus === '+',
  }));
  if (ranges.some(({ from, to }) => from.minutes > 24 * 60 || (to?.minutes ?? 0) > 48 * 60)) {
    return undefined;
  }
  return {
    selector,
    ranges,
    state: said === 'off' || said === 'closed' ? 'closed' : isSure ? 'open' : 'unknown',
    replaces: separator === ';' && selector !== '',
    ...(comment && { comment: { when: bare.replace(/ ?(open|unknown)$/, ''), text: comment } }),
  };
}

function readStandard(text: string, selectorForm: RegExp): Rule[] | undefined {
  const parts = text.replace(COMMENT, '""').replace(/\s+/g, ' ').split(SEPARATOR);
  const comments = (text.match(COMMENT) ?? []).map((quoted) => quoted.slice(1, -1).trim());
  const rules: Rule[] = [];
  for (let at = 0; at < parts.length; at += 2) {
    const separator = parts[at - 1] ?? ';';
    const ruleText = parts[at]?.trim();
    if (!ruleText) continue;
    const own = comments.splice(0, ruleText.split('""').length - 1);
    const rule = readRule(ruleText, own, separator, selectorForm);
    if (!rule) return undefined;
    // A fallback applies only where all else is closed, so there is nothing for it to close.
    if (separator !== '||' || rule.state !== 'closed') rules.push(rule);
  }
  return rules.length > 0 && rules.length < MAX_RULES ? rules : undefined;
}

/** Splits an OpenStreetMap `opening_hours` value into its rules; undefined if it is not one. */
export function readRules(text: string): Rule[] | undefined {
  if (text.length > MAX_LENGTH) return undefined;
  // Most values are plain weeks in standard spelling, and need not wait for the library.
  return (
    readStandard(text, WEEKDAYS_ONLY) ?? readStandard(standardSpelling(text) ?? '', WITHOUT_TIMES)
  );
}

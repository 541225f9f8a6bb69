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
  /** None means the whole day. */
  ranges: TimeRange[];
  state: 'open' | 'closed' | 'unknown';
  /** Whether it takes the place of earlier rules on its days, or adds to them. */
  replaces: boolean;
}

const MAX_LENGTH = 1000;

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

function readRule(text: string, separator: string, selectorForm: RegExp): Rule | undefined {
  const hasComment = text.endsWith('""');
  const bare = text.replace(/""$|^24\/7/g, '').trim();
  const [, days = '', times = '', state = hasComment ? 'unknown' : 'open'] = RULE.exec(bare) ?? [];
  const selector = days.replace(/:$/, '').trim();
  if (!selectorForm.test(selector)) return undefined;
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
    state: state === 'open' || state === 'unknown' ? state : 'closed',
    replaces: separator === ';' && selector !== '',
  };
}

function readStandard(text: string, selectorForm: RegExp): Rule[] | undefined {
  const parts = text.replace(COMMENT, '""').replace(/\s+/g, ' ').split(SEPARATOR);
  const rules: Rule[] = [];
  for (let at = 0; at < parts.length; at += 2) {
    const separator = parts[at - 1] ?? ';';
    const ruleText = parts[at]?.trim();
    if (!ruleText) continue;
    const rule = readRule(ruleText, separator, selectorForm);
    if (!rule) return undefined;
    // A fallback applies only where all else is closed, so there is nothing for it to close.
    if (separator !== '||' || rule.state !== 'closed') rules.push(rule);
  }
  return rules.length > 0 ? rules : undefined;
}

/** Splits an OpenStreetMap `opening_hours` value into its rules; undefined if it is not one. */
export function readRules(text: string): Rule[] | undefined {
  if (text.length > MAX_LENGTH) return undefined;
  // Most values are plain weeks in standard spelling, and need not wait for the library.
  return (
    readStandard(text, WEEKDAYS_ONLY) ?? readStandard(standardSpelling(text) ?? '', WITHOUT_TIMES)
  );
}

// Turns opening hours as people type them, such as "Mon-Fri 9-5, closed Sundays", into
// OpenStreetMap's notation. Whatever it does not understand, it refuses whole.

const NAMED_DAYS: [RegExp, string][] = [
  [/\b(daily|every ?day)\b/g, 'Mo-Su'],
  [/\bweekdays?\b/g, 'Mo-Fr'],
  [/\bweekends?\b/g, 'Sa-Su'],
  [/\b((public |bank )?holidays?|ph)\b/g, 'PH'],
  [/\bmo(n(days?)?)?\b\.?/g, 'Mo'],
  [/\btu(e(s(days?)?)?)?\b\.?/g, 'Tu'],
  [/\bwe(d(s|nesdays?)?)?\b\.?/g, 'We'],
  [/\bth(u(r(s(days?)?)?)?)?\b\.?/g, 'Th'],
  [/\bfr(i(days?)?)?\b\.?/g, 'Fr'],
  [/\bsa(t(urdays?)?)?\b\.?/g, 'Sa'],
  [/\bsu(n(days?)?)?\b\.?/g, 'Su'],
];
const PHRASES: [RegExp, string][] = [
  [/24 ?\/ ?7|\b24 ?(hours|hrs|h)\b|\ball day\b/g, '00:00-24:00'],
  [/\b(12 )?noon\b/g, '12pm'],
  [/\b(12 )?midnight\b/g, '12am'],
  [/([ap])\.m\.?/g, '$1m'],
  [/ ?(?:[-–—]|\b(?:to|till?|until|through)\b) ?/g, '-'],
  ...NAMED_DAYS,
  [/\b(open|on|from|and)\b|&|:(?!\d)|\.$/g, ' '],
  [/\bclosed\b/g, 'off'],
];

const DAY = '(?:Mo|Tu|We|Th|Fr|Sa|Su|PH)';
const DAYS = `${DAY}(?:-${DAY})?`;
const CLOCK = '(\\d\\d?)(?:[:.]([0-5]\\d))? ?([ap]m)?';
const RANGE = `${CLOCK}-(?:late|${CLOCK})`;
const TOKEN = new RegExp(`(?<days>${DAYS})|${RANGE}|off|(?<pause>[,;\\n])`, 'g');
const EXCEPTION = new RegExp(`except((?:[ ,]*${DAYS})+)`, 'g');

const NOTATION = new RegExp(
  [
    '"[^"]*"|24/7|\\d\\d:\\d\\d|\\[[-\\d,]+\\]|\\b20\\d\\d\\b|week [\\d/,-]+|\\d days?',
    '(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)( \\d\\d?(-\\d\\d?)?(?!:?\\d))?',
    `${DAY}|SH|easter|dawn|dusk|sunrise|sunset|open|off|closed|unknown|[\\s;,:|()+-]`,
  ].join('|'),
  'g',
);

const HALF_DAY = 12 * 60;

interface Rule {
  days: string[];
  /** Ranges as typed, or "off". */
  times: string[];
}

function minutesOf(hour = '', minute = '0', half?: string): number {
  const hours = half ? (Number(hour) % 12) + (half === 'pm' ? 12 : 0) : Number(hour);
  return hours * 60 + Number(minute);
}

function clockOf(minutes: number): string {
  const parts = [Math.floor(minutes / 60), minutes % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/** An hour with no "am" and no leading zero is in the afternoon wherever that keeps time in order. */
function writeRanges(typed: string[]): string[] {
  let lastEnd = 0;
  return typed.map((range) => {
    const [, fromHour, fromMinute, fromHalf, toHour, toMinute, toHalf] =
      new RegExp(RANGE).exec(range) ?? [];
    if (!fromHour) return range;
    let from = minutesOf(fromHour, fromMinute, fromHalf);
    let to = minutesOf(toHour, toMinute, toHalf);
    const isLooseFrom = !fromHalf && !fromHour.startsWith('0') && from < HALF_DAY;
    if (isLooseFrom && (from < lastEnd || (toHalf === 'pm' && from + HALF_DAY < to)))
      from += HALF_DAY;
    if (!toHour) return `${clockOf(from)}+`;
    const isLooseTo = !toHalf && !toHour.startsWith('0') && to <= HALF_DAY;
    if (isLooseTo && to <= from && to + HALF_DAY > from) to += HALF_DAY;
    lastEnd = to;
    return `${clockOf(from)}-${clockOf(to || 2 * HALF_DAY)}`;
  });
}

function writeRule({ days, times }: Rule): string {
  return `${days.join(',')} ${writeRanges(times).join(',')}`.trim();
}

/** Days may stand before their times or after them. */
function groupRules(tokens: RegExpExecArray[]): Rule[] {
  const rules: Rule[] = [];
  let leadsWithDays = false;
  for (const [at, { 0: token, groups }] of tokens.entries()) {
    if (groups?.pause) continue;
    const rule = rules.at(-1);
    const next = tokens[at + 1];
    const isNextTimes = next && !next.groups?.days && !next.groups?.pause;
    const followsPause = Boolean(tokens[at - 1]?.groups?.pause);
    const joins = groups?.days
      ? rule?.times.length === 0 || !(leadsWithDays || (followsPause && isNextTimes))
      : rule?.times.length === 0 ||
        (![token, rule?.times[0]].includes('off') && (leadsWithDays || !rule?.days.length));
    const target = rule && joins ? rule : { days: [], times: [] };
    if (target !== rule) {
      rules.push(target);
      leadsWithDays = Boolean(groups?.days);
    }
    (groups?.days ? target.days : target.times).push(token);
  }
  return rules;
}

/** A clause such as `12-13 off` or `We 12-13 off`, which takes times out of those before it. */
function writeBreak(clause: string): string | undefined {
  const tokens = [...clause.matchAll(TOKEN)];
  const [rule, ...others] = tokens.pop()?.[0] === 'off' ? groupRules(tokens) : [];
  if (!rule || others.length > 0 || rule.times.length === 0) return undefined;
  // In "Mo 9-5, 12-1 off", only the last range is meant.
  if (rule.days.length > 0 && rule.times.length > 1) return undefined;
  return `${writeRule(rule)} off`;
}

function translate(typed: string): string | undefined {
  const plain = PHRASES.reduce(
    (text, [form, word]) => text.replace(form, word),
    typed.toLowerCase(),
  );
  const closings = [...plain.matchAll(EXCEPTION)].map(([, days]) => `; off ${days}`);
  const text = plain.replace(EXCEPTION, '') + closings.join('');
  if (text.replace(TOKEN, '').trim() !== '') return undefined;
  const [first, ...clauses] = text.split(';');
  const breaks = clauses.flatMap((clause) => writeBreak(clause) ?? []);
  const opening = [first, ...clauses.filter((clause) => !writeBreak(clause))].join(';');
  const rules = groupRules([...opening.matchAll(TOKEN)]);
  if (rules.length === 0 || rules.some(({ times }) => times.length === 0)) return undefined;
  const written = rules.map(writeRule);
  // After other rules, an "off" that names no day would close them all.
  return written.includes('off', 1) ? undefined : [...written, ...breaks].join('; ');
}

/** Undefined for text that is not understood. The result still has to pass the hours' parser. */
export function readTypedHours(typed: string): string | undefined {
  const hours = typed.replace(NOTATION, '') === '' ? typed : translate(typed);
  if (!hours || /^(off|closed)$/.test(hours)) return hours;
  // "Closed on Mondays" says nothing of the other days, which the notation would take as closed.
  const onlyCloses = hours.split(';').every((rule) => /^[^:]*\b(off|closed)\s*$|^\s*$/.test(rule));
  return onlyCloses ? `Mo-Su unknown; ${hours}` : hours;
}

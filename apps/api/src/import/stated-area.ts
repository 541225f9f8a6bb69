import { numberOf, textOf, type Tags } from './tags';

const AMOUNT_AND_UNIT = /^([\d., ]{0,30}\d(?:e[+-]?\d+)?) ?([a-z].{0,10})?$/;
const ACRE_M2 = 4046.856;
const UNITS: [unit: RegExp, squareMetres: number][] = [
  [/^(m2|sq\.? ?m|qm)$/, 1],
  [/^(ha|hectares?)$/, 10_000],
  [/^(ac|acres?)$/, ACRE_M2],
  [/^(ft2|sq\.? ?ft)$/, 0.092903],
  [/^km2$/, 1e6],
];
const UNIT_OF_KEY = { area_m2: 1, area_ha: 10_000, area_acres: ACRE_M2 };
export const AREA_KEYS = Object.keys(UNIT_OF_KEY);
/** Outside these, the number is likelier in some other unit. */
const PLAUSIBLE_M2 = [20, 1e10] as const;

/** No park measures 1.200 m², but one may measure 1.200 ha. 1,200 ha could be either. */
function amountOf(digits: string, unit: number): number | undefined {
  if (unit > 1 && /^[1-9]\d{0,2},\d{3}$/.test(digits)) return undefined;
  const isGrouped = /^\d{1,3}[., ][^e]*$/.test(digits);
  const groups = unit > 1 ? / /g : /[., ](?=\d{3}(?!\d))/g;
  return numberOf({ plain: isGrouped ? digits.replace(groups, '') : digits }, 'plain');
}

/** The size that a column states: a number in the column's unit, or with one of its own. */
export function statedAreaOf(tags: Tags): number | undefined {
  for (const [key, columnUnit] of Object.entries(UNIT_OF_KEY)) {
    const text = textOf(tags, key)?.normalize('NFKC').toLowerCase();
    const [, digits, name] = AMOUNT_AND_UNIT.exec(text ?? '') ?? [];
    const unit = name ? UNITS.find(([pattern]) => pattern.test(name))?.[1] : columnUnit;
    if (!digits || !unit) continue;
    const areaM2 = Math.round((amountOf(digits, unit) ?? NaN) * unit);
    if (areaM2 >= PLAUSIBLE_M2[0] && areaM2 <= PLAUSIBLE_M2[1]) return areaM2;
  }
  return undefined;
}

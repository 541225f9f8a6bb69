export const DISTANCE_UNITS = ['km', 'mi'] as const;
export type KmOrMiles = (typeof DISTANCE_UNITS)[number];

export const METRES_IN: Record<KmOrMiles, number> = { km: 1000, mi: 1609.344 };
const METRES_IN_FOOT = 0.3048;

/** "340 m", "1.2 km", "14 km"; or "450 ft", "0.7 mi". */
export function spellDistance(metres: number, unit: KmOrMiles): string {
  const amount = metres / METRES_IN[unit];
  if (unit === 'km' && amount < 0.995) return `${Math.round(metres / 10) * 10} m`;
  if (unit === 'mi' && amount < 0.1) return `${Math.round(metres / METRES_IN_FOOT / 10) * 10} ft`;
  return `${Number(amount.toFixed(amount < 10 ? 1 : 0))} ${unit}`;
}

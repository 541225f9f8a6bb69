/** Whole months from one YYYY-MM-DD date to another. */
export function monthsOld(birthDate: string, today: string): number {
  const [born, now] = [new Date(birthDate), new Date(today)];
  const months =
    (now.getUTCFullYear() - born.getUTCFullYear()) * 12 + now.getUTCMonth() - born.getUTCMonth();
  return Math.max(0, months - Number(now.getUTCDate() < born.getUTCDate()));
}

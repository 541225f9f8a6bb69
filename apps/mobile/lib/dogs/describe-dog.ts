import type { PublicDog } from '@pet-friends/contracts/dogs';
import { t } from 'i18next';

function ageText(birthDate: string, today: Date = new Date()): string {
  const [year = 0, month = 1, day = 1] = birthDate.split('-').map(Number);
  const months =
    (today.getFullYear() - year) * 12 +
    today.getMonth() +
    1 -
    month -
    (today.getDate() < day ? 1 : 0);
  if (months < 1) return t('dogs.age.newborn');
  return months < 12
    ? t('dogs.age.months', { count: months })
    : t('dogs.age.years', { count: Math.floor(months / 12) });
}

/** "Beagle · 4 years" */
export function describeDog({ breed, birthDate }: PublicDog): string {
  return `${breed} · ${ageText(birthDate)}`;
}

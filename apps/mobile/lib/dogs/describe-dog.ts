import type { PublicDog } from '@pet-friends/contracts/dogs';
import { monthsOld } from '@pet-friends/core/dog-age';
import { dateOfDay, localTimeAt } from '@pet-friends/core/zoned-time';
import { t } from 'i18next';
import { deviceTimeZone } from '@/lib/device/time-zone';

function ageText(birthDate: string): string {
  const today = dateOfDay(localTimeAt(Date.now(), deviceTimeZone()).day);
  const months = monthsOld(birthDate, today);
  if (months < 1) return t('dogs.age.newborn');
  return months < 12
    ? t('dogs.age.months', { count: months })
    : t('dogs.age.years', { count: Math.floor(months / 12) });
}

/** "Beagle · 4 years" */
export function describeDog({ breed, birthDate }: PublicDog): string {
  return `${breed} · ${ageText(birthDate)}`;
}

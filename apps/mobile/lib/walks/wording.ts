import type { OwnDog } from '@pet-friends/contracts/dogs';
import { METRES_IN } from '@pet-friends/core/distance-text';
import { t } from 'i18next';
import { distanceUnit, momentText } from '@/lib/format';

/** Under this distance, a pace says more about the GPS than about the walker. */
const LEAST_PACED_M = 50;

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** 754 seconds are "12:34". */
export function stopwatchText(seconds: number): string {
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  return `${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds % 60)}`;
}

/** Time for a kilometre, or a mile. */
export function paceText(seconds: number, metres: number): string {
  const pace = Math.round((METRES_IN[distanceUnit()] * seconds) / metres);
  return metres < LEAST_PACED_M || pace >= 3600 ? '–' : stopwatchText(pace);
}

export function walkDateText(instant: string): string {
  return momentText(instant, { weekday: 'short' });
}

export function walkTitle(dogs: OwnDog[]): string {
  if (dogs.length === 0) return t('walks.plainTitle');
  return t('walks.withDogs', { names: dogs.map((dog) => dog.name).join(' & ') });
}

import type { OwnDog } from '@pet-friends/contracts/dogs';
import { t } from 'i18next';

/** Under this distance, a pace says more about the GPS than about the walker. */
const LEAST_PACED_M = 50;

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** 754 seconds are "12:34". */
export function stopwatchText(seconds: number): string {
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  return `${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds % 60)}`;
}

export function kilometresText(metres: number): string {
  return (metres / 1000).toFixed(2);
}

/** Time for a kilometre. */
export function paceText(seconds: number, metres: number): string {
  const perKm = Math.round((1000 * seconds) / metres);
  return metres < LEAST_PACED_M || perKm >= 3600 ? '–' : stopwatchText(perKm);
}

export function walkDateText(instant: string): string {
  const date = new Date(instant);
  return date.toLocaleString(undefined, {
    year: date.getFullYear() === new Date().getFullYear() ? undefined : 'numeric',
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
  });
}

export function walkTitle(dogs: OwnDog[]): string {
  if (dogs.length === 0) return t('walks.plainTitle');
  return t('walks.withDogs', { names: dogs.map((dog) => dog.name).join(' & ') });
}

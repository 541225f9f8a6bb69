import { t } from 'i18next';

export function describeBand(withinM: number | null): string {
  return withinM === null ? t('match.farAway') : t('match.within', { withinM });
}

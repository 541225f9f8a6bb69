import { expect, test } from 'vitest';
import { localeAt } from '@/services/venues/locale';

test.each([
  ['Valença', 42.028, -8.643, 'Europe/Lisbon', 'PT', 'PT.20'],
  ['Tui', 42.047, -8.644, 'Europe/Madrid', 'ES', 'ES.58'],
  ['Tornio', 65.848, 24.146, 'Europe/Helsinki', 'FI', 'FI.19'],
  ['Haparanda', 65.835, 24.13, 'Europe/Stockholm', 'SE', 'SE.14'],
  ['Słubice', 52.35, 14.565, 'Europe/Warsaw', 'PL', 'PL.76'],
  ['Munich', 48.14, 11.57, 'Europe/Berlin', 'DE', 'DE.02'],
  ['Berlin', 52.52, 13.4, 'Europe/Berlin', 'DE', 'DE.16'],
  ['Potsdam', 52.4, 13.06, 'Europe/Berlin', 'DE', 'DE.11'],
  ['London', 51.51, -0.13, 'Europe/London', 'GB', 'GB.ENG'],
  ['the Nullarbor', -30.5, 127, 'Australia/Perth', 'AU', 'AU.08'],
  ['the Atlantic', 30, -40, 'Etc/GMT+3', null, null],
])('%s has its own clock and holidays', (_where, lat, lon, timeZone, country, region) => {
  expect(localeAt({ lat, lon })).toEqual({ timeZone, country, region });
});

test.each([
  [90, 180],
  [-90, -180],
  [0, 180],
])('%d, %d has a zone that a clock can follow', (lat, lon) => {
  const { timeZone } = localeAt({ lat, lon });
  expect(new Date(0).toLocaleDateString('en', { timeZone })).toMatch(/19(69|70)/);
});

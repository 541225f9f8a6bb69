import { expect, test } from 'vitest';
import {
  correctVenue,
  undoCorrection,
  type VenueCorrection,
} from '@/services/venues/correct-venue';
import { openCafe } from '../support/venue-visits';

async function openDesk() {
  const cafe = await openCafe({ phone: '555 0100', opening_hours: '24/7', dog: 'yes' });
  const { db } = cafe.server;
  async function correct(correction: VenueCorrection) {
    const undo = await db.transaction().execute((trx) => correctVenue(trx, cafe.id, correction, 1));
    const stored = JSON.parse(JSON.stringify(undo));
    return () => db.transaction().execute((trx) => undoCorrection(trx, cafe.id, stored));
  }
  return { ...cafe, correct };
}

test('a page credits corrected hours to a moderator, and only those', async () => {
  const { correct, read } = await openDesk();
  await correct({ name: 'Corner Mug' });
  expect((await read()).hoursByModerator).toBeUndefined();
  await correct({ openingHours: 'Mo-Fr 09:00-17:00' });
  expect((await read()).hoursByModerator).toBe(true);
});

test('kind and category always agree', async () => {
  const { correct, read } = await openDesk();
  await correct({ kind: 'pub' });
  expect(await read()).toMatchObject({ kind: 'pub', category: 'restaurant' });
  await correct({ category: 'vet' });
  expect(await read()).toMatchObject({ kind: 'vet', category: 'vet' });
});

test('undoing a correction brings back what was there, and spares later ones', async () => {
  const { correct, read } = await openDesk();
  await correct({ name: 'First' });
  const undo = await correct({
    name: 'Second',
    phone: null,
    address: 'A',
    facts: { policy: 'no' },
  });
  await correct({ address: 'B' });
  await undo();
  expect(await read()).toMatchObject({
    name: 'First',
    phone: '555 0100',
    address: 'B',
    dogPolicy: 'welcome',
  });
});

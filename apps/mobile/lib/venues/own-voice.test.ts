import type { FactAccount } from '@pet-friends/contracts/venues';
import { withOwnVoice } from './own-voice';

const AT = Date.parse('2027-01-06T12:00:00Z');
const latestAt = '2026-12-01T12:00:00.000Z';
const contested: FactAccount = {
  fact: 'policy',
  value: 'outside',
  recorded: { value: 'outside', source: 'osm', at: latestAt },
  tallies: [{ value: 'inside', voices: 1, latestAt }],
  own: null,
};

test('a second voice overturns the data before the server has answered', () => {
  expect(withOwnVoice(contested, 'inside', AT)).toMatchObject({
    value: 'inside',
    tallies: [{ value: 'inside', voices: 2 }],
  });
});

test('a voice that the server has already counted is not counted again', () => {
  const counted = withOwnVoice(contested, 'inside', AT);
  expect(withOwnVoice(counted, 'inside', AT)).toEqual(counted);
});

test('changing an answer moves the one voice, and taking it back removes it', () => {
  const changed = withOwnVoice(withOwnVoice(contested, 'inside', AT), 'no', AT);
  expect([changed.value, changed.tallies.map(({ voices }) => voices)]).toEqual(['outside', [1, 1]]);
  expect(withOwnVoice(changed, null, AT).tallies).toMatchObject([{ value: 'inside', voices: 1 }]);
});

import { randomUUID } from 'node:crypto';
import { assistantEndpoints } from '@pet-friends/contracts/assistant';
import { billingEndpoints } from '@pet-friends/contracts/billing';
import { chatEndpoints } from '@pet-friends/contracts/chat';
import { dogEndpoints } from '@pet-friends/contracts/dogs';
import { feedEndpoints } from '@pet-friends/contracts/feed';
import { matchEndpoints } from '@pet-friends/contracts/match';
import { reportEndpoints, type ReportTarget } from '@pet-friends/contracts/reports';
import { venueEndpoints } from '@pet-friends/contracts/venues';
import { walkEndpoints } from '@pet-friends/contracts/walks';
import { MINUTE_MS } from '@pet-friends/core/time';
import { drawPortrait } from '../../../api/src/demo/portraits';
import { SAMPLE_DOGS } from '../../../api/src/demo/sample-dogs';
import { publish } from '../../../api/test/support/posts';
import { sampleDog } from '../../../api/test/support/samples';
import { registerMember, type Member } from '../members';
import { CENTRE, importPlaces } from '../places';
import type { Server } from '../server';
import { asOwner } from '../social';

async function portrait(member: Member, index: number) {
  return (await member.upload(await drawPortrait(SAMPLE_DOGS[index]!.looks))).body.key as string;
}

async function moveIn(server: Server, username: string, index: number, dogName?: string) {
  const { looks: _, ...dog } = SAMPLE_DOGS[index]!;
  const member = await registerMember(server.url, { username, profile: CENTRE });
  const photoKeys = [await portrait(member, index), await portrait(member, index + 1)];
  const body = { ...dog, name: dogName ?? dog.name, photoKeys };
  await member.call(dogEndpoints.update, { params: { id: member.dog.id }, body });
  return asOwner(member);
}

function walkRound(member: Member) {
  const start = Date.now() - 21 * MINUTE_MS;
  const points = Array.from({ length: 21 }, (_, minute) => ({
    lat: CENTRE.lat + 0.002 * Math.sin(minute / 4),
    lon: CENTRE.lon + 0.004 * Math.cos(minute / 4),
    t: start + minute * MINUTE_MS,
  }));
  const [startedAt, endedAt] = [start, points.at(-1)!.t].map((t) => new Date(t).toISOString());
  return member.call(walkEndpoints.save, {
    params: { id: randomUUID() },
    body: { dogIds: [member.dog.id], segments: [{ startedAt, endedAt, points }] },
  });
}

/** Gives every screen something to show to Ada, a Premium member who also moderates. */
export async function buildTown(server: Server) {
  const [ada, ben, max, cem, troll] = await Promise.all([
    moveIn(server, 'ada', 0),
    moveIn(server, 'ben', 1),
    moveIn(server, 'maximilian_wommwalds', 2, 'Sir Wigglesworth Montgomery III'),
    moveIn(server, 'cem', 3),
    moveIn(server, 'troll', 4),
  ]);
  await server.cli('grant-moderator', 'ada');
  await ada.call(billingEndpoints.purchase, { body: { tier: 'premium' } });
  await ada.call(dogEndpoints.create, { body: sampleDog({ name: 'Bruno' }) });

  const idOf = await importPlaces(server, ada);
  const [cafe, garden] = [{ id: idOf('Café') }, { id: idOf('Beer Garden') }];
  for (const params of [cafe, garden]) await ada.call(venueEndpoints.save, { params });
  const tip = 'Shady tables, and a water bowl by the door.';
  await max.call(venueEndpoints.rate, { params: cafe, body: { stars: 5, tip } });
  await max.call(venueEndpoints.setFact, {
    params: { ...cafe, fact: 'policy' },
    body: { value: 'inside' },
  });
  for (const index of [5, 6]) {
    const body = { key: await portrait(max, index) };
    await max.call(venueEndpoints.addPhoto, { params: cafe, body });
  }

  await ada.like(ben);
  const chat = (await ben.like(ada)).friendship!;
  await ada.call(chatEndpoints.markRead, { params: chat, body: { seq: 0 } });
  await ada.say(chat.id, 'Lindenwiese tomorrow at eight?');
  await ben.say(chat.id, 'Yes! Miso has been sitting by the door since you asked last week.');
  await max.like(ada);

  const spam = await publish(troll, { caption: 'Buy pills' });
  await publish(ada, { caption: 'First snow', mediaKeys: [await portrait(ada, 0)] });
  const post = await publish(max, {
    caption: 'Sat through a whole coffee today.',
    dogId: max.dog.id,
    mediaKeys: [await portrait(max, 2), await portrait(max, 7)],
  });
  await ben.call(feedEndpoints.comment, { params: post, body: { body: 'Which café was it?' } });

  const report = (targetType: ReportTarget, targetId: string, reason: string) =>
    cem.call(reportEndpoints.create, { body: { targetType, targetId, reason } });
  const params = await report('post', spam.id, 'Spam or scam');
  await ada.call(reportEndpoints.decide, { params, body: { action: 'suspend' } });
  await ada.call(matchEndpoints.block, { params: { id: troll.id } });
  await report('post', post.id, 'This is not his dog');
  await report('venue', garden.id, 'Wrong hours');

  for (const text of ['Find a café', 'He ate chocolate'])
    await ada.call(assistantEndpoints.ask, { body: { text, ...CENTRE } });
  const walk = await walkRound(ada);

  const things = { cafe, garden, chat, post, walk, dog: ada.dog, member: max };
  const ids = Object.fromEntries(Object.entries(things).map(([name, thing]) => [name, thing.id]));
  return { ada, ben, max, ids };
}

export type Town = Awaited<ReturnType<typeof buildTown>>;

import { sharedVenueEndpoints } from '@pet-friends/contracts/shared-venues';
import { venueEndpoints as endpoints } from '@pet-friends/contracts/venues';
import { importVenues } from '../../support/venues';
import { exercise, type FeatureSweep } from '../exercise';
import { HOME } from '../world';

export const sweep: FeatureSweep = async ({ server, owner, friend }) => {
  const [kept = '', spare = ''] = await importVenues(server, [
    { ...HOME, tags: { amenity: 'cafe', name: 'Kept Kettle' } },
    { ...HOME, tags: { amenity: 'cafe', name: 'Spare Spoon' } },
  ]);
  const params = { id: kept };
  const voice = { params: { id: kept, fact: 'policy' }, body: { value: 'inside' } } as const;
  const rating = { params, body: { stars: 5, tip: 'Water @ the door' } };
  const addPhoto = async (member: typeof owner, id: string) =>
    member.call(endpoints.addPhoto, { params: { id }, body: { key: await member.uploadPhoto() } });

  for (const member of [owner, friend]) {
    await member.call(endpoints.save, { params });
    await member.call(endpoints.setFact, voice);
    await member.call(endpoints.rate, rating);
    await addPhoto(member, kept);
  }
  const key = await owner.uploadPhoto();
  // Whatever is taken back is aimed at the spare place, so that the owner's rows stay.
  return [
    exercise(endpoints.read, () => ({ params, query: {} })),
    exercise(sharedVenueEndpoints.read, () => ({ params, query: {} })),
    exercise(endpoints.listTips, () => ({ params, query: {} })),
    exercise(endpoints.listPhotos, () => ({ params, query: {} })),
    exercise(endpoints.listSaved, () => ({ query: {} })),
    exercise(endpoints.save, () => ({ params })),
    exercise(endpoints.unsave, () => ({ params: { id: spare } })),
    exercise(endpoints.setFact, () => voice),
    exercise(endpoints.withdrawFact, () => ({ params: { id: spare, fact: 'policy' as const } })),
    exercise(endpoints.rate, () => rating),
    exercise(endpoints.withdrawRating, () => ({ params: { id: spare } })),
    exercise(endpoints.addPhoto, () => ({ params, body: { key } })),
    exercise(endpoints.removePhoto, async () => ({ params: await addPhoto(owner, spare) })),
  ];
};

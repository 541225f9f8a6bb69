import { fetchAmenities } from './use-amenities';

test('drinking water beyond a full page of bins is still fetched', async () => {
  const nearestFirst = [...Array<string>(250).fill('bin'), 'water'].map((kind) => ({ kind }));
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (address) => {
    const kinds = new URL(String(address)).searchParams.get('kind');
    const amenities = nearestFirst.filter(({ kind }) => kinds?.includes(kind) ?? true);
    return new Response(JSON.stringify({ amenities: amenities.slice(0, 200) }));
  });
  const area = { lat: 52.5, lon: 13.4, radius: 900, sample: false };
  expect(await fetchAmenities(area, new AbortController().signal)).toContainEqual({
    kind: 'water',
  });
});

import { directionsAddress, mapsAppOf, searchAddress } from './maps-app';

const GATE = { lat: 52.5163, lon: 13.3777 };

test.each([
  ['ios', /^https:\/\/maps\.apple\.com\/.*&dirflg=w$/],
  ['Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X)', /maps\.apple\.com.*&dirflg=w$/],
  ['android', /google\.com\/maps\/dir\/.*&travelmode=walking$/],
  ['Mozilla/5.0 (Linux; Android 15; Pixel 9)', /google\.com\/maps\/dir\/.*&travelmode=walking$/],
  ['Mozilla/5.0 (X11; Linux x86_64)', /openstreetmap\.org\/directions.*_foot$/],
])('on %s, Directions asks its own maps for a walk', (system, address) => {
  const app = mapsAppOf(system);
  expect(directionsAddress(app, GATE, true)).toMatch(address);
  expect(directionsAddress(app, GATE, true)).toContain('52.516300,13.377700');
  expect(directionsAddress(app, GATE, false)).not.toMatch(address);
  expect(searchAddress(app, 'vet & clinic', GATE)).toMatch(/vet%20%26%20clinic.*52\.516.13\.378/);
});

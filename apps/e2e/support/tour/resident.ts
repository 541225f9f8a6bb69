import type { Page } from '@playwright/test';
import { photoFile, pickFiles } from '../feed';
import { type, type Leg } from './stop';

const tapPin = (page: Page) => page.getByRole('button', { name: /^Lindenwiese/ }).press('Enter');
const tapStar = (page: Page) => page.getByRole('radio', { name: '4 stars' }).click();
const addPhotos = async (page: Page) => pickFiles(page, [await photoFile(), await photoFile()]);
const goOffline = (page: Page) => page.unrouteAll().then(() => page.context().setOffline(true));
const refuse = (url: string) => (page: Page) =>
  page.route(url, (route) =>
    route.fulfill({ status: 403, json: { error: { code: 'forbidden', message: 'Not allowed.' } } }),
  );

/** What Ada sees in the town. */
export const RESIDENT_LEGS: Record<string, Leg> = {
  discover: {
    list: { path: 'discover', shows: 'Lindenwiese' },
    distance: { steps: ['Within 3 km'], shows: '10 km' },
    rating: { steps: ['Close', 'Rating'], shows: 'Any rating' },
    filters: { steps: ['Close', 'All filters'], shows: 'Kind of place' },
    when: { steps: ['Close', 'Now'], shows: 'When are you going?' },
    where: { steps: ['Close', 'Near you'], shows: 'Use my location' },
    cities: { steps: [type('Street, station or city', 'Springfield')], shows: 'Springfield' },
    typed: { steps: ['Close', type('Search places', 'open cafe')], shows: 'Open now, Café' },
    nothing: { steps: [type('Search places', 'zzzz')], shows: 'without the search text' },
    suggest: { steps: ['Suggest a missing place'], shows: 'Move the map' },
    'suggest-problem': { path: 'suggest-place', steps: ['Send suggestion'], shows: 'Fill this in' },
    emergency: { path: 'emergency', shows: 'Nachtklinik' },
    map: { path: 'map', shows: '© OpenStreetMap' },
    pin: { steps: [tapPin], shows: 'Lindenwiese' },
    key: { steps: ['Map key'], shows: 'Off-leash area' },
    run: { path: 'places-you-know', steps: [/^Inside: Kleine Pause/], shows: '1 place answered' },
  },
  venue: {
    page: { path: 'places/:cafe', shows: 'Shady tables' },
    photo: { steps: ['Open photo 1'], shows: 'Added by' },
    fact: { steps: ['Close', /^Dogs outside only/], shows: 'Are dogs allowed?' },
    rating: { steps: ['Close', tapStar], shows: 'Rate this place' },
    report: { steps: ['Close', 'Report wrong info'], shows: 'Wrong hours' },
    share: { steps: ['Close', 'Share'], shows: 'Send to a friend' },
    'long-name': { path: 'places/:garden', shows: 'Been here?' },
    unknowns: { steps: [/^Add what you know/], shows: 'Water bowl not known' },
    saved: { path: 'saved-places', shows: 'Café Wasserturm' },
  },
  match: {
    deck: { path: 'match', shows: 'Within 1 km' },
    dogs: { steps: ['Juniper'], shows: 'Match as' },
    radius: { steps: ['Close', 'Within 10 km'], shows: 'Match radius' },
    options: { steps: ['Close', /^Options for/], shows: 'View profile' },
    report: { steps: ['Report dog'], shows: 'Spam or scam' },
    admirers: { path: 'dogs/:dog/likes', shows: 'Sir Wigglesworth' },
    friendship: { steps: [/^Like Sir/], shows: "It's a friendship!" },
  },
  chat: {
    friends: { path: 'friends', shows: 'Miso has been' },
    banner: { steps: [(_, { ben, ids }) => ben.say(ids.chat!, 'On our way')], shows: 'On our way' },
    messages: { path: 'friends/:chat', shows: 'tomorrow at eight' },
    menu: { steps: ['Chat options'], shows: 'Report their last message' },
    unfriend: { steps: ['Unfriend'], shows: 'hidden for both of you' },
    message: { steps: ['Cancel', /^On our way/], shows: 'Copy text' },
    refused: {
      steps: ['Close', refuse('**/messages'), type('Message', 'See you there'), 'Send'],
      shows: 'A message was not sent',
    },
    queued: {
      steps: [goOffline, type('Message', 'Hello?'), 'Send'],
      shows: 'Waiting for connection',
    },
  },
  feed: {
    posts: { path: 'feed', shows: 'whole coffee' },
    post: { path: 'posts/:post', shows: 'Which café was it?' },
    member: { path: 'members/:member', shows: 'Short walks' },
    photo: { path: 'posts/:post', steps: ['Open photo 1'], shows: /^Photo 1 of/ },
    new: { path: 'new-post', shows: 'Choose a video' },
    chosen: { steps: [addPhotos, type('Caption', 'Puddle season')], shows: 'Take a photo' },
    discard: { steps: ['Back'], shows: 'Discard what you entered?' },
    refused: { steps: ['Keep editing', refuse('**/media'), 'Share'], shows: 'Not uploaded yet' },
  },
  walk: {
    home: { path: 'walk', shows: /20 min · / },
    goal: { steps: [/^Daily goal/], shows: 'The ring fills' },
    past: { path: 'walks/:walk', shows: 'Walk with Juniper' },
    active: { path: 'walk', steps: ['Start walk'], shows: 'Keep the app on screen' },
    'under-way': { steps: ['Pause', 'Back'], shows: 'Show the route' },
    paused: { path: 'active-walk', shows: 'Paused' },
  },
  profile: {
    page: { path: 'profile', shows: 'Blocked members' },
    username: { steps: ['Edit username', type('Username', 'ben'), 'Save'], shows: 'is taken' },
    dog: { path: 'dogs/:dog/edit', shows: 'Delete dog' },
    'new-dog': { path: 'dogs/new', steps: ['Save dog'], shows: 'Fill this in' },
    settings: { path: 'settings', shows: 'Same as this device' },
    invite: { path: 'invite', shows: 'scan this code' },
    plans: { path: 'plans', shows: 'Your plan is Premium' },
    assistant: { path: 'assistant', shows: 'consult a veterinarian' },
  },
  moderation: {
    queue: { path: 'moderation', shows: 'This is not his dog' },
    suspend: { steps: ['Suspend'], shows: 'Suspend only' },
    correct: { steps: ['Close', 'Correct'], shows: 'Latitude, longitude' },
    decided: { path: 'moderation/decided', shows: 'Author suspended' },
    overview: { path: 'moderation/overview', shows: 'Active this week' },
    record: { path: 'moderation/members/:member', shows: 'Recent votes' },
    'edit-place': { path: 'moderation/places/:cafe', shows: 'Open 24 hours' },
    merge: { steps: ['Merge a duplicate into it'], shows: 'Lindenwiese' },
    suspensions: { path: 'moderation/suspensions', shows: 'troll' },
  },
};

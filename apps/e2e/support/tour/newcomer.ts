import type { Page } from '@playwright/test';
import { tab } from '../locators';
import { PASSWORD } from '../members';
import { storeUnknownWrite } from '../outbox';
import { submitSignIn } from '../privacy';
import { type, type Leg } from './stop';

const failPosts = (page: Page) => page.route('**/posts?*', (route) => route.abort());
const holdPosts = (page: Page) => page.route('**/posts?*', () => undefined);
const expireSession = (page: Page) =>
  page.route('**/me', (route) =>
    route.fulfill({ status: 401, json: { error: { code: 'unauthenticated', message: '' } } }),
  );
const visitInNewTab = async (page: Page) => (await page.context().newPage()).goto('/');
const reload = (page: Page) => page.reload();

/** From a new install to the first dog. */
export const JOINING: Leg = {
  shared: { path: 'places/v_1', shows: 'Sign in or join' },
  'sign-in': { path: 'sign-in', shows: 'New here?' },
  problems: { steps: [(page) => submitSignIn(page, 'ada', 'short')], shows: /^Use at least/ },
  recover: { path: 'recover', shows: 'You were given the code' },
  'no-match': {
    path: 'sign-in',
    steps: [(page) => submitSignIn(page, 'ada@example.com')],
    shows: 'No account found',
  },
  join: { steps: ["I'm new here"], shows: 'Create your account' },
  welcome: { steps: [type('Repeat password', PASSWORD), 'Create account'], shows: 'Where you are' },
  dog: { steps: [type('Username', 'rex_and_me'), 'Continue'], shows: 'what other owners see' },
  'no-dog': {
    steps: ['Not now', (page) => tab(page, 'Match').click()],
    shows: 'Add your dog first',
  },
};

/** What a free member sees who has done nothing yet, on a server with only the sample places. */
export const NEWCOMER_LEGS: Record<string, Leg> = {
  empty: {
    discover: { path: 'discover', shows: 'Sample' },
    sample: {
      steps: [(page) => page.getByTestId('venue-card').first().click()],
      shows: 'This is a sample',
    },
    emergency: { path: 'emergency', shows: 'We know of no vet' },
    match: { path: 'match', shows: 'No more dogs nearby' },
    plans: { steps: ['Liked you'], shows: 'See who liked your dog' },
    friends: { path: 'friends', shows: 'No friends yet' },
    walk: { path: 'walk', shows: 'Your finished walks' },
    assistant: { path: 'assistant', shows: 'Try asking' },
    moderation: { path: 'moderation', shows: 'Only moderators' },
    'no-place': { path: 'places/gone', shows: 'This place was not found' },
    'feed-failed': { steps: [failPosts, (page) => page.goto('/app/feed')], shows: 'cannot reach' },
    'feed-loading': { steps: [holdPosts, reload], shows: 'Feed' },
    feed: { steps: [(page) => page.unrouteAll(), reload], shows: 'No posts yet' },
  },
  account: {
    profile: { path: 'profile', shows: 'Nothing saved yet' },
    preview: { steps: ['See my profile as others do'], shows: 'This is all that other' },
    stored: { path: 'profile/stored', shows: 'Shown to no other member' },
    email: { path: 'profile/email', shows: 'check the spelling' },
    password: { path: 'profile/password', shows: 'Your other devices' },
    code: { path: 'profile/recovery-code', shows: 'ends the old one' },
    'new-code': {
      steps: [type('Current password', PASSWORD), 'Make a new code'],
      shows: 'no longer works',
    },
    devices: { path: 'profile/devices', shows: 'This device' },
    export: { path: 'profile/export', shows: 'One ZIP file' },
    delete: { path: 'profile/delete', shows: 'Deleted for good' },
    'set-aside': {
      path: 'set-aside',
      steps: [storeUnknownWrite, reload],
      shows: 'Another version',
    },
    'other-tab': { steps: [visitInNewTab], shows: 'Open in another tab' },
    expired: { steps: [expireSession, reload], shows: 'You were signed out' },
  },
};

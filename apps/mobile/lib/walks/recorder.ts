import type { Fix } from '@pet-friends/core/walk-filter';
import {
  movingSeconds,
  SHORTEST_WALK_SEC,
  withinLongestWalk,
} from '@pet-friends/core/walk-measure';
import {
  advanced,
  isOverdue,
  newRecording,
  paused,
  recovered,
  resumed,
  type Recording,
} from '@pet-friends/core/walk-recording';
import {
  hasLocationPermission,
  isLocationApproximate,
  isLocationSwitchedOn,
} from '@/lib/device/location';
import { newId } from '@/lib/new-id';
import { queueWrite } from '@/lib/outbox/queue';
import { walkUpload } from '@/lib/outbox/writes/walks';
import { onForgetMember } from '@/lib/storage/forget-member';
import { useLiveWalk } from '@/stores/live-walk-store';
import { startPositionFeed, stopPositionFeed } from './position-feed';

/** No satellite fix is this poor, so it is a position that the system has blurred. */
const APPROXIMATE_M = 1000;

export type WalkOutcome = 'saved' | 'discarded';

function change(apply: (walk: Recording, now: number) => Recording): void {
  const { walk } = useLiveWalk.getState();
  const changed = walk && apply(walk, Date.now());
  if (changed !== walk) useLiveWalk.setState({ walk: changed });
}

let lastStep: Promise<unknown> = useLiveWalk.loaded.then(() => change(recovered));

/** Taps, fixes and timers run one by one, after the stored walk has been read back. */
function oneByOne<Result>(step: () => Promise<Result>): Promise<Result> {
  const done = lastStep.then(step);
  lastStep = done.catch(() => undefined);
  return done;
}

/** Positions are fetched only while a walk is recording. */
async function tuneFeed(): Promise<void> {
  if (useLiveWalk.getState().walk?.pausedBy !== null) return stopPositionFeed();
  const reach = await startPositionFeed(recordFixes).catch(() => 'none');
  useLiveWalk.setState({
    hasPositions: reach !== 'none' && (await isLocationSwitchedOn()),
    isApproximate: await isLocationApproximate(),
  });
  change((walk) => ({ ...walk, tracksInBackground: reach !== 'foreground' }));
}

/** The walk is let go only once the outbox has stored it. */
async function conclude(walk: Recording, wish = 'save'): Promise<WalkOutcome> {
  const now = Date.now();
  const stretches = withinLongestWalk(advanced(walk, now).stretches);
  const isKept = wish === 'save' && movingSeconds(stretches) >= SHORTEST_WALK_SEC;
  const outcome = isKept ? 'saved' : 'discarded';
  if (isKept) {
    await queueWrite(walkUpload, { id: walk.id, dogIds: walk.dogIds, stretches });
  }
  useLiveWalk.setState({ walk: null, overdue: isOverdue(walk, now) ? outcome : null });
  await stopPositionFeed();
  return outcome;
}

async function concludeIfOverdue(): Promise<void> {
  const { walk } = useLiveWalk.getState();
  if (walk && isOverdue(walk, Date.now())) await conclude(walk);
}

function steer(apply: (walk: Recording, now: number) => Recording): Promise<void> {
  return oneByOne(async () => {
    await concludeIfOverdue();
    change(apply);
    await tuneFeed();
  });
}

export function recordFixes(fixes: Fix[]): Promise<void> {
  return oneByOne(async () => {
    change((walk, now) => advanced(walk, now, fixes));
    const latest = fixes.at(-1);
    if (latest)
      useLiveWalk.setState({
        hasPositions: true,
        isApproximate: (latest.accuracy ?? 0) >= APPROXIMATE_M,
      });
    await concludeIfOverdue();
    // The system's task outlives a kill, also where the walk did not.
    if (useLiveWalk.getState().walk?.pausedBy !== null) await stopPositionFeed();
  });
}

export function beginRecording(dogIds: string[]): Promise<void> {
  return oneByOne(async () => {
    if (useLiveWalk.getState().walk) return;
    const walk = newRecording(newId(), dogIds, Date.now());
    useLiveWalk.setState({ walk, hasPositions: true, overdue: null });
    await tuneFeed();
  });
}

export function pauseRecording(): Promise<void> {
  return steer((walk, now) => paused(walk, now, 'member'));
}

export function resumeRecording(): Promise<void> {
  return steer(resumed);
}

/** Takes up a permission that was granted during the walk. */
export function retuneRecording(): Promise<void> {
  return steer((walk) => walk);
}

/** Notes the time. Android's feed stays dead if it began with location off, so that is begun again. */
export async function checkOnRecording(): Promise<void> {
  const { walk, hasPositions } = useLiveWalk.getState();
  if (!walk) return;
  await recordFixes([]);
  if (!hasPositions && (await isLocationSwitchedOn()) && (await hasLocationPermission()))
    await retuneRecording();
}

/** `null` where the walk had ended already. */
export function endRecording(wish: 'save' | 'discard' = 'save'): Promise<WalkOutcome | null> {
  return oneByOne(async () => {
    const { walk } = useLiveWalk.getState();
    return walk && conclude(walk, wish);
  });
}

/** Pauses a walk that cannot be tracked out of sight. */
export function noteAppLeft(): void {
  // Not queued, since the app may be frozen before the queue gets to it.
  change((walk, now) => (walk.tracksInBackground ? walk : paused(walk, now, 'background')));
  if (useLiveWalk.getState().walk?.pausedBy === 'background') void oneByOne(tuneFeed);
}

export function noteAppReturned(onBackFromPause: () => void): void {
  void steer((walk, now) => {
    if (walk.pausedBy !== 'background') return walk;
    onBackFromPause();
    return resumed(walk, now);
  });
}

onForgetMember(() => oneByOne(stopPositionFeed));

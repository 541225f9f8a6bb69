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
import { isLocationSwitchedOn } from '@/lib/device/location';
import { newId } from '@/lib/new-id';
import { queueWrite } from '@/lib/outbox/queue';
import { walkUpload } from '@/lib/outbox/writes/walks';
import { onForgetMember } from '@/lib/storage/forget-member';
import { useLiveWalk } from '@/stores/live-walk-store';
import { startPositionFeed, stopPositionFeed } from './position-feed';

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
  // With location switched off the feed runs all the same, and delivers once it is switched on.
  useLiveWalk.setState({ hasPositions: reach !== 'none' && (await isLocationSwitchedOn()) });
  change((walk) => ({ ...walk, tracksInBackground: reach === 'background' }));
}

/** The walk is let go only once the outbox has stored it. */
async function conclude(walk: Recording): Promise<WalkOutcome> {
  const now = Date.now();
  const stretches = withinLongestWalk(advanced(walk, now).stretches);
  const outcome = movingSeconds(stretches) < SHORTEST_WALK_SEC ? 'discarded' : 'saved';
  if (outcome === 'saved') {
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
    if (fixes.length > 0 && !useLiveWalk.getState().hasPositions)
      useLiveWalk.setState({ hasPositions: true });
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

/** `null` where the walk had ended already. */
export function endRecording(): Promise<WalkOutcome | null> {
  return oneByOne(async () => {
    const { walk } = useLiveWalk.getState();
    return walk && conclude(walk);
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

import { t } from 'i18next';
import { askForLocation } from '@/lib/device/location';
import { discardWrite, queueWrite } from '@/lib/outbox/queue';
import type { QueuedWrite } from '@/lib/outbox/write-kind';
import { walkDeletion } from '@/lib/outbox/writes/walks';
import {
  askToShowNotice,
  askToTrackInBackground,
  CAN_TRACK_IN_BACKGROUND,
  mayTrackInBackground,
} from '@/lib/walks/position-feed';
import { beginRecording, endRecording, retuneRecording } from '@/lib/walks/recorder';
import { useLiveWalk } from '@/stores/live-walk-store';
import { askToConfirm } from '@/stores/question-store';
import { holdTaps } from '@/stores/tap-store';
import { showFailure, showToast } from '@/stores/toast-store';

/** Says why before the system asks, and only before the first walk. */
async function offerBackgroundOnce(): Promise<void> {
  if (!CAN_TRACK_IN_BACKGROUND || useLiveWalk.getState().hasOfferedBackground) return;
  if (await mayTrackInBackground()) return;
  useLiveWalk.setState({ hasOfferedBackground: true });
  const isWanted = await askToConfirm({
    title: t('walks.background.offerTitle'),
    message: t('walks.background.offerMessage'),
    confirmLabel: t('walks.background.accept'),
    cancelLabel: t('walks.background.decline'),
  });
  if (isWanted) await askToTrackInBackground();
}

async function askBeforeWalk(): Promise<void> {
  if (await askForLocation({ orOpenSettings: false })) await offerBackgroundOnce();
  await askToShowNotice();
}

/** A walk starts whatever the answers: without location it is only timed. */
export async function setOff(dogIds: string[]): Promise<void> {
  await askBeforeWalk().catch(() => undefined);
  await beginRecording(dogIds);
}

export async function allowWalkLocation(): Promise<void> {
  if (await askForLocation({ orOpenSettings: true })) await retuneRecording();
  else showToast(t('map.locationRefused'));
}

export async function allowBackground(): Promise<void> {
  await askToTrackInBackground();
  await askToShowNotice();
  await retuneRecording();
}

export function wrapUp(wish: 'save' | 'discard'): Promise<void> {
  holdTaps();
  return endRecording(wish).then((outcome) => {
    if (outcome) showToast(t(`walks.outcome.${wish === 'discard' ? 'dropped' : outcome}`));
  }, showFailure);
}

/** An unsent walk may have arrived all the same, so the server is told either way. */
export async function deleteWalk(
  id: string,
  unsent: QueuedWrite | undefined,
  onConfirmed: () => void,
): Promise<void> {
  const question = { title: t('walks.delete.title'), confirmLabel: t('common.delete') };
  if (!(await askToConfirm({ ...question, isDestructive: true }))) return;
  onConfirmed();
  await queueWrite(walkDeletion, { id }).catch(showFailure);
  if (unsent) await discardWrite(unsent.id);
}

import { t } from 'i18next';
import { askForLocation } from '@/lib/device/location';
import {
  askToTrackInBackground,
  CAN_TRACK_IN_BACKGROUND,
  mayTrackInBackground,
} from '@/lib/walks/position-feed';
import { beginRecording, endRecording, retuneRecording } from '@/lib/walks/recorder';
import { useLiveWalk } from '@/stores/live-walk-store';
import { askToConfirm } from '@/stores/question-store';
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
  await retuneRecording();
}

export function wrapUp(): Promise<void> {
  return endRecording().then((outcome) => {
    if (outcome) showToast(t(`walks.outcome.${outcome}`));
  }, showFailure);
}

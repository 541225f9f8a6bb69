import type { Recording } from '@pet-friends/core/walk-recording';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { allowBackground, allowWalkLocation } from '@/hooks/walks/walk-actions';
import { CAN_TRACK_IN_BACKGROUND } from '@/lib/walks/position-feed';
import { useLiveWalk } from '@/stores/live-walk-store';

/** Says what keeps a walk from being recorded in full, where anything does. */
export function TrackingNotice({ walk }: { walk: Recording }): ReactNode {
  const { t } = useTranslation();
  const hasPositions = useLiveWalk((live) => live.hasPositions);
  const isApproximate = useLiveWalk((live) => live.isApproximate);
  if (walk.pausedBy === 'interrupted') {
    return <Notice glyph="history" tone="orange" message={t('walks.interrupted')} />;
  }
  if (!hasPositions) {
    const action = { label: t('map.enableLocation'), onPress: allowWalkLocation };
    return (
      <Notice glyph="crosshairs-off" tone="orange" message={t('walks.onlyTimed')} action={action} />
    );
  }
  if (isApproximate) {
    // Coming back from the settings restarts the feed.
    const action = { label: t('walks.openSettings'), onPress: () => Linking.openSettings() };
    return (
      <Notice
        glyph="crosshairs-off"
        tone="orange"
        message={t('walks.approximate')}
        action={Platform.OS === 'web' ? undefined : action}
      />
    );
  }
  if (walk.tracksInBackground) return null;
  const action = { label: t('walks.background.allow'), onPress: allowBackground };
  return (
    <Notice
      message={t('walks.background.pauses')}
      action={CAN_TRACK_IN_BACKGROUND ? action : undefined}
    />
  );
}

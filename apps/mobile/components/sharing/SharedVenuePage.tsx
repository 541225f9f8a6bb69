import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { ContactGroup } from '@/components/venues/ContactGroup';
import { DataCredit } from '@/components/venues/DataCredit';
import { SeasonsGroup } from '@/components/venues/SeasonsGroup';
import { VenueHeading } from '@/components/venues/VenueHeading';
import { VenueHeroMap } from '@/components/venues/VenueHeroMap';
import { WeekHoursGroup } from '@/components/venues/WeekHoursGroup';
import { openDirections } from '@/lib/venues/contact';
import { describePlan } from '@/lib/venues/describe-hours';
import { openStatusOfKnown, type KnownVenue } from '@/lib/venues/known-venue';
import { describeOpenOf } from '@/lib/venues/wording';
import { space } from '@/theme/tokens';

interface SharedVenuePageProps {
  venue: KnownVenue;
  now: number;
  plannedAt: number | undefined;
  onSignIn: () => void;
}

/** Enough to meet there: where, when, and whether the dog may come. */
export function SharedVenuePage({
  venue,
  now,
  plannedAt,
  onSignIn,
}: SharedVenuePageProps): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const at = plannedAt ?? now;
  const open = describeOpenOf(venue, openStatusOfKnown(venue, at), at);
  const plan = plannedAt && describePlan(plannedAt, venue.timeZone);
  return (
    <ScrollView contentContainerStyle={{ paddingBottom: bottom + space.xl }}>
      <VenueHeroMap venue={venue} />
      <View style={styles.body}>
        <View style={styles.summary}>
          <VenueHeading venue={venue} at={at} />
          <Notice
            glyph={plan ? 'calendar-clock-outline' : 'clock-outline'}
            tone={open.tone}
            message={[plan, open.text].filter(Boolean).join('\n')}
          />
          <ActionButton
            glyph="directions"
            label={t('venues.page.actions.directions')}
            onPress={() => openDirections(venue)}
          />
        </View>
        <Panel padded>
          <AppText variant="headline">{t('common.appName')}</AppText>
          <AppText variant="detail" tone="secondary">
            {t('sharing.invitation')}
          </AppText>
          <ActionButton look="quiet" label={t('sharing.signIn')} onPress={onSignIn} />
        </Panel>
        <SeasonsGroup venue={venue} at={at} />
        <WeekHoursGroup venue={venue} at={at} now={now} />
        <ContactGroup venue={venue} onDirections={() => openDirections(venue)} />
        <DataCredit venue={venue} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.xl, paddingHorizontal: space.lg, paddingTop: space.lg },
  summary: { gap: space.md },
});

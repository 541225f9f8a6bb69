import type { DogPolicy } from '@pet-friends/core/venue-kinds';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pill } from '@/components/ui/Pill';
import { space, type Tone } from '@/theme/tokens';

const POLICY_TONES: Record<DogPolicy, Tone> = {
  inside: 'green',
  welcome: 'green',
  outside: 'orange',
  no: 'red',
  unknown: 'secondary',
};

export function VenueLabels({
  venue: { dogPolicy, sample },
}: {
  venue: { dogPolicy: DogPolicy; sample: boolean };
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.labels}>
      <Pill glyph="paw" tone={POLICY_TONES[dogPolicy]} label={t(`venues.policies.${dogPolicy}`)} />
      {sample && <Pill label={t('venues.sample')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});

import { metresTo } from '@pet-friends/core/outline';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Glyph, type GlyphName } from '@/components/ui/Glyph';
import { Panel } from '@/components/ui/Panel';
import { useOrigin } from '@/hooks/venues/use-origin';
import { openStatusOfKnown, type KnownVenue } from '@/lib/venues/known-venue';
import { distanceText } from '@/lib/format';
import { describeOpen } from '@/lib/venues/wording';
import { space, type Tone } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';

/** 4.8 km/h, on streets that are a quarter longer than the straight line. */
const STRAIGHT_METRES_PER_MINUTE = 64;
const LONGEST_WALK_MINUTES = 180;

interface Column {
  value: string;
  caption: string;
  tone?: Tone;
  glyph?: GlyphName;
}

interface FactStripProps {
  venue: KnownVenue;
  now: number;
  plannedAt: number | undefined;
}

/** Rating, distance and open state, side by side. */
export function FactStrip({ venue, now, plannedAt }: FactStripProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { position, name } = useOrigin();

  function rating(): Column {
    const caption = t('venues.page.strip.ratings', { count: venue.ratingCount });
    if (venue.rating !== null) return { value: venue.rating.toFixed(1), glyph: 'star', caption };
    return { value: t('venues.page.strip.notRated'), tone: 'secondary', caption };
  }

  function distance(): Column {
    if (!position)
      return { value: '–', tone: 'secondary', caption: t('venues.page.strip.noPosition') };
    const metres = metresTo(venue, position);
    if (metres === 0 && !name) return { value: t('venues.page.strip.here'), caption: '' };
    const minutes = Math.max(1, Math.round(metres / STRAIGHT_METRES_PER_MINUTE));
    const walk = minutes <= LONGEST_WALK_MINUTES && t('venues.page.strip.walk', { minutes });
    const from = name && t('venues.page.strip.from', { name });
    return {
      value: distanceText(metres),
      caption: [walk, from].filter(Boolean).join(' ') || t('venues.page.strip.away'),
    };
  }

  function hours(): Column {
    if (venue.noPostedHours)
      return { value: '–', tone: 'secondary', caption: t('venues.open.notPosted') };
    const at = plannedAt ?? now;
    const open = openStatusOfKnown(venue, at);
    const { tone, next } = describeOpen(open, venue.timeZone, at);
    return {
      value: t(`venues.page.strip.${open.state}`),
      tone,
      caption: next ?? (open.state === 'unknown' ? t('venues.page.strip.hours') : ''),
    };
  }

  return (
    <Panel style={styles.strip}>
      {[rating(), distance(), hours()].map(({ value, caption, tone, glyph }, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={[styles.hairline, { backgroundColor: palette.hairline }]} />}
          <View accessible style={styles.column}>
            <View style={styles.value}>
              {glyph && <Glyph name={glyph} size={18} tone="orange" />}
              <AppText variant="headline" tone={tone} centred style={styles.figure}>
                {value}
              </AppText>
            </View>
            <AppText variant="caption" tone="secondary" centred>
              {caption}
            </AppText>
          </View>
        </Fragment>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', paddingVertical: space.md },
  hairline: { width: StyleSheet.hairlineWidth },
  column: { flex: 1, alignItems: 'center', gap: 2, paddingHorizontal: space.xs },
  value: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  figure: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});

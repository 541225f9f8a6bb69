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
  value?: string;
  caption?: string;
  tone?: Tone;
  glyph?: GlyphName;
}

interface FactStripProps {
  venue: KnownVenue;
  now: number;
  plannedAt: number | undefined;
}

/** Whichever of rating, distance and open state are known, side by side. */
export function FactStrip({ venue, now, plannedAt }: FactStripProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { position, name } = useOrigin();

  function rating(): Column[] {
    if (venue.rating === null) return [];
    const caption = t('venues.page.strip.ratings', { count: venue.ratingCount });
    return [{ value: venue.rating.toFixed(1), glyph: 'star', caption }];
  }

  function distance(hasRoom: boolean): Column[] {
    if (!position) return [];
    const metres = metresTo(venue, position);
    if (metres === 0 && !name) return [{ value: t('venues.page.strip.here') }];
    const value = distanceText(metres);
    const from = name && t('venues.page.strip.from', { name });
    const alone = { value, caption: from || t('venues.page.strip.away') };
    const minutes = Math.max(1, Math.round(metres / STRAIGHT_METRES_PER_MINUTE));
    if (minutes > LONGEST_WALK_MINUTES) return [alone];
    const walk = {
      value: t('venues.page.strip.minutes', { minutes }),
      caption: t('venues.page.strip.walk'),
    };
    if (hasRoom) return [alone, walk];
    return [{ value, caption: [walk.value, walk.caption, from].filter(Boolean).join(' ') }];
  }

  function hours(): Column[] {
    if (venue.noPostedHours) return [{ caption: t('venues.open.notPosted') }];
    const at = plannedAt ?? now;
    const open = openStatusOfKnown(venue, at);
    if (open.state === 'unknown') return [];
    const { tone, next } = describeOpen(open, venue.timeZone, at);
    return [{ value: t(`venues.page.strip.${open.state}`), tone, caption: next ?? undefined }];
  }

  const [first, last] = [rating(), hours()];
  const columns = [...first, ...distance(first.length + last.length < 2), ...last];
  if (columns.length === 0) return null;
  return (
    <Panel style={styles.strip}>
      {columns.map(({ value, caption, tone, glyph }, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={[styles.hairline, { backgroundColor: palette.hairline }]} />}
          <View accessible style={styles.column}>
            {value !== undefined && (
              <View style={styles.value}>
                {glyph && <Glyph name={glyph} size={18} tone="orange" />}
                <AppText variant="headline" tone={tone} centred style={styles.figure}>
                  {value}
                </AppText>
              </View>
            )}
            {caption !== undefined && (
              <AppText variant="caption" tone="secondary" centred>
                {caption}
              </AppText>
            )}
          </View>
        </Fragment>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', paddingVertical: space.md },
  hairline: { width: StyleSheet.hairlineWidth },
  column: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: space.xs,
  },
  value: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  figure: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});

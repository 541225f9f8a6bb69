import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Photo } from '@/components/ui/Photo';
import { Sheet } from '@/components/ui/Sheet';
import { Tappable } from '@/components/ui/Tappable';
import { corner, space } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';

function WholePhoto({
  mediaKey,
  name,
  onClose,
}: {
  mediaKey: string;
  name: string;
  onClose: () => void;
}): ReactNode {
  const height = useWindowDimensions().height * 0.74;
  return (
    <Sheet title={name} onClose={onClose}>
      <Photo
        mediaKey={mediaKey}
        alt={name}
        contentFit="contain"
        style={[styles.whole, { height }]}
      />
    </Sheet>
  );
}

/** Fills its parent. The counter also turns the page, for those who cannot swipe. */
export function PhotoPager({
  mediaKeys,
  fit,
}: {
  mediaKeys: string[];
  fit: 'cover' | 'contain';
}): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const pager = useRef<ScrollView>(null);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [page, setPage] = useState(0);
  const [opened, setOpened] = useState<{ mediaKey: string; name: string }>();
  const total = mediaKeys.length;
  const { width, height } = frame;
  const nameOf = (index: number): string => t('feed.photo', { number: index + 1, total });

  return (
    <>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        tabIndex={total > 1 ? 0 : undefined}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setFrame(layout)}
        onScroll={({ nativeEvent }) =>
          setPage(Math.round(nativeEvent.contentOffset.x / width) || 0)
        }
      >
        {mediaKeys.map((key, index) => (
          <Tappable
            key={key}
            aria-label={t('feed.openPhoto', { number: index + 1 })}
            onPress={() => setOpened({ mediaKey: key, name: nameOf(index) })}
            style={{ width, height }}
          >
            {index <= page + 1 && (
              <Photo
                mediaKey={key}
                size="card"
                alt={nameOf(index)}
                // The frame has the first photo's shape, which may not suit the others.
                contentFit={index === 0 ? fit : 'contain'}
                style={StyleSheet.absoluteFill}
              />
            )}
          </Tappable>
        ))}
      </ScrollView>
      {total > 1 && (
        <Tappable
          aria-label={t('feed.nextPhoto')}
          onPress={() => pager.current?.scrollTo({ x: ((page + 1) % total) * width })}
          style={styles.counter}
        >
          <AppText
            variant="caption"
            strong
            style={[styles.count, { backgroundColor: palette.card }]}
          >
            {page + 1}/{total}
          </AppText>
        </Tappable>
      )}
      {opened && <WholePhoto {...opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  whole: { backgroundColor: 'transparent' },
  counter: { position: 'absolute', top: 0, right: space.md, justifyContent: 'center' },
  count: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corner.round,
    overflow: 'hidden',
  },
});

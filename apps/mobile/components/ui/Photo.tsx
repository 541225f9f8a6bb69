import type { PhotoSize } from '@pet-friends/contracts/media';
import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { useMediaUrl } from '@/stores/media-pass-store';
import { usePalette } from '@/theme/use-palette';

interface PhotoProps extends ImageProps {
  mediaKey: string;
  size?: PhotoSize;
  /** Empty for a photo that only decorates. */
  alt: string;
}

export function Photo({ mediaKey, size, alt, style, ...rest }: PhotoProps): ReactNode {
  const palette = usePalette();
  const url = useMediaUrl(mediaKey, size);
  return (
    <Image
      source={url}
      recyclingKey={mediaKey}
      accessibilityLabel={alt}
      alt={alt}
      // In the browser a photo would otherwise swallow the drags of whatever holds it.
      pointerEvents="none"
      style={[{ backgroundColor: palette.fill }, style]}
      {...rest}
    />
  );
}

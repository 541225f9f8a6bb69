import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';

export type GlyphName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface GlyphProps {
  name: GlyphName;
  size?: number;
  tone?: Tone;
  /** For a colour that is no tone, such as a category's. */
  colour?: string;
}

/** Decoration only: the control around it carries the name. */
export function Glyph({ name, size = 22, tone = 'text', colour }: GlyphProps): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialCommunityIcons
        name={name}
        size={size}
        color={colour ?? palette[tone]}
        style={{ lineHeight: size }}
      />
    </View>
  );
}

import type { ReactNode, Ref } from 'react';
import { Text, type TextProps } from 'react-native';
import { face, textStyles, type Tone, type TypeScale } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';

interface AppTextProps extends TextProps {
  ref?: Ref<Text>;
  variant?: TypeScale;
  tone?: Tone;
  strong?: boolean;
  centred?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'text',
  strong,
  centred,
  style,
  ...rest
}: AppTextProps): ReactNode {
  const palette = usePalette();
  return (
    <Text
      style={[
        textStyles[variant],
        { color: palette[tone], minWidth: 0 },
        strong && { fontFamily: face.semibold },
        centred && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}

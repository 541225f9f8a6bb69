import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GlyphButton } from '@/components/ui/GlyphButton';
import type { Answer } from '@/hooks/match/use-cards';
import { usePalette } from '@/theme/use-palette';

interface AnswerButtonProps {
  kind: Answer;
  dogName: string;
  size: number;
  onPress: () => void;
}

export function AnswerButton({ kind, dogName, size, onPress }: AnswerButtonProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const isLike = kind === 'like';
  return (
    <GlyphButton
      glyph={isLike ? 'heart' : 'close'}
      glyphSize={size / 2}
      tone={isLike ? 'onColour' : 'text'}
      label={t(`match.${kind}Dog`, { name: dogName })}
      onPress={onPress}
      style={{ width: size, height: size, backgroundColor: isLike ? palette.green : palette.fill }}
    />
  );
}

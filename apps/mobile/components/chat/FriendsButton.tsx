import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { GlyphButton } from '@/components/ui/GlyphButton';

export function FriendsButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <GlyphButton
      glyph="chat-outline"
      label="Friends"
      onPress={() => navigation.navigate('Friends')}
    />
  );
}

import type { ComponentType } from 'react';
import type { GlyphName } from '@/components/ui/Glyph';
import { DiscoverScreen } from '@/screens/venues/DiscoverScreen';
import { importMapScreen } from './import-map-screen';
import { lazyScreen } from './lazy-screen';
import { memberScreen } from './screen-scripts';

export type TabName = 'Discover' | 'Map' | 'Match' | 'Feed' | 'Walk';
export type TabParams = Record<TabName, undefined>;

interface TabRoute {
  path: Lowercase<TabName>;
  glyphs: { idle: GlyphName; chosen: GlyphName };
  screen: ComponentType;
}

export const TAB_ROUTES: Record<TabName, TabRoute> = {
  Discover: {
    path: 'discover',
    glyphs: { idle: 'compass-outline', chosen: 'compass' },
    screen: DiscoverScreen,
  },
  Map: {
    path: 'map',
    glyphs: { idle: 'map-outline', chosen: 'map' },
    screen: lazyScreen(importMapScreen),
  },
  Match: {
    path: 'match',
    glyphs: { idle: 'heart-outline', chosen: 'heart' },
    screen: memberScreen('MatchScreen'),
  },
  Feed: {
    path: 'feed',
    glyphs: { idle: 'image-multiple-outline', chosen: 'image-multiple' },
    screen: memberScreen('FeedScreen'),
  },
  Walk: {
    path: 'walk',
    glyphs: { idle: 'paw-outline', chosen: 'paw' },
    screen: memberScreen('WalkHomeScreen'),
  },
};

import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Glyph } from '@/components/ui/Glyph';
import { face } from '@/theme/tokens';
import { usePalette } from '@/theme/use-palette';
import { MemberWatchers } from './MemberWatchers';
import { ScreenFrame } from './ScreenFrame';
import { TAB_ROUTES, type TabName, type TabParams } from './tab-routes';
import { TabHeader } from './TabHeader';

const Tab = createBottomTabNavigator<TabParams>();

// Labels clip in a lower bar.
const BAR_HEIGHT = 58;
// In the browser an inactive tab lies under the active one, where the keyboard would reach it.
const OUT_OF_REACH = Platform.OS === 'web' ? ({ visibility: 'hidden' } as ViewStyle) : undefined;

export function Tabs(): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const palette = usePalette();

  function optionsOf(name: TabName, isFocused: boolean): BottomTabNavigationOptions {
    const { path, glyphs } = TAB_ROUTES[name];
    return {
      title: t(`common.tabs.${path}`),
      header: (props) => <TabHeader {...props} />,
      sceneStyle: isFocused ? undefined : OUT_OF_REACH,
      tabBarIcon: ({ focused, color }) => (
        <Glyph name={focused ? glyphs.chosen : glyphs.idle} size={26} colour={color as string} />
      ),
      tabBarInactiveTintColor: palette.secondary,
      tabBarLabelPosition: 'below-icon',
      tabBarLabelStyle: {
        fontFamily: face.semibold,
        fontWeight: 'normal',
        fontSize: 11,
        lineHeight: 14,
      },
      tabBarStyle: { height: BAR_HEIGHT + bottom },
      tabBarHideOnKeyboard: true,
    };
  }

  return (
    <>
      <Tab.Navigator
        screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
        screenOptions={({ route, navigation }) => {
          const { routes, index } = navigation.getState();
          return optionsOf(route.name, routes[index]?.key === route.key);
        }}
      >
        {Object.entries(TAB_ROUTES).map(([name, { screen }]) => (
          <Tab.Screen key={name} name={name as TabName} component={screen} />
        ))}
      </Tab.Navigator>
      <MemberWatchers />
    </>
  );
}

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CrashBoundary } from '@/components/ui/CrashBoundary';
import { joiningScreen } from './screen-scripts';
import type { StackRoute } from './route';
import { signedOutRoutes } from './routes/account';
import { sharedVenueRoute } from './routes/venues';
import { ScreenFrame } from './ScreenFrame';
import { STACK_ROUTES, type RootParams } from './stack-routes';
import { StackHeader } from './StackHeader';
import { Tabs } from './Tabs';

export type Stage = 'SignIn' | 'Onboarding' | 'FirstDog' | 'Tabs';

const Stack = createNativeStackNavigator<RootParams>();

/** Each stage's first screen, and the screens that can open over it. */
const STAGES: Record<Stage, { home: ComponentType; routes: Record<string, StackRoute<never>> }> = {
  SignIn: {
    home: joiningScreen('SignInScreen'),
    routes: { ...signedOutRoutes, Venue: sharedVenueRoute },
  },
  Onboarding: {
    home: joiningScreen('OnboardingScreen'),
    routes: {},
  },
  FirstDog: {
    home: joiningScreen('FirstDogScreen'),
    routes: {},
  },
  Tabs: { home: Tabs, routes: STACK_ROUTES },
};

export function RootStack({ stage }: { stage: Stage }): ReactNode {
  const { t } = useTranslation();
  const { home, routes } = STAGES[stage];
  return (
    <Stack.Navigator
      // A link that was opened before signing in is followed afterwards.
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      screenOptions={{ header: (props) => <StackHeader {...props} /> }}
      screenLayout={({ children, route }) =>
        route.name === 'Tabs' ? (
          <CrashBoundary>{children}</CrashBoundary>
        ) : (
          <ScreenFrame>{children}</ScreenFrame>
        )
      }
    >
      <Stack.Screen name={stage} component={home} options={{ headerShown: false }} />
      {Object.entries(routes).map(([name, { screen, title, hasOwnHeader, isOnePerId }]) => (
        <Stack.Screen
          key={name}
          // A venue's public page and its member's page share a name, but never a place in the stack.
          navigationKey={stage}
          getId={isOnePerId ? ({ params }) => (params as { id: string }).id : undefined}
          name={name as keyof RootParams}
          component={screen as ComponentType}
          options={{ title: t(title), headerShown: !hasOwnHeader }}
        />
      ))}
    </Stack.Navigator>
  );
}

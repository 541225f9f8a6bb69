import { NavigationContainer } from '@react-navigation/native';
import { useIsRestoring } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/ui/QueryView';
import { QuestionHost } from '@/components/ui/QuestionHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { useOwnProfile } from '@/hooks/members/use-own-profile';
import { useSession } from '@/stores/session-store';
import { navigationTheme } from '@/theme/library-themes';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { usePalette } from '@/theme/use-palette';
import { LINKING } from './links';
import { navigationRef } from './navigation-ref';
import { RootStack } from './RootStack';

function CurrentStage(): ReactNode {
  const { token, isAddingFirstDog } = useSession();
  const profile = useOwnProfile();
  if (!token) return <RootStack stage="SignIn" />;
  if (!profile.data) return <QueryView query={profile}>{() => null}</QueryView>;
  if (profile.data.username === null) return <RootStack stage="Onboarding" />;
  return <RootStack stage={isAddingFirstDog ? 'FirstDog' : 'Tabs'} />;
}

export function Navigation(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  if (useIsRestoring()) return null;
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={LINKING}
      theme={navigationTheme(palette)}
      documentTitle={{
        formatter: (options) => [options?.title, t('common.appName')].filter(Boolean).join(' · '),
      }}
    >
      <ThemeProvider>
        <CurrentStage />
        <QuestionHost />
        <ToastHost />
      </ThemeProvider>
    </NavigationContainer>
  );
}

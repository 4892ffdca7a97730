import '@/platform/polyfills';
import { SplashScreen, Stack, type ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { AppProviders } from '@/components/layout/AppProviders';
import { Gate } from '@/components/layout/Gate';
import { Failed } from '@/components/ui';
import { startUp } from '@/services/start-up';

void SplashScreen.preventAutoHideAsync();

const routesWithoutMember = ['sign-in', 'create-business'];

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  return <Failed error={error} onRetry={retry} />;
}

export default function AppRoot() {
  const [started, setStarted] = useState(false);
  useEffect(() => {
    void startUp().finally(() => {
      setStarted(true);
      SplashScreen.hide();
    });
  }, []);
  if (!started) return null;

  return (
    <AppProviders>
      <StatusBar style="dark" />
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) =>
          routesWithoutMember.includes(route.name) ? (
            children
          ) : (
            <Gate routeName={route.name}>{children}</Gate>
          )
        }
      />
    </AppProviders>
  );
}

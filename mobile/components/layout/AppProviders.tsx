import { DefaultTheme, LocaleDirContext, ThemeProvider } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { paperTheme } from '@/constants/paper-theme';
import { slots } from '@/constants/slots';
import { colors, fonts } from '@/constants/tokens';
import { isMembership, MembershipContext, type Membership } from '@/contexts/membership';
import { Slot, SlotsContext } from '@/contexts/slots';
import { directionOf, useCurrentLanguage } from '@/i18n';
import { DirectionRoot } from '@/platform/direction';
import { Layer } from '@/platform/layers';
import { queryClient } from '@/services/query-client';
import { activeProfile, useSessions } from '@/services/sessions';
import { closePresented, PresentedHost, useOverlayOpen } from '../overlays';
import { ToastHost } from '../ui';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';

const navigationTheme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.brand,
    background: colors.page,
    border: colors.border,
  },
};

function MemberSession() {
  useLiveUpdates();
  useEffect(() => closePresented, []);
  return <Slot name="background" />;
}

export function AppProviders({ children }: { children: ReactNode }) {
  const language = useCurrentLanguage();
  const theme = useMemo(() => paperTheme(fonts[language].regular), [language]);
  const covered = useOverlayOpen();
  const profile = useSessions(activeProfile);
  // Outlives a sign-out, since an open dialog is drawn once more before it goes.
  const [membership, setMembership] = useState<Membership | null>(null);
  if (isMembership(profile) && profile !== membership) setMembership(profile);

  return (
    <GestureHandlerRootView>
      <DirectionRoot language={language}>
        <QueryClientProvider client={queryClient}>
          <MembershipContext value={membership}>
            <SlotsContext value={slots}>
              <PaperProvider theme={theme}>
                <Layer covered={covered}>
                  <ThemeProvider value={navigationTheme}>
                    <LocaleDirContext value={directionOf(language)}>{children}</LocaleDirContext>
                  </ThemeProvider>
                </Layer>
                {profile?.member && <MemberSession key={profile.member.id} />}
                <PresentedHost />
              </PaperProvider>
              <ToastHost />
            </SlotsContext>
          </MembershipContext>
        </QueryClientProvider>
      </DirectionRoot>
    </GestureHandlerRootView>
  );
}

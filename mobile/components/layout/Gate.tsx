import { useIsFocused } from '@react-navigation/native';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { modules } from '@/constants/modules';
import { InViewContext } from '@/contexts/placement';
import { useCan } from '@/hooks';
import { activeProfile, useSessions } from '@/services/sessions';
import { Screen } from './Screen';

/** Stands before every route that needs a member, so that no screen checks for one itself. */
export function Gate({ routeName, children }: { routeName: string; children: ReactNode }) {
  const profile = useSessions(activeProfile);
  const inView = useIsFocused();
  const can = useCan();
  if (!profile) return <Redirect href="/sign-in" />;
  if (!profile.member) return <Redirect href="/create-business" />;

  const module = modules.find(({ href }) => href === `/${routeName.replace(/\/index$/, '')}`);
  return (
    <InViewContext key={profile.member.id} value={inView}>
      {module && !can(module) ? <Screen title={module.title()} access={module} /> : children}
    </InViewContext>
  );
}

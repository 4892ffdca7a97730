import { use, useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/layout';
import { Empty, toast } from '@/components/ui';
import { InViewContext } from '@/contexts/placement';
import { useCan, useOnline, type Guard } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { payrollText } from '@/i18n/payroll';
import { unlockSalaries, useSalariesUnlocked } from './lock';

interface SalaryLockProps {
  title: string;
  access?: Guard;
  children: ReactNode;
}

/** Stands in for a screen that shows pay, while salaries are locked or the server is out of reach. */
export function SalaryLock({ title, access, children }: SalaryLockProps) {
  const t = useText(payrollText);
  const common = useText(commonText);
  const unlocked = useSalariesUnlocked();
  const online = useOnline();
  const ready = useCan()(access) && online;
  const open = ready && unlocked;

  // Once opened, the screen stays mounted behind the lock, so that nothing typed is lost.
  const [mounted, setMounted] = useState(open);
  if (open && !mounted) setMounted(true);

  const asked = useRef(false);
  const shouldAsk = use(InViewContext) && ready && !mounted;
  useEffect(() => {
    if (!shouldAsk || asked.current) return;
    asked.current = true;
    unlockSalaries().catch((error: unknown) => toast.error(error));
  }, [shouldAsk]);

  return (
    <>
      {mounted && <View style={{ flex: 1, display: open ? 'flex' : 'none' }}>{children}</View>}
      {!open && (
        <Screen title={title} access={access}>
          {online ? (
            <Empty
              icon="shield-lock-outline"
              title={t('locked')}
              text={t('lockedHelp')}
              action={{ label: t('unlock'), onPress: unlockSalaries }}
            />
          ) : (
            <Empty
              icon="cloud-off-outline"
              tone="warning"
              title={common('connectionRequired')}
              text={common('connectionHelp')}
            />
          )}
        </Screen>
      )}
    </>
  );
}

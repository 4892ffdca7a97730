import { goHome } from '@/components/layout';
import { confirm } from '@/components/overlays';
import { authText } from '@/i18n/auth';
import { leaveBusiness, switchBusiness } from '@/services/auth';

const { t } = authText;

export const openBusiness = (businessId: string) => switchBusiness(businessId).then(goHome);

/** Leaves the business that is open, once the member has confirmed it. */
export async function offerToLeave({ name }: { name: string }) {
  if (
    await confirm({
      title: t('leaveTitle', { name }),
      text: t('leaveHelp'),
      confirmLabel: t('leave'),
      danger: true,
    })
  )
    await leaveBusiness();
}

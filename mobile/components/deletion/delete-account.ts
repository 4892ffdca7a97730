import { deletionApi } from '@erp/core/api/deletion';
import { confirm } from '@/components/overlays';
import { toast } from '@/components/ui';
import { deletionText } from '@/i18n/deletion';
import { call } from '@/services/api';
import { forgetUser } from '@/services/sessions';

const { t } = deletionText;

export async function deleteAccount(userId: string) {
  const question = { title: t('accountTitle'), text: t('accountHelp'), confirmLabel: t('account') };
  if (!(await confirm({ ...question, danger: true }))) return;
  await call(deletionApi.deleteAccount);
  await forgetUser(userId);
  toast.success(t('accountDeleted'));
}

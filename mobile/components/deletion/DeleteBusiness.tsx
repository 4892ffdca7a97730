import { backupsApi } from '@erp/core/api/backups';
import { deletionApi } from '@erp/core/api/deletion';
import { daysUntilPurge, GRACE_DAYS as days, purgeTime } from '@erp/core/rules/deletion';
import { foldForSearch } from '@erp/core/rules/typed-text';
import { problem, requiredText } from '@erp/core/schemas/common';
import { z } from 'zod';
import { ArchiveButton } from '@/components/exports/ArchiveButton';
import { promptValues } from '@/components/form';
import { Screen } from '@/components/layout';
import { Button, Card, Section, Summary, Text, toast } from '@/components/ui';
import { useApiQuery, useMembership } from '@/hooks';
import { useText } from '@/i18n';
import { backupsText } from '@/i18n/backups';
import { deletionText } from '@/i18n/deletion';
import { call, write } from '@/services/api';
import { refreshProfile } from '@/services/auth';

export function DeleteBusiness() {
  const t = useText(deletionText);
  const { business, member } = useMembership();
  const { name, deletionRequestedAt: requestedAt } = business;
  const keepDays = useApiQuery(backupsApi.status).data?.keepDays;

  async function request() {
    const itsName = requiredText().refine(
      (typed) => foldForSearch(typed) === foldForSearch(name),
      problem('other_name', t('error.other_name')),
    );
    const confirmed = await promptValues(z.object({ name: itsName }), {
      title: t('confirmTitle', { name }),
      fields: [{ name: 'name', label: t('typeName'), autoFocus: true }],
      submitLabel: t('confirm', { days }),
      danger: true,
    });
    if (!confirmed) return;
    await write(deletionApi.request, {});
    await refreshProfile();
  }

  async function cancel() {
    await call(deletionApi.cancel);
    await refreshProfile();
    toast.success(t('cancelled'));
  }

  return (
    <Screen title={t('title')} access={member.isOwner ? 'member' : []} needsConnection>
      {requestedAt ? (
        <Summary
          title={name}
          pill={{ label: t('pending'), tone: 'bad' }}
          valueLabel={t('erasedAt', { at: purgeTime(requestedAt) })}
          value={t('countdown', { count: daysUntilPurge(requestedAt, new Date()) })}
        >
          <Text tone="muted">{t('meanwhile')}</Text>
          <Button label={t('cancel')} onPress={cancel} />
        </Summary>
      ) : (
        <Card>
          <Text variant="input">{t('what', { name, days })}</Text>
          <Text tone="muted">{t('meanwhile')}</Text>
          {!!keepDays && (
            <Text tone="muted">
              {t('backups', { period: backupsText.t('days', { count: keepDays }) })}
            </Text>
          )}
        </Card>
      )}
      <Section title={t('exportFirst')}>
        <Card>
          <Text tone="muted">{t('exportHelp')}</Text>
          <ArchiveButton />
        </Card>
      </Section>
      {!requestedAt && (
        <Button kind="danger" icon="delete-outline" label={t('title')} onPress={request} />
      )}
    </Screen>
  );
}

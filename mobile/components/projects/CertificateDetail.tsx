import { certificatesApi } from '@erp/core/api/projects';
import type { Certificate } from '@erp/core/schemas/projects';
import { router } from 'expo-router';
import { promptForm } from '@/components/form';
import { DetailScreen, goBack, LongRows, useRouteId } from '@/components/layout';
import { confirm } from '@/components/overlays';
import { Actions, Facts, Summary } from '@/components/ui';
import { useApiQuery, useBusiness, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { dotted } from '@/i18n/format';
import { projectsText } from '@/i18n/projects';
import { sharePdf } from '@/platform/print';
import { write } from '@/services/api';
import {
  certificateDocument,
  certificateRow,
  certificateTotals,
  draftHref,
  lineAmounts,
} from './certificate-wording';
import { methodField } from './prompts';

function CertificateActions({ certificate }: { certificate: Certificate }) {
  const t = useText(projectsText);
  const common = useText(commonText);
  const business = useBusiness();
  const { id, projectId, status } = certificate;
  const params = { id };

  async function issue() {
    if (
      await confirm({
        title: t('issueTitle'),
        text: t('issueHelp', certificate),
        confirmLabel: t('issueConfirm'),
      })
    )
      await write(certificatesApi.issue, { params });
  }
  async function discard() {
    if (
      !(await confirm({ title: t('discardTitle'), confirmLabel: common('delete'), danger: true }))
    )
      return;
    await write(certificatesApi.delete, { params });
    goBack();
  }
  const collect = () =>
    promptForm(certificatesApi.pay, {
      title: t('collect'),
      text: t('collectHelp', certificate),
      params,
      initial: { method: 'bank' },
      fields: [methodField()],
    });

  return (
    <Actions
      actions={[
        status === 'draft' && { label: t('issue'), kind: 'primary', onPress: issue },
        status === 'issued' && { label: t('collect'), kind: 'primary', onPress: collect },
        {
          label: common('sharePdf'),
          onPress: () => sharePdf(certificateDocument(certificate, business)),
        },
        status === 'draft' && {
          label: common('edit'),
          onPress: () => router.replace(draftHref(projectId, id)),
        },
        status === 'draft' && { label: common('discard'), kind: 'danger', onPress: discard },
      ]}
    />
  );
}

export function CertificateDetail() {
  const t = useText(projectsText);
  const format = useFormat();
  const { decimals } = useBusiness();
  const query = useApiQuery(certificatesApi.get, { params: { id: useRouteId() } });
  return (
    <DetailScreen title={t('certificate')} access={certificatesApi.get} query={query}>
      {(certificate) => (
        <>
          <Summary
            {...certificateRow(certificate)}
            subtitle={dotted(
              certificate.projectName,
              certificate.clientName,
              certificate.issuedOn && format.day(certificate.issuedOn),
            )}
          />
          <CertificateActions certificate={certificate} />
          <Facts facts={certificateTotals(certificate)} />
          <LongRows
            records={certificate.lines}
            row={(line) => ({
              title: line.description,
              subtitle: t('progress', line),
              value: format.money(lineAmounts(line, decimals).amount),
            })}
          />
        </>
      )}
    </DetailScreen>
  );
}

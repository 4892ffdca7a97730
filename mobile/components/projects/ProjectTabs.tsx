import { boqApi, certificatesApi, projectsApi, subcontractsApi } from '@erp/core/api/projects';
import { dec, ZERO } from '@erp/core/money';
import { lineGross } from '@erp/core/rules/cart';
import type { BoqLine, ProjectDetail } from '@erp/core/schemas/projects';
import { router } from 'expo-router';
import { journalTitle } from '@/components/journals/wording';
import { PagedRows } from '@/components/layout';
import { confirm } from '@/components/overlays';
import { Button, Facts, IconButton, type RowProps } from '@/components/ui';
import { useBusiness, useFormat, usePagedQuery } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { projectsText } from '@/i18n/projects';
import { write } from '@/services/api';
import { certificateRow, draftHref } from './certificate-wording';
import { promptBoqLineChanges, promptNewBoqLine, promptNewSubcontract } from './prompts';

interface TabProps {
  project: ProjectDetail;
}

export function BoqTab({ project: { id, status, boqTotal } }: TabProps) {
  const t = useText(projectsText);
  const common = useText(commonText);
  const format = useFormat();
  const { decimals } = useBusiness();

  function row(line: BoqLine): RowProps {
    const shown = {
      title: line.description,
      subtitle: t('measured', line),
      value: format.money(lineGross({ qty: line.qty, price: line.rate }, decimals)),
    };
    if (!ZERO.eq(line.certifiedPercent)) return { ...shown, note: t('certified', line) };
    if (status === 'closed') return shown;

    const title = common('removeNamed', { name: line.description });
    async function remove() {
      if (await confirm({ title, confirmLabel: common('remove'), danger: true }))
        await write(boqApi.delete, { params: { id: line.projectId, lineId: line.id } });
    }
    return {
      ...shown,
      onPress: () => promptBoqLineChanges(line),
      trailing: <IconButton icon="trash-can-outline" label={title} onPress={remove} />,
    };
  }

  return (
    <>
      <Facts facts={[{ label: t('boqTotal'), value: format.money(boqTotal), strong: true }]} />
      {status === 'active' && (
        <Button icon="plus" label={t('addLine')} onPress={() => promptNewBoqLine(id)} />
      )}
      <PagedRows
        query={usePagedQuery(boqApi.list, { params: { id } })}
        row={row}
        emptyText={t('noBoq')}
      />
    </>
  );
}

export function SubcontractsTab({ project }: TabProps) {
  const t = useText(projectsText);
  const format = useFormat();
  return (
    <>
      {project.status === 'active' && (
        <Button
          icon="plus"
          label={t('newSubcontract')}
          onPress={() => promptNewSubcontract(project.id)}
        />
      )}
      <PagedRows
        query={usePagedQuery(subcontractsApi.list, { query: { projectId: project.id } })}
        row={({ id, partyName, scope, value, paid }) => ({
          title: partyName,
          subtitle: scope,
          value: format.money(value),
          note: t('paidSoFar', { paid }),
          href: `/subcontracts/${id}`,
        })}
        emptyText={t('noSubcontracts')}
      />
    </>
  );
}

export function CertificatesTab({ project }: TabProps) {
  const t = useText(projectsText);
  return (
    <>
      {project.status === 'active' && !project.draftCertificateId && (
        <Button
          icon="plus"
          label={t('newCertificate')}
          onPress={() => router.push(draftHref(project.id))}
        />
      )}
      <PagedRows
        query={usePagedQuery(certificatesApi.list, {
          query: { projectId: project.id, brief: true },
        })}
        row={certificateRow}
        emptyText={t('noCertificates')}
      />
    </>
  );
}

export function CostsTab({ project: { id, billed, collected, costs } }: TabProps) {
  const t = useText(projectsText);
  const format = useFormat();
  return (
    <>
      <Facts
        facts={[
          { label: t('billed'), value: format.money(billed) },
          { label: t('collected'), value: format.money(collected) },
          { label: t('tab.costs'), value: format.money(costs) },
          { label: t('margin'), value: format.money(dec(billed).minus(costs)), strong: true },
        ]}
      />
      <PagedRows
        query={usePagedQuery(projectsApi.costs, { params: { id } })}
        row={(entry) => ({
          title: journalTitle(entry),
          subtitle: format.day(entry.date),
          value: format.money(dec(entry.debit).minus(entry.credit)),
        })}
        emptyText={t('noCosts')}
      />
    </>
  );
}

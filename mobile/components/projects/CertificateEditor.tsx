import { boqApi, certificatesApi } from '@erp/core/api/projects';
import { certificateAmounts } from '@erp/core/rules/certificates';
import type { BoqLine, Certificate, CertificateChanges } from '@erp/core/schemas/projects';
import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';
import { FormScreen, useApiForm, type CustomControl } from '@/components/form';
import { LoadedScreen } from '@/components/layout';
import { Button, Column, Fact, Inline, Input, Loaded, Text } from '@/components/ui';
import { useApiQuery, useBusiness, useFormat, usePagedQuery } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { dotted } from '@/i18n/format';
import { projectsText } from '@/i18n/projects';

type Percents = CustomControl<CertificateChanges['lines']>;

/** A line that is left blank keeps its last certified percentage. */
function PercentLine({ line, value, onChange, errorAt }: Percents & { line: BoqLine }) {
  const t = useText(projectsText);
  const index = value.findIndex(({ boqLineId }) => boqLineId === line.id);
  const error = errorAt(`${index}.cumPercent`);
  function enter(cumPercent: string) {
    const others = value.filter((_, at) => at !== index);
    onChange(cumPercent ? [...others, { boqLineId: line.id, cumPercent }] : others);
  }
  return (
    <Inline>
      <Column grow gap="none">
        <Text variant="row">{line.description}</Text>
        <Text tone={error ? 'bad' : 'muted'}>
          {error ?? dotted(t('measured', line), t('certified', line))}
        </Text>
      </Column>
      <Input
        small
        label={t('percentOf', line)}
        inputMode="decimal"
        placeholder={line.certifiedPercent}
        value={value[index]?.cumPercent ?? ''}
        invalid={!!error}
        onChangeText={enter}
        style={styles.percent}
      />
    </Inline>
  );
}

function Worth({ boq, entered }: { boq: BoqLine[]; entered: CertificateChanges['lines'] }) {
  const t = useText(projectsText);
  const format = useFormat();
  const { decimals } = useBusiness();
  const percents = new Map(entered.map(({ boqLineId, cumPercent }) => [boqLineId, cumPercent]));
  const before = boq.map((line) => ({ ...line, cumPercent: line.certifiedPercent }));
  const after = before.map((line) => ({
    ...line,
    cumPercent: percents.get(line.id) ?? line.cumPercent,
  }));
  const { amount } = certificateAmounts(
    after,
    certificateAmounts(before, 0, decimals).toDate,
    decimals,
  );
  return <Fact strong label={t('figure.amount')} value={format.money(amount)} />;
}

function CertificateForm({ projectId, draft }: { projectId: string; draft?: Certificate }) {
  const t = useText(projectsText);
  const common = useText(commonText);
  const boq = usePagedQuery(boqApi.list, { params: { id: projectId } });
  const advanced = draft?.lines.filter((line) => line.cumPercent !== line.previousPercent) ?? [];

  const render = (control: Percents) => (
    <Column>
      <Loaded query={boq}>
        {(lines) => lines.map((line) => <PercentLine key={line.id} line={line} {...control} />)}
      </Loaded>
      {boq.data?.length === 0 && <Text tone="muted">{t('noBoq')}</Text>}
      {boq.hasNextPage && (
        <Button kind="plain" small label={common('showMore')} onPress={() => boq.fetchNextPage()} />
      )}
    </Column>
  );
  const form = useApiForm(draft ? certificatesApi.update : certificatesApi.create, {
    ...(draft ? { params: { id: draft.id } } : { fixed: { projectId } }),
    initial: { lines: advanced.map(({ boqLineId, cumPercent }) => ({ boqLineId, cumPercent })) },
    fields: [{ name: 'lines', type: 'custom', label: t('percents'), render }],
    onSaved: ({ id }) => router.replace(`/certificates/${id}`),
  });
  return (
    <FormScreen
      title={t(draft ? 'certificate' : 'newCertificate')}
      form={form}
      submitLabel={t('saveDraft')}
      footer={
        boq.data &&
        !boq.hasNextPage &&
        form.parsed && <Worth boq={boq.data} entered={form.parsed.lines} />
      }
    />
  );
}

export function CertificateEditor() {
  const t = useText(projectsText);
  const { projectId = '', id = '' } = useLocalSearchParams<{ projectId?: string; id?: string }>();
  const draft = useApiQuery(certificatesApi.get, { params: { id } }, { enabled: !!id });
  if (!id) return <CertificateForm projectId={projectId} />;
  return (
    <LoadedScreen title={t('certificate')} access={certificatesApi.update} query={draft}>
      {(found) => <CertificateForm projectId={projectId} draft={found} />}
    </LoadedScreen>
  );
}

const styles = StyleSheet.create({ percent: { width: 84, textAlign: 'center' } });

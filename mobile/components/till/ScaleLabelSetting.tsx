import { businessApi } from '@erp/core/api/business';
import { scaleLabels } from '@erp/core/schemas/scale-labels';
import { useBusiness, useCan } from '@/hooks';
import { useText } from '@/i18n';
import { scalesText } from '@/i18n/scales';
import { call } from '@/services/api';
import { refreshProfile } from '@/services/auth';
import { FormDialog, useLocalForm } from '../form';
import { present } from '../overlays';
import { Row, Rows } from '../ui';

function LayoutForm({ close }: { close: () => void }) {
  const t = useText(scalesText);
  const form = useLocalForm(scaleLabels, {
    initial: useBusiness().scaleLabels ?? { codeDigits: 5, valueDigits: 5 },
    fields: [
      { name: 'weightPrefix', type: 'decimal', label: t('weightPrefix') },
      { name: 'pricePrefix', type: 'decimal', label: t('pricePrefix') },
      { name: 'codeDigits', type: 'integer', label: t('codeDigits'), half: true },
      { name: 'valueDigits', type: 'integer', label: t('valueDigits'), half: true },
    ],
    async onSubmit(layout) {
      const isUsed = layout.weightPrefix ?? layout.pricePrefix;
      await call(businessApi.update, { body: { scaleLabels: isUsed ? layout : null } });
      await refreshProfile();
      close();
    },
  });
  return <FormDialog title={t('title')} text={t('formHelp')} form={form} onClose={close} />;
}

export function ScaleLabelSetting() {
  const t = useText(scalesText);
  const isOn = Boolean(useBusiness().scaleLabels);
  if (!useCan()(businessApi.update)) return null;
  return (
    <Rows>
      <Row
        icon="scale"
        title={t('title')}
        subtitle={t('help')}
        pill={{ label: t(isOn ? 'on' : 'off'), tone: isOn ? 'good' : 'neutral' }}
        onPress={() => present<undefined>((close) => <LayoutForm close={close} />)}
      />
    </Rows>
  );
}

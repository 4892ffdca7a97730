import { outlookApi } from '@erp/core/api/outlook';
import type { Standing } from '@erp/core/schemas/outlook';
import { promptForm } from '@/components/form';
import { Facts, Section } from '@/components/ui';
import { useBranches, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { outlookText } from '@/i18n/outlook';

function editLevels({ own: { itemId, branchId, ...initial } }: Standing, title: string) {
  const { t } = outlookText;
  const level = {
    type: 'decimal',
    half: true,
    hint: t('blankIsDefault'),
    whenBlank: null,
  } as const;
  return promptForm(outlookApi.setPolicy, {
    title,
    initial,
    fixed: { itemId, branchId },
    fields: ({ followsSuggestion }) => [
      !followsSuggestion && { ...level, name: 'reorderLevel', label: t('reorderLevel') },
      { ...level, name: 'targetLevel', label: t('targetLevel') },
      { name: 'followsSuggestion', type: 'switch', label: t('follow'), hint: t('followHelp') },
      { name: 'alertsOff', type: 'switch', label: t('alertsOff') },
    ],
  });
}

export function LevelsSection({ standing }: { standing: Standing }) {
  const t = useText(outlookText);
  const format = useFormat();
  const title = t('levelsAt', { branch: useBranches().nameOf(standing.branchId) });
  const { own, reorderLevel: level } = standing;
  const source = own.followsSuggestion ? 'followed' : own.reorderLevel ? 'own' : 'item';
  return (
    <Section
      title={title}
      action={{
        label: t('editLevels'),
        access: outlookApi.setPolicy,
        onPress: () => editLevels(standing, title),
      }}
    >
      <Facts
        facts={[
          { label: t('reorderLevel'), value: level ? t(`source.${source}`, { level }) : t('off') },
          { label: t('targetLevel'), value: format.quantity(standing.targetLevel) },
          { label: t('supplier'), value: standing.supplier },
          { label: t('leadTimeDays'), value: standing.leadTimeDays },
          { label: t('packSize'), value: format.quantity(standing.packSize) },
        ]}
      />
    </Section>
  );
}

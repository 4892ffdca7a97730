import type { Standing } from '@erp/core/schemas/outlook';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Remedies } from '@/components/alerts/Remedies';
import { IconButton, Summary, Text, type PillProps } from '@/components/ui';
import { useBranches } from '@/hooks';
import { useText } from '@/i18n';
import { dotted } from '@/i18n/format';
import { itemsText } from '@/i18n/items';
import { LevelsSection } from './LevelsSection';
import { OutlookSection } from './OutlookSection';
import { reasonInWords } from './wording';

export function OpenItem({ itemId }: { itemId: string }) {
  return (
    <IconButton
      icon="tag-outline"
      label={useText(itemsText)('item')}
      onPress={() => router.push(`/items/${itemId}`)}
    />
  );
}

interface StandingViewProps {
  standing: Standing;
  pill?: PillProps;
  status?: string | false;
  /** Leaves the remedies out. */
  settled?: boolean;
  /** Under the reason. */
  children?: ReactNode;
}

/** The reason in words, then the remedies, and then what they rest on. */
export function StandingView({ standing, pill, status, settled, children }: StandingViewProps) {
  const branch = useBranches().nameOf(standing.branchId);
  const keepsStock = standing.verdict !== 'untracked' && standing.verdict !== 'archived';
  return (
    <>
      <Summary title={standing.name} subtitle={dotted(branch, status)} pill={pill}>
        <Text variant="input">{reasonInWords(standing, branch)}</Text>
        {children}
      </Summary>
      {keepsStock && (
        <>
          {!settled && <Remedies standing={standing} />}
          <OutlookSection standing={standing} />
          <LevelsSection standing={standing} />
        </>
      )}
    </>
  );
}

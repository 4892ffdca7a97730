import type { accountsApi, costCentersApi } from '@erp/core/api/accounts';
import { journalsApi } from '@erp/core/api/journals';
import type { Entry } from '@erp/core/schemas/journals';
import { PagedRows } from '@/components/layout';
import { Section } from '@/components/ui';
import { useCan, useFormat, usePages } from '@/hooks';
import { useText } from '@/i18n';
import { accountsText } from '@/i18n/accounts';
import { dotted } from '@/i18n/format';
import { journalTitle, sideOf } from '../journals/wording';

interface EntriesProps {
  endpoint: typeof accountsApi.entries | typeof costCentersApi.entries;
  request: { params: { id: string }; query: { from?: string; to?: string; branchId?: string } };
  /** What else to say of an entry, beside its date. */
  describe: (entry: Entry) => string | null;
}

export function Entries({ endpoint, request, describe }: EntriesProps) {
  const t = useText(accountsText);
  const format = useFormat();
  const opensJournals = useCan()(journalsApi.get);
  return (
    <Section title={t('entries')}>
      <PagedRows
        query={usePages(endpoint, request)}
        emptyText={t('noEntries')}
        row={(entry) => ({
          title: journalTitle(entry),
          subtitle: dotted(format.day(entry.date), describe(entry)),
          ...sideOf(entry),
          href: opensJournals ? `/journals/${entry.journalId}` : undefined,
        })}
      />
    </Section>
  );
}

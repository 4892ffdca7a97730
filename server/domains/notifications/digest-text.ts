import { wordNotice } from '@erp/core/notices/kinds';
import { fillIn, inDirectionOf, type Language } from '@erp/core/notices/wording';
import { movesStock } from '@erp/core/permissions';
import { desc, gt, notInArray } from 'drizzle-orm';
import type { Mail } from '../../adapters/mail';
import { alerts, items, notifications } from '../../db/schema';
import { isUnresolved } from '../alerts/events';
import { selectAlerts } from '../alerts/read';
import { can, findBranch } from '../shared/access';
import type { Context } from '../shared/context';
import { anyOf, own } from '../shared/rows';
import { inInbox, isUnread } from './inbox';

const MAX_LINES = 50;

const texts = {
  en: {
    subject: '{{name}}: your daily summary',
    stock: 'Newly low or out of stock',
    low: '{{name}} at {{branch}}: {{qty}} left, reorder level {{level}}',
    out: '{{name}} at {{branch}}: out of stock',
    messages: 'Unread messages',
    more: 'There are more in the app.',
    footer: 'To stop this email, open the inbox in the app and then its settings.',
  },
  ar: {
    subject: '{{name}}: ملخصك اليومي',
    stock: 'أصناف انخفضت أو نفدت حديثًا',
    low: '{{name}} في {{branch}}: المتبقي {{qty}}، وحد إعادة الطلب {{level}}',
    out: '{{name}} في {{branch}}: نفد',
    messages: 'رسائل غير مقروءة',
    more: 'يوجد المزيد في التطبيق.',
    footer: 'لإيقاف هذه الرسالة افتح الوارد في التطبيق ثم إعداداته.',
  },
};

interface Reader {
  email: string;
  language: Language;
  mutedBranchIds: string[];
  sentAt: string | null;
}

async function newAlerts(ctx: Context, { language, mutedBranchIds, sentAt }: Reader) {
  if (!can(ctx, ...movesStock)) return [];
  const heard = ctx.member.branchIds.filter((id) => !mutedBranchIds.includes(id));
  const isNew = sentAt ? gt(alerts.raisedAt, sentAt) : undefined;
  const found = await selectAlerts(ctx)
    .where(own(ctx, alerts, isUnresolved, anyOf(alerts.branchId, heard), isNew))
    .orderBy(desc(alerts.severity), alerts.branchId, items.searchText)
    .limit(MAX_LINES + 1);
  return found.map(({ severity, name, qty, reorderLevel: level, branchId }) =>
    fillIn(inDirectionOf(language, texts[language][severity]), {
      name,
      qty,
      level,
      branch: findBranch(ctx, branchId).name,
    }),
  );
}

async function newMessages(ctx: Context, { language, sentAt }: Reader) {
  const isNew = sentAt ? gt(notifications.at, sentAt) : undefined;
  const found = await ctx.db
    .select()
    .from(notifications)
    .where(inInbox(ctx, isUnread, isNew, notInArray(notifications.kind, ['low_stock'])))
    .orderBy(desc(notifications.at))
    .limit(MAX_LINES + 1);
  return found.map((message) => wordNotice(message, language).title);
}

/** What is new since the member's last digest. With nothing new there is no mail. */
export async function writeDigest(ctx: Context, reader: Reader): Promise<Mail | undefined> {
  const words = texts[reader.language];
  const section = (heading: string, lines: string[]) => {
    const shown = lines.map((line, index) => (index < MAX_LINES ? `- ${line}` : words.more));
    return lines.length > 0 ? [[heading, ...shown].join('\n')] : [];
  };
  const sections = [
    ...section(words.stock, await newAlerts(ctx, reader)),
    ...section(words.messages, await newMessages(ctx, reader)),
  ];
  if (sections.length === 0) return undefined;
  return {
    to: reader.email,
    subject: fillIn(words.subject, { name: ctx.business.name }),
    text: [...sections, words.footer].join('\n\n'),
  };
}

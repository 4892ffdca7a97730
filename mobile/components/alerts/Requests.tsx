import { transferRequestsApi as requestsApi } from '@erp/core/api/alerts';
import type { ReplyOf } from '@erp/core/api/endpoint';
import { dec } from '@erp/core/money';
import type { TransferRequest } from '@erp/core/schemas/alerts';
import { DetailScreen } from '@/components/layout';
import { Actions, Button, Facts, Notice, Row, Rows, Summary, toast } from '@/components/ui';
import { useApiQuery, useBranches, useCan, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { alertsText } from '@/i18n/alerts';
import { commonText } from '@/i18n/common';
import { write } from '@/services/api';

const statusTones = {
  pending: 'warning',
  accepted: 'good',
  declined: 'bad',
  withdrawn: 'neutral',
} as const;

function useWithNames() {
  const { nameOf } = useBranches();
  return (request: TransferRequest) => ({
    ...request,
    from: nameOf(request.fromBranchId),
    to: nameOf(request.toBranchId),
  });
}

const send = async (id: string) =>
  toast.success(alertsText.t('sent', await write(requestsApi.accept, { params: { id } })));

export function RequestsToAnswer({ branchId }: { branchId?: string }) {
  const t = useText(alertsText);
  const withNames = useWithNames();
  const enabled = useCan()(requestsApi.list);
  const { data } = useApiQuery(
    requestsApi.list,
    { query: { branchId, toAnswer: true, limit: 10 } },
    { enabled },
  );
  return (
    <Rows>
      {data?.items.map((request) => (
        <Row
          key={request.id}
          title={request.name}
          subtitle={t('asksFor', withNames(request))}
          href={`/stock/requests/${request.id}`}
          trailing={<Button small label={t('send', request)} onPress={() => send(request.id)} />}
        />
      ))}
    </Rows>
  );
}

function Answers({ request }: { request: ReplyOf<typeof requestsApi.get> }) {
  const t = useText(alertsText);
  const values = useWithNames()(request);
  const mine = useBranches().mine.map(({ id }) => id);
  const { id, qty, canSend } = request;
  const atSource = mine.includes(request.fromBranchId);
  const hasSome = dec(canSend).gt(0);
  return (
    <>
      {dec(canSend).lt(qty) && (
        <Notice tone="warning" text={t(hasSome ? 'sparesLess' : 'sparesNone', values)} />
      )}
      {atSource && hasSome && (
        <Button label={t('send', { qty: canSend })} onPress={() => send(id)} />
      )}
      <Actions
        actions={[
          atSource && {
            label: t('decline'),
            onPress: () => write(requestsApi.decline, { params: { id } }),
          },
          mine.includes(request.toBranchId) && {
            label: t('withdraw'),
            onPress: () => write(requestsApi.withdraw, { params: { id } }),
          },
        ]}
      />
    </>
  );
}

export function RequestDetail({ id }: { id: string }) {
  const t = useText(alertsText);
  const format = useFormat();
  const withNames = useWithNames();
  return (
    <DetailScreen title={t('request')} query={useApiQuery(requestsApi.get, { params: { id } })}>
      {(request) => {
        const { status, sourceQty, canSend } = request;
        const pending = status === 'pending';
        return (
          <>
            <Summary
              title={request.name}
              subtitle={t('asksFor', withNames(request))}
              pill={{ label: t(`request.${status}`), tone: statusTones[status] }}
            />
            <Facts
              facts={[
                { label: t('heldAt', withNames(request)), value: format.quantity(sourceQty) },
                pending && {
                  label: t('leftAfter'),
                  value: format.quantity(dec(sourceQty).minus(canSend)),
                },
                { label: t('askedBy'), value: request.byName },
                { label: commonText.t('date'), value: format.instant(request.at) },
              ]}
            />
            {pending && <Answers request={request} />}
          </>
        );
      }}
    </DetailScreen>
  );
}

import { alertsApi, transferRequestsApi as requestsApi } from '@erp/core/api/alerts';
import { listAtRisk } from '../domains/alerts/at-risk';
import { getAlert, listAlerts, listShortages } from '../domains/alerts/read';
import {
  acceptRequest,
  declineRequest,
  getRequest,
  listRequests,
  requestTransfer,
  withdrawRequest,
} from '../domains/alerts/requests';
import { acknowledgeAlert, snoozeAlert } from '../domains/alerts/respond';
import { transferForAlert } from '../domains/alerts/transfers';
import { route, steppedRoute } from '../http/route';

export const alertRoutes = [
  route(alertsApi.list, (ctx, { query }) => listAlerts(ctx, query)),
  steppedRoute(alertsApi.atRisk, (caller, { query }) => listAtRisk(caller, query)),
  route(alertsApi.history, (ctx, { query }) => listShortages(ctx, query)),
  route(alertsApi.get, (ctx, { params }) => getAlert(ctx, params.id)),
  route(alertsApi.acknowledge, (ctx, { params }) => acknowledgeAlert(ctx, params.id)),
  route(alertsApi.snooze, (ctx, { params, body }) => snoozeAlert(ctx, params.id, body)),
  route(alertsApi.transfer, (ctx, { params, body }) => transferForAlert(ctx, params.id, body)),
  route(alertsApi.request, (ctx, { params, body }) => requestTransfer(ctx, params.id, body)),
  route(requestsApi.list, (ctx, { query }) => listRequests(ctx, query)),
  route(requestsApi.get, (ctx, { params }) => getRequest(ctx, params.id)),
  route(requestsApi.accept, (ctx, { params, body }) => acceptRequest(ctx, params.id, body.id)),
  route(requestsApi.decline, (ctx, { params }) => declineRequest(ctx, params.id)),
  route(requestsApi.withdraw, (ctx, { params }) => withdrawRequest(ctx, params.id)),
];

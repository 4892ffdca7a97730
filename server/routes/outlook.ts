import { outlookApi } from '@erp/core/api/outlook';
import { listOutlook } from '../domains/outlook/outlook';
import { setPolicies } from '../domains/outlook/bulk-policies';
import { setPolicy } from '../domains/outlook/policies';
import { getStanding } from '../domains/outlook/standing';
import { acceptSuggestions } from '../domains/outlook/suggestions';
import { route, steppedRoute } from '../http/route';

export const outlookRoutes = [
  steppedRoute(outlookApi.list, (caller, { query }) => listOutlook(caller, query)),
  route(outlookApi.standing, (ctx, { params, query }) =>
    getStanding(ctx, { itemId: params.id, ...query }),
  ),
  route(outlookApi.setPolicy, (ctx, { body }) => setPolicy(ctx, body)),
  steppedRoute(outlookApi.setPolicies, (caller, { body }) => setPolicies(caller, body)),
  steppedRoute(outlookApi.acceptSuggestions, (caller, { body }) => acceptSuggestions(caller, body)),
];

import { systemApi } from '@erp/core/api/system';
import { checkHealth } from '../domains/shared/health';
import { streamEvents } from '../http/event-stream';
import { publicRoute, steppedRoute } from '../http/route';

export const systemRoutes = [
  publicRoute(systemApi.health, checkHealth),
  steppedRoute(systemApi.events, (caller, _input, { response }) => streamEvents(caller, response)),
];

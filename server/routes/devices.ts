import { devicesApi } from '@erp/core/api/devices';
import { endSession } from '../domains/auth/sessions';
import { getDevice, listDevices } from '../domains/devices/devices';
import { steppedRoute } from '../http/route';

export const deviceRoutes = [
  steppedRoute(devicesApi.list, ({ step, session }, { query }) =>
    step((ctx) => listDevices(ctx, session, query)),
  ),
  steppedRoute(devicesApi.get, ({ step, session }, { params }) =>
    step((ctx) => getDevice(ctx, session, params.id)),
  ),
  steppedRoute(devicesApi.signOut, async ({ step, session, services }, { params }) =>
    endSession(services, await step((ctx) => getDevice(ctx, session, params.id))),
  ),
];

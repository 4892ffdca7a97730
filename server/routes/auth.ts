import { authApi, meApi } from '@erp/core/api/auth';
import { sendCode } from '../domains/auth/codes';
import { endSession, refreshSession } from '../domains/auth/sessions';
import { getProfile, signIn, switchBusiness } from '../domains/auth/sign-in';
import { updateOwnMembership } from '../domains/members/members';
import { publicRoute, route, userRoute } from '../http/route';

export const authRoutes = [
  publicRoute(authApi.sendCode, (services, { body }, { request }) =>
    sendCode(services, body.email, request.ip ?? ''),
  ),
  publicRoute(authApi.verify, (services, { body }) => signIn(services, body)),
  publicRoute(authApi.refresh, (services, { body }) => refreshSession(services, body.refreshToken)),
  userRoute(authApi.signOut, endSession),
  userRoute(authApi.switchBusiness, (services, session, { body }) =>
    switchBusiness(services, session, body.businessId),
  ),
  userRoute(meApi.get, getProfile),
  route(meApi.rename, (ctx, { body }) => updateOwnMembership(ctx, body)),
  route(meApi.leave, (ctx) => updateOwnMembership(ctx, { status: 'removed' })),
];

import { notificationsApi } from '@erp/core/api/notifications';
import {
  countUnread,
  getNotification,
  listNotifications,
  markAllRead,
  markRead,
} from '../domains/notifications/inbox';
import { changePreferences, getPreferences } from '../domains/notifications/preferences';
import { route, steppedRoute } from '../http/route';

export const notificationRoutes = [
  route(notificationsApi.list, (ctx, { query }) => listNotifications(ctx, query)),
  route(notificationsApi.unread, (ctx) => countUnread(ctx)),
  steppedRoute(notificationsApi.preferences, async ({ step, services }) => ({
    ...(await step(getPreferences)),
    sendsMail: Boolean(services.settings.smtpUrl),
  })),
  route(notificationsApi.changePreferences, (ctx, { body }) => changePreferences(ctx, body)),
  route(notificationsApi.get, (ctx, { params }) => getNotification(ctx, params.id)),
  route(notificationsApi.markRead, (ctx, { params }) => markRead(ctx, params.id)),
  route(notificationsApi.markAllRead, (ctx) => markAllRead(ctx)),
];

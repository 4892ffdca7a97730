import { action, done, pageOf } from '../schemas/common';
import {
  notification,
  notificationPreferences,
  notificationQuery,
  offeredPreferences,
  unreadCount,
} from '../schemas/notifications';
import { endpoint } from './endpoint';

export const notificationsApi = {
  list: endpoint({
    method: 'GET',
    path: '/notifications',
    summary: "The caller's inbox, newest first",
    access: 'member',
    query: notificationQuery,
    reply: pageOf(notification),
    topics: ['notifications'],
  }),
  unread: endpoint({
    method: 'GET',
    path: '/notifications/unread',
    summary: 'How many messages are unread, counted up to 100',
    access: 'member',
    reply: unreadCount,
    topics: ['notifications'],
  }),
  preferences: endpoint({
    method: 'GET',
    path: '/notifications/preferences',
    summary: 'How the caller wants to be told',
    access: 'member',
    reply: offeredPreferences,
    topics: ['notifications'],
  }),
  changePreferences: endpoint({
    method: 'PATCH',
    path: '/notifications/preferences',
    summary: 'Choose branches, channels and quiet hours',
    access: 'member',
    body: notificationPreferences.partial(),
    reply: notificationPreferences,
  }),
  get: endpoint({
    method: 'GET',
    path: '/notifications/:id',
    summary: 'One message',
    access: 'member',
    reply: notification,
    topics: ['notifications'],
  }),
  markRead: endpoint({
    method: 'POST',
    path: '/notifications/:id/read',
    summary: 'Mark a message as read',
    access: 'member',
    body: action,
    reply: notification,
  }),
  markAllRead: endpoint({
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark the whole inbox as read',
    access: 'member',
    body: action,
    reply: done,
  }),
};

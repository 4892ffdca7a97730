import { itemsApi } from '@erp/core/api/items';
import { notificationsApi } from '@erp/core/api/notifications';
import { outlookApi } from '@erp/core/api/outlook';
import { authApi } from '@erp/core/api/auth';
import { businessApi } from '@erp/core/api/business';
import { screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { v4 as newId } from 'uuid';
import { call, write } from '@/services/api';
import { workingBranchId } from '@/services/branches';
import { raiseNewMessages } from '@/services/inbox';
import { openApp, signIn } from './support/app';
import '../index';

jest.mock('expo-router/entry', () => ({}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: {},
  registerTaskAsync: async () => {},
}));

const [[, poll]] = defineTask.mock.calls;
const shown = () =>
  Notifications.scheduleNotificationAsync.mock.calls.map(([{ content }]) => content);
const titles = () => shown().map(({ title }) => title);
const prefer = (body) => write(notificationsApi.changePreferences, { body });

async function runOutOf(...names) {
  for (const name of names) {
    const { id: itemId } = await write(itemsApi.create, { body: { name, price: 1 } });
    await write(outlookApi.setPolicy, {
      body: { itemId, branchId: workingBranchId(), reorderLevel: 2 },
    });
  }
}

beforeEach(async () => {
  await signIn();
  const email = `${newId()}@shop.example`;
  await call(authApi.sendCode, { body: { email } });
  const tokens = await call(authApi.verify, { body: { email, code: '000000' } });
  await signIn(tokens);
  await write(businessApi.create, { body: { name: 'Shop', currency: 'USD', branchName: 'Main' } });
  await signIn(tokens);
  await raiseNewMessages();
  Notifications.scheduleNotificationAsync.mockClear();
});

test('a background poll raises a notification once, and tapping it opens the alert', async () => {
  await runOutOf('Rice');
  await Promise.all([poll(), raiseNewMessages()]);
  expect(titles()).toEqual(['Rice is out of stock at Main']);

  const [content] = shown();
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content } },
  });
  await openApp();
  await screen.findByText(/None is left at Main/, {}, { timeout: 30_000 });
  expect(await call(notificationsApi.unread)).toEqual({ count: 0 });
});

test('quiet hours hold messages back, and many come as one', async () => {
  const hour = new Date().getHours();
  await prefer({ quietHours: { from: (hour + 23) % 24, to: (hour + 2) % 24 } });
  await runOutOf('A', 'B', 'C', 'D');
  await poll();
  expect(titles()).toEqual([]);

  await prefer({ quietHours: { from: (hour + 2) % 24, to: hour } });
  await poll();
  expect(titles()).toEqual(['4 new messages']);
});

test('with notifications turned off, the message is only in the inbox', async () => {
  await prefer({ phone: false });
  await runOutOf('Rice');
  await poll();
  expect(titles()).toEqual([]);
  expect(await call(notificationsApi.unread)).toEqual({ count: 1 });
});

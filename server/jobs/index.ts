import { forgetExpiredSignIns } from '../domains/auth/expiry';
import { sendDueReminders } from '../domains/debts/reminders';
import type { Job } from './job';

export const jobs: Job[] = [
  { name: 'payment reminders', run: sendDueReminders },
  { name: 'expired sign-ins', run: forgetExpiredSignIns },
  { name: 'database upkeep', run: ({ engine }) => engine.maintain() },
];

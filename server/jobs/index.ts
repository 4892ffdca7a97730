import { forgetExpiredSignIns } from '../domains/auth/expiry';
import type { Job } from './job';

export const jobs: Job[] = [
  { name: 'expired sign-ins', run: forgetExpiredSignIns },
  { name: 'database upkeep', run: ({ engine }) => engine.maintain() },
];

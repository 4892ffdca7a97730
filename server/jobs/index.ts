import { purgeDueBusinesses } from '../domains/deletion/purge';
import { forgetExpiredSignIns } from '../domains/auth/expiry';
import { sendDueReminders } from '../domains/debts/reminders';
import { forgetOldImports } from '../domains/imports/progress';
import { dropUnusedPhotos } from '../domains/media/photos';
import { remindOfCheckIns } from '../domains/performance/plans';
import { tendCycles } from '../domains/reviews/cycles';
import { alertJobs } from './alerts';
import { businessJob, dailyJob, type Job } from './job';

export const jobs: Job[] = [
  { name: 'payment reminders', run: sendDueReminders },
  businessJob('review cycles', tendCycles),
  dailyJob('plan check-ins', remindOfCheckIns),
  dailyJob('old imports', forgetOldImports),
  dailyJob('unused photos', dropUnusedPhotos),
  ...alertJobs,
  { name: 'expired sign-ins', run: forgetExpiredSignIns },
  { name: 'purge', run: purgeDueBusinesses },
  { name: 'database upkeep', run: ({ engine }) => engine.maintain() },
];

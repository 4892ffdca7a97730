import { endSnoozes } from '../domains/alerts/respond';
import { sendDigests } from '../domains/notifications/digest';
import { forgetOldMessages } from '../domains/notifications/inbox';
import { chaseLateOrders } from '../domains/orders/expected';
import { renewForecasts } from '../domains/outlook/suggestions';
import { perform } from '../domains/shared/context';
import { dailyJob, forEachBusiness, type Job } from './job';

export const alertJobs: Job[] = [
  dailyJob('ended snoozes', endSnoozes),
  dailyJob('late orders', chaseLateOrders),
  dailyJob('old messages', forgetOldMessages),
  {
    name: 'forecasts',
    run: (services) =>
      forEachBusiness(services, (premises) =>
        renewForecasts(premises, (work) => perform(services, premises, work)),
      ),
  },
  {
    name: 'daily emails',
    run: (services) => forEachBusiness(services, (premises) => sendDigests(services, premises)),
  },
];

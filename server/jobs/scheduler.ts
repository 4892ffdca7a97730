import { Cron } from 'croner';
import { loggable } from '../http/errors';
import type { Services } from '../services';
import type { Job } from './job';

/** Runs every job now and each minute. Returns the function that stops them after the current one. */
export function startJobs(services: Services, jobs: Job[]): () => Promise<void> {
  let round = Promise.resolve();

  async function runAll() {
    for (const job of jobs) {
      if (cron.isStopped()) return;
      await job.run(services).catch((error: unknown) => {
        services.log.error({ fault: loggable(error), job: job.name }, 'A job failed');
      });
    }
  }

  const cron: Cron = new Cron('* * * * *', { protect: true }, () => (round = runAll()));
  void cron.trigger();
  return () => {
    cron.stop();
    return round;
  };
}

import { answerParent } from '../../child-process';
import { Failure } from '../../failure';
import { planFile, type FileJob, type FilePlan } from './plan-file';

/** An error loses its class on the way to the parent, so a refusal travels as data. */
export type PlanAnswer = FilePlan | Pick<Failure, 'status' | 'reply'>;

answerParent((job: FileJob): Promise<PlanAnswer> =>
  planFile(job).catch((error: unknown) => {
    if (error instanceof Failure) return { status: error.status, reply: error.reply };
    throw error;
  }),
);

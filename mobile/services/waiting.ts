export const pause = (ms: number) => new Promise<void>((resolve) => setTimeout(resolve, ms));

/** The work's result, or undefined if it takes longer. The work itself goes on. */
export function within<Result>(ms: number, work: Promise<Result>) {
  return new Promise<Result | undefined>((resolve, reject) => {
    const timer = setTimeout(() => resolve(undefined), ms);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Runs the jobs given to it one after another. */
export function takeTurns() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(job: () => Promise<Result>) => {
    const turn = last.then(job);
    last = turn.catch(() => {});
    return turn;
  };
}

/** One run at a time. All calls made during a run share the next one. */
export function coalesce(job: () => Promise<void>) {
  const inTurn = takeTurns();
  let next: Promise<void> | undefined;
  return () =>
    (next ??= inTurn(() => {
      next = undefined;
      return job();
    }));
}

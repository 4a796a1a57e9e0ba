/** Runs asynchronous jobs one at a time. A rejection reaches only its own caller. */
export function createSerialQueue() {
  let lastJob = Promise.resolve();

  return {
    runJob(job) {
      lastJob = lastJob.then(job, job);
      return lastJob;
    },
  };
}

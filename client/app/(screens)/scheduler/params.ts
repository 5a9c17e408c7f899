export type SchedulerParams = {
  Scheduler: undefined;
};

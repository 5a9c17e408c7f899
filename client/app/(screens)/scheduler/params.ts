export type SchedulerParams = {
  Scheduler: { date?: string; span?: string; by?: string } | undefined;
};

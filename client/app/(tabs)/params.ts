export type TabsParams = {
  Home: undefined;
  ActiveJob: undefined;
  RestLog: undefined;
  More: undefined;
  Dashboard: undefined;
  Scheduler: { date?: string; span?: string; by?: string } | undefined;
  Jobs:
    Partial<Record<"view" | "status" | "search" | "driverId" | "from" | "to", string>> | undefined;
  Loads: { list?: "waiting" | "review" } | undefined;
  OfficeMore: undefined;
};

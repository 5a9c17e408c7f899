import { reportFault } from "@/stores/engine";
import { onWorksetChange } from "@/stores/workset";

/** A browser fetches them once it has a driver's records, which keeps them out of the first load. */
export function startShiftServices(): void {
  const stopWaiting = onWorksetChange((workset) => {
    if (!workset) return;
    stopWaiting();
    import("./start").then(
      (services) => services.startShiftServices(),
      (fault: unknown) => {
        reportFault(fault);
        startShiftServices();
      },
    );
  });
}

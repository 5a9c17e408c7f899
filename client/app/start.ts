import { fetchRestOfApp } from "@/device/app-files";
import { restorePreferences } from "@/stores/preferences";
import { restoreSession } from "@/stores/session";
import { startSync } from "@/stores/start-sync";
import { startShiftServices } from "./shift-services";

/** Starts what runs whichever screen is showing. Resolves once the first screen can be chosen. */
export async function startApp(): Promise<void> {
  startSync();
  startShiftServices();
  void fetchRestOfApp();
  await Promise.all([restoreSession(), restorePreferences()]);
}

import { useFonts } from "expo-font";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { startTransition, Suspense, useEffect, useState, type ReactElement } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { fontFiles } from "@/constants/fonts";
import CrashGuard from "./navigation/crash-guard";
import CurrentArea from "./navigation/current-area";
import Opening from "./navigation/opening";
import { startApp } from "./start";

void preventAutoHideAsync();
const starting = startApp();

export default function RootLayout(): ReactElement {
  const [hasFonts, fontFault] = useFonts(fontFiles);
  const [hasStarted, setHasStarted] = useState(false);
  const isReady = hasStarted && (hasFonts || fontFault !== null);

  useEffect(() => {
    // Outside a transition, React holds a lazy area back for 300 ms behind the fallback.
    void starting.finally(() => startTransition(() => setHasStarted(true)));
  }, []);

  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);

  return (
    <SafeAreaProvider>
      <StatusBar style="dark" />
      <CrashGuard>
        <Suspense fallback={<Opening />}>{isReady ? <CurrentArea /> : <Opening />}</Suspense>
      </CrashGuard>
    </SafeAreaProvider>
  );
}

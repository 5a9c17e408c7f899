import { useFonts } from "expo-font";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactElement } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { fontFiles } from "@/constants/fonts";
import { LanguageContext, useLanguage } from "@/locales/i18n";
import CurrentArea from "./areas/current-area";
import CrashGuard from "./navigation/crash-guard";
import { startApp } from "./start";

void preventAutoHideAsync();
const starting = startApp();

export default function RootLayout(): ReactElement {
  const language = useLanguage();
  const [hasFonts, fontFault] = useFonts(fontFiles);
  const [hasStarted, setHasStarted] = useState(false);
  const isReady = hasStarted && (hasFonts || fontFault !== null);

  useEffect(() => {
    void starting.finally(() => setHasStarted(true));
  }, []);

  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);

  return (
    <SafeAreaProvider>
      <StatusBar style="dark" />

      <LanguageContext value={language}>
        <CrashGuard>
          <CurrentArea isReady={isReady} />
        </CrashGuard>
      </LanguageContext>
    </SafeAreaProvider>
  );
}

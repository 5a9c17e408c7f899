import { can } from "@tjd/core/access/roles";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Button from "@/components/Button";
import EmptyState from "@/components/EmptyState";
import Skeleton from "@/components/Skeleton";
import { color, maxWidth, space } from "@/constants/theme";
import { useText } from "@/locales/en/sync";
import { useSyncState } from "@/stores/engine";
import { syncNow, useSyncStatus } from "@/stores/outbox";
import { signOut, useUser } from "@/stores/session";
import BreakWarningStrip from "./break-warning-strip";

function Deactivated(): ReactNode {
  const t = useText();
  const { pending, attention } = useSyncStatus();
  const settled = attention > 0 ? t("gate.notTaken", { count: attention }) : t("gate.allSent");
  const message = pending > 0 ? t("gate.stillSending", { count: pending }) : settled;
  return (
    <>
      <BreakWarningStrip />
      <EmptyState icon="person-off" title={t("gate.deactivated")} message={message} />
    </>
  );
}

/** Holds back the signed-in screens until there are records to show, cached or freshly pulled. */
export default function WorksetGate({ children }: { children: ReactNode }): ReactNode {
  const t = useText();
  const drives = can(useUser(), "drive");
  const loaded = useSyncState((state) => (drives ? state.workset : state.firm) !== null);
  const problem = useSyncState((state) => state.problem);
  const shutOut = useSyncState((state) => state.shutOut);
  if (loaded && !shutOut) return children;
  return (
    <View role="main" style={styles.page}>
      <View style={styles.column}>
        {problem === null && !shutOut ? (
          <Skeleton count={3} />
        ) : (
          <>
            {shutOut ? (
              <Deactivated />
            ) : (
              <EmptyState
                art="offline"
                title={problem ?? undefined}
                message={t("gate.firstTime")}
              />
            )}
            <Button label={t("gate.retry")} onPress={syncNow} />
            <Button label={t("signOut.confirm")} variant="quiet" onPress={signOut} />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: "center", padding: space.md, backgroundColor: color.page },
  column: { gap: space.sm, width: "100%", maxWidth: maxWidth.narrow, alignSelf: "center" },
});

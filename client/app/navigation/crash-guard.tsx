import { reloadAppAsync } from "expo";
import { Component, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import EmptyState from "@/components/EmptyState";
import { color, space } from "@/constants/theme";
import { t } from "@/locales/en/shell";

/** Catches a fault in drawing, and a chunk that did not download, which would leave a blank page. */
export default class CrashGuard extends Component<{ children: ReactNode }, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <View style={styles.page} role="alert">
        <EmptyState
          art="offline"
          title={t("crash.title")}
          message={t("crash.message")}
          action={{ label: t("crash.reload"), onPress: () => reloadAppAsync() }}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: "center", padding: space.xxl, backgroundColor: color.page },
});

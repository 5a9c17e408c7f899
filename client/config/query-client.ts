import { QueryClient } from "@tanstack/react-query";
import { MINUTE } from "@tjd/core/time/units";
import { QUIET_MS } from "@/constants/waits";
import { t } from "@/locales/en/sync";
import { ApiError } from "@/sync/api-error";

const OLD_MS = 2 * MINUTE;

/** With no signal a call fails and says so. By default it would wait in silence. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", retry: false, refetchOnReconnect: true },
    mutations: { networkMode: "always" },
  },
});

// A hung call takes 30 s to fail, and old data would pass as current until then. Marking it as an
// error reaches every reader, and spares them watching `isFetching`, which redraws on each poll.
queryClient.getQueryCache().subscribe((event) => {
  if (event.type !== "updated" || event.action.type !== "fetch") return;
  const { query } = event;
  const { data, dataUpdatedAt } = query.state;
  if (data === undefined || Date.now() - dataUpdatedAt < OLD_MS) return;
  setTimeout(() => {
    if (query.state.error || query.state.dataUpdatedAt !== dataUpdatedAt) return;
    const error = Object.assign(new ApiError("unreachable"), { message: t("error.slow") });
    query.setState({ error });
  }, QUIET_MS);
});

import { QueryClient } from "@tanstack/react-query";

/** With no signal a call fails and says so. By default it would wait in silence. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", retry: false, refetchOnReconnect: true },
    mutations: { networkMode: "always" },
  },
});

import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import EmptyState from "@/components/EmptyState";
import Notice from "@/components/Notice";
import Skeleton, { type SkeletonProps } from "@/components/Skeleton";
import { clock } from "@/device/clock";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/kit";
import type { ApiError } from "@/sync/api-error";

interface ServerDataProps<Data> {
  query: Pick<UseQueryResult<Data, ApiError>, "error" | "dataUpdatedAt"> & {
    data: Data | undefined;
    refetch: () => unknown;
  };
  skeleton?: SkeletonProps;
  children: (data: Data) => ReactNode;
}

export default function ServerData<Data>({
  query,
  skeleton,
  children,
}: ServerDataProps<Data>): ReactNode {
  const t = useText();
  const { ago } = useTimeText();
  const { data, error } = query;
  const retry = { label: t("data.retry"), onPress: () => query.refetch() };

  if (data !== undefined) {
    return (
      <>
        {error && (
          <Notice
            tone="warning"
            icon="cloud-off"
            message={t("data.old", {
              problem: error.message.replace(/\.$/, ""),
              // The query library stamps data by the device's own clock.
              ago: ago(query.dataUpdatedAt - clock.lead()),
            })}
          />
        )}
        {children(data)}
      </>
    );
  }
  if (!error) return <Skeleton {...skeleton} />;
  return error.kind === "unreachable" ? (
    <EmptyState
      art="offline"
      title={error.message}
      message={t("data.unreachableHint")}
      action={retry}
    />
  ) : (
    <EmptyState icon="error" title={t("data.failed")} message={error.message} action={retry} />
  );
}

import { useNavigation } from "@react-navigation/native";
import { awaitsCheck } from "@tjd/core/loads/states";
import { checkLoadIsDue } from "@tjd/core/loads/submission";
import type { ReactNode } from "react";
import Notice from "@/components/Notice";
import { useDriverJob } from "@/hooks/jobs/use-driver-job";
import { useText } from "@/locales/en/loads";
import { useWorkset } from "@/stores/workset";
import { authorityOf } from "@/sync/operations/load-check-payload";
import StateNotice from "./StateNotice";

/** Where a job's load stands, on the driver's Job detail. */
export default function LoadStatus({ jobId }: { jobId: string }): ReactNode {
  const t = useText();
  const navigation = useNavigation();
  const job = useDriverJob(jobId);
  const authority = useWorkset((workset) => authorityOf(workset, jobId));
  if (!job) return null;

  const isOpen = awaitsCheck(job);
  const action = {
    label: t(isOpen ? "status.again" : "status.open"),
    onPress: () => navigation.navigate("LoadCheck", { jobId }),
  };
  return (
    <>
      <StateNotice job={job} action={checkLoadIsDue(job.status) ? undefined : action} />
      {authority && isOpen ? (
        <Notice
          tone="info"
          icon="verified"
          message={t("status.preauthorised", { name: authority.byName })}
        />
      ) : null}
    </>
  );
}

import type { JobSummary } from "@tjd/core/contracts/jobs";
import type { Coordinates } from "@tjd/core/fields/position";
import type { ReactElement } from "react";
import PlacesMap from "@/components/Jobs/PlacesMap";

interface JobMapProps {
  job: Pick<JobSummary, "pickup" | "drop">;
  truck?: Coordinates | null;
  showDriver?: boolean;
}

/** Left out when neither stop has coordinates, as no pin is ever guessed. */
export default function JobMap({ job, showDriver, truck }: JobMapProps): ReactElement | null {
  if (job.pickup.lat === null && job.drop.lat === null) return null;
  return (
    <PlacesMap
      places={[
        { role: "pickup", ...job.pickup },
        { role: "drop", ...job.drop },
      ]}
      showDriver={showDriver}
      truck={truck}
    />
  );
}

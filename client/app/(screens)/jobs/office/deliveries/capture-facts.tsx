import type { Consignment, FailedDelivery, Proof } from "@tjd/core/contracts/deliveries";
import { formatCoordinates } from "@tjd/core/fields/position";
import { describeClockFlag } from "@tjd/core/time/device-clock";
import type { Zone } from "@tjd/core/time/zones";
import type { ReactElement } from "react";
import Facts, { type Fact } from "@/components/Facts";
import FileThumbs from "@/components/Media/FileThumbs";
import Pill from "@/components/Pill";
import { useTimeText } from "@/hooks/time/use-time-text";
import { t as driverText } from "@/locales/en/deliveries";
import { t } from "@/locales/en/deliveries-office";
import { t as jobText } from "@/locales/en/jobs-office";

type Capture = Proof | FailedDelivery;

function whereOf({ lat, lng, accuracyM }: Capture): string {
  if (lat === null || lng === null) return jobText("event.noPosition");
  const coordinates = formatCoordinates({ lat, lng });
  if (accuracyM === null) return coordinates;
  return t("capture.accuracy", { coordinates, metres: Math.round(accuracyM) });
}

interface CaptureFactsProps {
  capture: Capture;
  zone: Zone;
  /** Shown ahead of the facts that every capture has. */
  first?: Fact[];
}

export default function CaptureFacts({
  capture,
  zone,
  first = [],
}: CaptureFactsProps): ReactElement {
  const { dateTime } = useTimeText(zone);
  const received = dateTime(capture.receivedAt);
  // A server from the first release sends none.
  const { dropAddress, carrierName, driverName, regos } = (capture.consignment ??
    {}) as Partial<Consignment>;
  return (
    <>
      {capture.enteredByOffice && <Pill label={jobText("event.byOffice")} tone="warning" />}
      {capture.clockFlag && <Pill label={describeClockFlag(capture, received)} tone="warning" />}
      <Facts
        items={[
          ...first,
          { label: driverText("proof.note"), value: capture.note },
          { label: t("capture.at"), value: dateTime(capture.at) },
          { label: t("capture.drop"), value: dropAddress },
          { label: t("capture.by"), value: capture.byName },
          { label: t("capture.driver"), value: capture.enteredByOffice ? driverName : null },
          { label: t("capture.carrier"), value: carrierName },
          { label: t("capture.units"), value: regos?.join(" + ") },
          { label: t("capture.where"), value: capture.enteredByOffice ? null : whereOf(capture) },
        ]}
      />
      {capture.photoKeys.length > 0 && (
        <FileThumbs label={driverText("proof.photos")} files={capture.photoKeys} />
      )}
    </>
  );
}

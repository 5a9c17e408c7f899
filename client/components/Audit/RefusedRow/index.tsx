import type { RefusedRecord } from "@tjd/core/contracts/audit";
import { refusedContents, refusedTitle } from "@tjd/core/refused-records/contents";
import { describeClockFlag } from "@tjd/core/time/device-clock";
import type { Zone } from "@tjd/core/time/zones";
import type { ReactElement, ReactNode } from "react";
import Facts from "@/components/Facts";
import FeedRow from "@/components/FeedRow";
import FileThumbs from "@/components/Media/FileThumbs";
import Pill from "@/components/Pill";
import { useFirmZone } from "@/hooks/time/use-firm-zone";
import { useTimeText } from "@/hooks/time/use-time-text";
import { dotted } from "@/utils/dotted";

interface RefusedRowProps {
  record: RefusedRecord;
  zone?: Zone;
  children?: ReactNode;
}

/** One refused record of any kind, with all that it holds. */
export default function RefusedRow({ record, zone, children }: RefusedRowProps): ReactElement {
  const firmZone = useFirmZone();
  const { dateTime } = useTimeText(zone);
  const title = refusedTitle(record);
  return (
    <FeedRow
      icon="block"
      tone="warning"
      title={title}
      body={record.reason}
      time={dotted([dateTime(record.at), record.userName])}
    >
      {record.clockFlag && (
        <Pill label={describeClockFlag(record, dateTime(record.receivedAt))} tone="warning" />
      )}
      <Facts items={refusedContents(record, zone ?? firmZone)} />
      {record.fileKeys.length > 0 && <FileThumbs label={title} files={record.fileKeys} small />}
      {children}
    </FeedRow>
  );
}

import type { DriverJob, Place } from "@tjd/core/contracts/jobs";
import type { OfferedJob } from "@tjd/core/contracts/partners";
import { formatPhone } from "@tjd/core/fields/identifiers";
import { openURL } from "expo-linking";
import type { ReactElement } from "react";
import Button from "@/components/Button";
import Card from "@/components/Card";
import Divider from "@/components/Divider";
import Icon, { type IconName } from "@/components/Icon";
import Row from "@/components/Row";
import Stack from "@/components/Stack";
import Text from "@/components/Text";
import { useSpanText } from "@/hooks/jobs/use-span-text";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/jobs";

interface StopProps {
  icon: IconName;
  title: string;
  place: Place;
  when: string;
  contactName?: string;
  contactPhone?: string;
}

function Stop({
  icon,
  title,
  place,
  when,
  contactName = "",
  contactPhone = "",
}: StopProps): ReactElement {
  const t = useText();
  return (
    <Row align="start">
      <Icon name={icon} />
      <Stack gap="xs" grow>
        <Text size="caption" tone="muted" weight="semibold">
          {title}
        </Text>
        <Text size="lead" weight="semibold">
          {place.address}
        </Text>
        <Text numeric>{when}</Text>
        {contactName !== "" && <Text tone="muted">{contactName}</Text>}
        {contactPhone !== "" && (
          <Button
            label={t("stop.ring", { phone: formatPhone(contactPhone) })}
            icon="call"
            variant="secondary"
            size="small"
            fit
            onPress={() => openURL(`tel:${contactPhone}`)}
          />
        )}
      </Stack>
    </Row>
  );
}

interface JobStopsProps {
  job: OfferedJob & Partial<DriverJob>;
}

/** Where and when a job is picked up and dropped, and whom to ring there. */
export default function JobStops({ job }: JobStopsProps): ReactElement {
  const t = useText();
  const span = useSpanText(job.timezone);
  const { dateTime } = useTimeText(job.timezone);
  const { windowStart, pickupBy, deliverFrom, windowEnd } = job;
  return (
    <Card>
      <Stop
        icon="trip-origin"
        title={t("stop.pickup")}
        place={job.pickup}
        when={
          pickupBy ? span(windowStart, pickupBy) : t("stop.from", { at: dateTime(windowStart) })
        }
        contactName={job.pickupContactName}
        contactPhone={job.pickupContactPhone}
      />
      <Divider />
      <Stop
        icon="place"
        title={t("stop.drop")}
        place={job.drop}
        when={
          deliverFrom ? span(deliverFrom, windowEnd) : t("stop.by", { at: dateTime(windowEnd) })
        }
        contactName={job.dropContactName}
        contactPhone={job.dropContactPhone}
      />
    </Card>
  );
}

import type { ReactNode } from "react";
import Accordion from "@/components/Accordion";
import Card from "@/components/Card";
import Columns from "@/components/Columns";
import Divider from "@/components/Divider";
import Facts from "@/components/Facts";
import FeedRow from "@/components/FeedRow";
import IconText from "@/components/IconText";
import Logo from "@/components/Logo";
import Meter from "@/components/Meter";
import Pill from "@/components/Pill";
import Row from "@/components/Row";
import Section from "@/components/Section";
import Stack from "@/components/Stack";
import Table, { type Column } from "@/components/Table";
import Text from "@/components/Text";
import { tones, type Tone } from "@/constants/theme";
import { typeScale, type TextSize } from "@/constants/typography";
import { toast } from "@/stores/toast";

const JOBS = [
  { customer: "Nguyễn Fresh Produce and Cold Storage Pty Ltd", driver: "Mei Tran", kg: "12,400" },
  { customer: "Darling Downs Grain", driver: "Harjit Singh", kg: "980" },
];

const COLUMNS: Column<(typeof JOBS)[number]>[] = [
  { title: "Customer", cell: (job) => job.customer, weight: 2 },
  { title: "Driver", cell: (job) => job.driver },
  { title: "Weight (kg)", cell: (job) => job.kg, align: "right" },
  { title: "Status", cell: () => <Pill label="Scheduled" tone="info" />, corner: true },
];

const opened = (): void => toast.success("Opened");

export default function Content(): ReactNode {
  return (
    <>
      <Columns>
        <Section title="Type and status" right={<Logo />}>
          {(Object.keys(typeScale) as TextSize[]).map((size) => (
            <Text key={size} size={size}>
              {size}
            </Text>
          ))}
          <Divider label="or" />
          <Row wrap>
            {(Object.keys(tones) as Tone[]).map((tone) => (
              <Pill key={tone} label={tone} tone={tone} />
            ))}
          </Row>
        </Section>
        <Section title="Cards" hint="Filled for list items, outlined for a panel.">
          <Card
            title="1. Darling Downs Grain"
            right={<Pill label="In transit" tone="brand" />}
            onPress={opened}
          >
            <IconText icon="trip-origin" weight="semibold">
              12 Ipswich Rd, Rocklea QLD
            </IconText>
            <IconText icon="place" weight="semibold">
              88 Taylor St, Toowoomba QLD
            </IconText>
            <IconText icon="schedule" size="caption" tone="muted">
              08:00 to 12:30
            </IconText>
          </Card>
          <Card variant="outlined" title="This shift">
            <Meter
              label="Work since last rest"
              value={290}
              max={315}
              tone="warning"
              status="25 min left"
            />
            <Facts
              items={[
                { label: "Vehicle", value: "XQ42KD" },
                {
                  label: "Location",
                  value: <Pill label="No GPS" tone="warning" icon="location-off" />,
                },
              ]}
            />
          </Card>
        </Section>
      </Columns>
      <Table
        label="Jobs"
        rows={JOBS}
        rowKey={(job) => job.customer}
        columns={COLUMNS}
        onRowPress={opened}
        onMore={opened}
      />
      <Stack gap="none">
        <FeedRow
          icon="error"
          tone="danger"
          title="Shift blocked"
          body="Mei Tran failed Brakes on XQ42KD."
          time="2 min ago"
          unread
          onPress={opened}
        />
        <FeedRow
          icon="badge"
          title="Licence expires in 12 days"
          time="Yesterday"
          right={<Pill label="Due soon" tone="warning" />}
        />
      </Stack>
      <Accordion title="Notifications" icon="notifications" startOpen>
        <Text>Anything can go inside.</Text>
      </Accordion>
    </>
  );
}

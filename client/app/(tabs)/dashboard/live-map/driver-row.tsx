import { useNavigation } from "@react-navigation/native";
import { formatCoordinates } from "@tjd/core/fields/position";
import type { ReactNode } from "react";
import TimeLeftPill from "@/components/Fatigue/TimeLeftPill";
import FeedRow from "@/components/FeedRow";
import IconButton from "@/components/IconButton";
import Pill from "@/components/Pill";
import Row from "@/components/Row";
import Text from "@/components/Text";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText as useGpsText } from "@/locales/en/gps";
import { useText } from "@/locales/en/gps-office";
import { dotted } from "@/utils/dotted";
import type { LiveDriver } from "./describe";

const SIGNAL_TONES = { live: "brand", no_gps: "warning", no_contact: "neutral" } as const;

interface DriverRowProps {
  driver: LiveDriver;
  selected: boolean;
  onSelect(): void;
}

/** A marker's facts as text. */
export default function DriverRow({ driver, selected, onSelect }: DriverRowProps): ReactNode {
  const t = useText();
  const gpsText = useGpsText();
  const navigation = useNavigation();
  const { ago } = useTimeText();
  const { shiftId, driverName, vehicleRego, position, contactAt, signal, fatigueStatus } = driver;

  const speedKmh = signal.kind === "live" ? (position?.speedKmh ?? null) : null;
  const facts = [
    position ? t("live.position", { age: ago(position.at) }) : t("live.noPosition"),
    speedKmh !== null && t("live.speed", { kmh: Math.round(speedKmh) }),
    signal.kind === "no_gps" && gpsText(`cause.${signal.cause}`),
    signal.kind === "no_contact" && contactAt && t("live.lastHeard", { age: ago(contactAt) }),
  ];

  return (
    <FeedRow
      title={t("live.who", { name: driverName, rego: vehicleRego })}
      unread={selected}
      onPress={position ? onSelect : undefined}
      right={
        <IconButton
          icon="route"
          label={t("live.trail", { name: driverName })}
          onPress={() => navigation.navigate("Trail", { shiftId })}
        />
      }
    >
      <Row gap="xs" wrap>
        <Pill label={t(`live.${signal.kind}`)} tone={SIGNAL_TONES[signal.kind]} />
        {fatigueStatus?.state === "break" && <Pill label={t("live.onBreak")} tone="info" />}
        {fatigueStatus && <TimeLeftPill fatigueStatus={fatigueStatus} />}
      </Row>
      <Text size="caption" tone="muted" numeric>
        {dotted(facts)}
        {position && `\n${formatCoordinates(position)}`}
      </Text>
    </FeedRow>
  );
}

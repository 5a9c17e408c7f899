import type { Trail } from "@tjd/core/contracts/gps";
import { formatCoordinates } from "@tjd/core/fields/position";
import { useMemo, useState, type ReactNode } from "react";
import Columns from "@/components/Columns";
import EmptyState from "@/components/EmptyState";
import FeedRow from "@/components/FeedRow";
import JobStatusPill from "@/components/Jobs/JobStatusPill";
import Map from "@/components/Map";
import SideList from "@/components/Map/side-list";
import { useStreets } from "@/components/Map/use-streets";
import Pill from "@/components/Pill";
import Section from "@/components/Section";
import Stack from "@/components/Stack";
import Text from "@/components/Text";
import { useLayout } from "@/hooks/layout/use-layout";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/gps";
import { linesOf, momentsOf } from "./trail-story";
import TrailSummary from "./trail-summary";

export default function TrailView({
  trail,
  onSelect,
}: {
  trail: Trail;
  onSelect(): void;
}): ReactNode {
  const t = useText();
  const { time, dateTime } = useTimeText();
  const { isWide } = useLayout();
  const streets = useStreets();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const lines = useMemo(() => linesOf(trail), [trail]);
  const moments = useMemo(() => momentsOf(trail, time), [trail, time]);

  const { driverName, vehicleRego, startAt, endAt } = trail.shift;
  const markers = moments.flatMap(({ id, title, icon, tone, place, startAt: at }) =>
    place
      ? [{ lat: place.lat, lng: place.lng, id, icon, tone, label: title, detail: time(at) }]
      : [],
  );

  function select(id: string): void {
    setSelectedId(id);
    onSelect();
  }

  return (
    <Section
      title={`${driverName} · ${vehicleRego}`}
      hint={
        endAt
          ? t("period", { from: dateTime(startAt), to: dateTime(endAt) })
          : t("trail.since", { from: dateTime(startAt) })
      }
      right={endAt ? undefined : <Pill label={t("trail.onShift")} tone="brand" />}
    >
      <Columns weights={[2, 1]} minWidth={300}>
        {markers.length > 0 ? (
          <Stack gap="sm">
            <Map
              label={t("trail.map")}
              height={isWide ? 620 : 340}
              streets={streets}
              markers={markers}
              lines={lines}
              selectedId={selectedId}
              onSelect={setSelectedId}
            />
            {lines.some(({ assumed }) => assumed) && (
              <Text size="caption" tone="muted">
                {t("trail.assumed")}
              </Text>
            )}
          </Stack>
        ) : (
          <EmptyState art="route" title={t("trail.emptyTitle")} message={t("trail.emptyBody")} />
        )}
        <Stack gap="lg">
          <TrailSummary trail={trail} />
          <SideList label={t("trail.timeline")} height={440}>
            {moments.map(({ id, title, note, status, icon, tone, place, ...span }) => (
              <FeedRow
                key={id}
                icon={icon}
                tone={tone}
                title={title}
                body={note}
                time={[
                  span.endAt
                    ? t("period", { from: time(span.startAt), to: time(span.endAt) })
                    : time(span.startAt),
                  place ? formatCoordinates(place) : t("trail.noPosition"),
                ].join(" · ")}
                right={status && <JobStatusPill status={status} />}
                unread={id === selectedId}
                onPress={place ? () => select(id) : undefined}
              />
            ))}
          </SideList>
        </Stack>
      </Columns>
    </Section>
  );
}

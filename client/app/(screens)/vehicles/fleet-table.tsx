import type { OpenDefect } from "@tjd/core/contracts/shifts";
import type { Vehicle } from "@tjd/core/contracts/vehicles";
import { formatKg, formatKm } from "@tjd/core/fields/numbers";
import type { ReactElement } from "react";
import EmptyState from "@/components/EmptyState";
import Pill from "@/components/Pill";
import Table from "@/components/Table";
import { useFirstRows } from "@/hooks/layout/use-first-rows";
import { useText } from "@/locales/en/vehicles";
import { useFirm } from "@/stores/workset";

interface FleetTableProps {
  vehicles: Vehicle[];
  onOpen: ((vehicle: Vehicle) => void) | undefined;
}

export default function FleetTable({ vehicles, onOpen }: FleetTableProps): ReactElement {
  const t = useText();
  const defects = useFirm((firm) => firm.defects);
  const page = useFirstRows(vehicles);
  const measure = (format: (value: number) => string, value: number | null): string =>
    value ? format(value) : t("notRecorded");

  return (
    <Table
      label={t("title")}
      {...page}
      rowKey={(vehicle) => vehicle.id}
      onRowPress={onOpen}
      empty={<EmptyState icon="search-off" message={t("noMatch")} />}
      columns={[
        { title: t("rego"), cell: (vehicle) => vehicle.rego },
        { title: t("type"), cell: (vehicle) => t(`types.${vehicle.type}`) },
        { title: t("description"), weight: 2, cell: (vehicle) => vehicle.description },
        { title: t("odometer"), cell: (vehicle) => measure(formatKm, vehicle.odometerKm) },
        { title: t("payload"), cell: (vehicle) => measure(formatKg, vehicle.payloadKg) },
        { title: t("licenceColumn"), cell: (vehicle) => vehicle.licenceClass ?? t("notRecorded") },
        {
          title: t("condition"),
          corner: true,
          cell: ({ id }) => <Condition defects={defects.filter((one) => one.vehicleId === id)} />,
        },
      ]}
    />
  );
}

function Condition({ defects }: { defects: OpenDefect[] }): ReactElement {
  const t = useText();
  if (defects.length === 0) return <Pill tone="neutral" label={t("noDefects")} />;
  if (defects.some((defect) => defect.critical))
    return <Pill tone="danger" label={t("grounded")} />;
  return <Pill tone="warning" label={t("defects", { count: defects.length })} />;
}

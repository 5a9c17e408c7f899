import type { Checklist } from "@tjd/core/checklists/template";
import type { ReactElement } from "react";
import FeedRow from "@/components/FeedRow";
import Pill from "@/components/Pill";
import Stack from "@/components/Stack";
import { useText } from "@/locales/en/checklists-office";
import { dotted } from "@/utils/dotted";

const ICONS = { vehicle: "local-shipping", trailer: "rv-hookup", driver: "person" } as const;

export default function ItemList({ checklist }: { checklist: Checklist }): ReactElement {
  const t = useText();
  const isShift = checklist.kind === "shift";
  return (
    <Stack gap="none">
      {checklist.items.map((item) => (
        <FeedRow
          key={item.id}
          icon={isShift ? ICONS[item.about] : "inventory-2"}
          title={item.text}
          body={dotted([
            isShift && t(`subjects.${item.about}`),
            item.photoRequired && t("photoRequired"),
            item.help,
          ])}
          right={item.critical && <Pill tone="danger" label={t("critical")} />}
        />
      ))}
    </Stack>
  );
}

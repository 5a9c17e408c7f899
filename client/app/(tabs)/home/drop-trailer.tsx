import type { OwnShift } from "@tjd/core/contracts/shifts";
import type { ReactElement } from "react";
import Button from "@/components/Button";
import { nowIso } from "@/device/clock";
import { newId } from "@/device/ids";
import { useRego } from "@/hooks/vehicles/use-rego";
import { useText } from "@/locales/en/shifts";
import { enqueue } from "@/stores/outbox";
import { askReason } from "@/stores/questions";
import { useWorkset } from "@/stores/workset";
import { finishCheck, planSwap } from "@/sync/operations/shift-check";
import { swapTrailers } from "@/sync/operations/shifts";

interface DropTrailerProps {
  shift: OwnShift;
  trailerId: string;
}

/** Leaves a failed trailer behind, with a reason. */
export default function DropTrailer({ shift, trailerId }: DropTrailerProps): ReactElement {
  const t = useText();
  const rego = useRego()(trailerId);
  const workset = useWorkset((whole) => whole);
  const title = t("drop.title", { rego });

  function drop(reason: string): Promise<unknown> {
    const at = nowIso();
    const trailerIds = shift.trailerIds.filter((id) => id !== trailerId);
    const check = finishCheck(planSwap(workset, shift, trailerIds), {
      answers: [],
      photos: [],
      at,
    });
    const swap = { id: newId(), shiftId: shift.id, at, trailerIds, reason, check };
    return enqueue(swapTrailers, swap, t("drop.queued", { rego }));
  }
  const ask = (): void =>
    void askReason({
      title,
      message: t("drop.means"),
      label: t("drop.reason"),
      confirmLabel: t("drop.confirm"),
      onSubmit: drop,
    });

  return <Button variant="secondary" icon="rv-hookup" label={title} onPress={ask} />;
}

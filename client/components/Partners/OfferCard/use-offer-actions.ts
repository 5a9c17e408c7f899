import { StackActions, useNavigation } from "@react-navigation/native";
import { can } from "@tjd/core/access/roles";
import { partnersApi, type JobOffer, type JobOfferPatch } from "@tjd/core/contracts/partners";
import { isFinished } from "@tjd/core/jobs/states";
import { checkOfferAnswer, isLive, type OfferAnswer } from "@tjd/core/partners/offers";
import type { Action } from "@/components/Button";
import { useIfFocused } from "@/hooks/navigation/use-if-focused";
import { writeToServer } from "@/hooks/server/writes";
import { t } from "@/locales/en/partners";
import { askReason } from "@/stores/questions";
import { useUser } from "@/stores/session";
import { toast } from "@/stores/toast";

type OfferAction = Action & { variant?: "primary" };

export function useOfferActions(offer: JobOffer): OfferAction[] {
  const navigation = useNavigation();
  const ifFocused = useIfFocused();
  const user = useUser();
  const { id, job, jobId } = offer;
  const { name } = offer.partner;
  const change = (patch: JobOfferPatch): Promise<unknown> =>
    writeToServer(partnersApi.editOffer, { params: { id }, body: patch });
  if (!can(user, "dispatch")) return [];

  const may = (status: OfferAnswer): boolean =>
    !checkOfferAnswer(offer, job.status, user.orgId, status);

  async function accept(): Promise<void> {
    await change({ status: "accepted", jobVersion: job.version, seenNote: offer.note });
    toast.success(t("offer.accepted", { number: job.number }));
    ifFocused(() => navigation.dispatch(StackActions.replace("OfficeJob", { jobId })));
  }

  function ending(status: Exclude<OfferAnswer, "accepted">): Action {
    const label = t(`offer.${status}.label`);
    async function onPress(): Promise<void> {
      const hasEnded = await askReason({
        title: label,
        message: t(`offer.${status}.message`, { name }),
        confirmLabel: label,
        danger: true,
        optional: status !== "returned",
        onSubmit: (reason) => change({ status, reason }),
      });
      // The job is no longer this firm's to open.
      if (hasEnded && status === "returned")
        ifFocused(() => navigation.dispatch(StackActions.replace("Offer", { offerId: id })));
    }
    return { label, onPress };
  }

  const changeNote = (): Promise<boolean> =>
    askReason({
      title: t("offer.changeNote"),
      message: t("offer.noteHint", { name }),
      label: t("offer.note"),
      initial: offer.note,
      confirmLabel: t("offer.changeNote"),
      onSubmit: (note) => change({ note }),
    });

  const isOwn = offer.fromOrgId === user.orgId;
  const actions: OfferAction[] = [];
  if (may("accepted"))
    actions.push({ label: t("offer.accept"), variant: "primary", onPress: accept });
  if (!isOwn && offer.status === "accepted" && job.status === "draft") {
    const onPress = (): void => navigation.navigate("JobForm", { jobId });
    actions.push({ label: t("offer.assign"), variant: "primary", onPress });
  }
  if (isOwn && isLive(offer.status) && !isFinished(job.status)) {
    actions.push({ label: t("offer.changeNote"), onPress: changeNote });
  }
  return [...actions, ...(["declined", "withdrawn", "returned"] as const).filter(may).map(ending)];
}

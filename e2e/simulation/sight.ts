import type { DriverJob } from "@tjd/core/contracts/jobs";
import type { OwnShift } from "@tjd/core/contracts/shifts";
import type { Workset } from "@/sync/operation";
import type { Action, Moment } from "./actions";

/** What was so at one tap, noted apart from anything that the app sends or the server stores. */
export interface Sight {
  /** Of the record that the tap makes. */
  id: string;
  action: Action;
  workset: Workset;
  job: DriverJob | undefined;
  shift: OwnShift | undefined;
  /** What everyone and everything was then called, whether or not the phone had heard. */
  names: ReadonlyMap<string, string>;
  /** Who would answer if the driver rang the office. */
  approverId: string;
}

export function sightOf(
  { id, workset }: Moment,
  action: Action,
  names: ReadonlyMap<string, string>,
  approverId: string,
): Sight {
  const job = workset.jobs.find((held) => held.id === action.jobId);
  return {
    id,
    action,
    workset,
    job,
    shift: workset.shifts.at(-1),
    names: new Map(names),
    approverId,
  };
}

export const driverIn = ({ names, workset }: Sight): string => names.get(workset.user.id)!;

export const carrierIn = ({ names, workset }: Sight): string => names.get(workset.user.orgId)!;

/** The truck's rego, then each trailer's. */
export const regosIn = ({ names, shift }: Sight): string[] =>
  [shift!.vehicleId, ...shift!.trailerIds].map((id) => names.get(id)!);

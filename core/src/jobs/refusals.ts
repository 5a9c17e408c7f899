import type { RefusalEntries } from "../refusal-entry";

export const jobRefusals = {
  load_not_approved: { status: 409, reason: "Load not approved" },
  job_cancelled: { status: 409, reason: "This job was cancelled" },
  job_delivered: { status: 409, reason: "This job is already delivered" },
  job_reassigned: { status: 409, reason: "This job is no longer assigned to you" },
  job_unassigned: { status: 409, reason: "Give the job a driver and a vehicle first" },
  step_already_taken: { status: 409, reason: (step: string) => `This job is already ${step}` },
  step_out_of_order: {
    status: 409,
    reason: (from: string, to: string) => `A job that is ${from} cannot become ${to}`,
  },
  proof_required: { status: 409, reason: "A proof of delivery completes the job" },
  departure_shift_blocked: {
    status: 409,
    reason: "The shift is blocked. The office must override it before the truck departs",
  },
  departure_unlicensed: {
    status: 409,
    reason: "The driver's licence has expired, so the truck cannot depart",
  },
  too_late_to_decline: {
    status: 409,
    reason: "This job has started and cannot be declined. Ring the office",
  },
  freight_on_board: {
    status: 409,
    reason: "The freight is on board. Hand the job to another driver, or cancel it",
  },
  job_not_deletable: {
    status: 409,
    reason: "Only a draft that was never scheduled or offered can be deleted. Cancel it instead",
  },
  job_owner_only: { status: 403, reason: "Only the firm that owns this job can do that" },
  job_assignee_only: { status: 403, reason: "Only the firm that carries this job can do that" },
  driver_unavailable: { status: 409, reason: "Choose an active person who has the driver role" },
  job_vehicle_retired: { status: 409, reason: (rego: string) => `${rego} is retired` },
  job_vehicle_unpowered: { status: 409, reason: "Choose a powered vehicle, not a trailer" },
  job_trailer_powered: { status: 409, reason: "Only a trailer can go behind the vehicle" },
} satisfies RefusalEntries;

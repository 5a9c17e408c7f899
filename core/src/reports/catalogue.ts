import { can, type RoleHolder } from "../access/roles";
import { ALERT_KINDS } from "../alerts/kinds";
import { ANSWER_RESULTS } from "../checklists/answers";
import { CHECKLIST_KINDS } from "../checklists/template";
import { EXPIRY_STATES } from "../compliance/expiry";
import { DOCUMENT_KINDS, DOCUMENT_STATUSES } from "../compliance/kinds";
import { DELIVERY_PROBLEMS } from "../deliveries/outcomes";
import { RECORD_STATUSES } from "../inductions/progress";
import { JOB_STATUSES, LOAD_APPROVALS } from "../jobs/states";
import { APPROVAL_ROUTES, CHECK_STATES } from "../loads/states";
import { WEIGHT_SOURCES } from "../loads/weight";
import { SHIFT_ENDINGS, SHIFT_STATUSES } from "../shifts/states";
import {
  choice,
  date,
  flag,
  number,
  serial,
  text,
  time,
  type Entity,
  type ReportField,
} from "./fields";

/** Drives the screen, the query and both exports. An entity's first date is its usual range. */
const CATALOGUE = {
  jobs: {
    label: "Jobs",
    usualFields: ["number", "status", "customer", "deliveredAt"],
    fields: {
      number: serial("Job number"),
      status: choice("Status", JOB_STATUSES),
      customer: text("Customer"),
      reference: text("Reference"),
      pickup: text("Pickup"),
      drop: text("Drop"),
      windowStart: time("Window start"),
      windowEnd: time("Window end"),
      plannedStart: time("Planned start"),
      loadDesc: text("Load"),
      weightKg: number("Weight (kg)"),
      dangerousGoods: flag("Dangerous goods"),
      driver: text("Driver"),
      vehicle: text("Vehicle"),
      owner: text("Booked by"),
      carrier: text("Carried by"),
      loadApproval: choice("Load approval", LOAD_APPROVALS),
      deliveredAt: time("Delivered date"),
      late: flag("Delivered late"),
      receiverName: text("Receiver"),
      itemCount: number("Items delivered"),
      deliveryProblem: choice("Delivery problem", DELIVERY_PROBLEMS),
      deliveryNote: text("Delivery note"),
      createdAt: time("Created"),
      pricingNotes: { ...text("Pricing notes"), right: "dispatch" },
    },
  },
  shifts: {
    label: "Shifts",
    usualFields: ["driver", "vehicle", "startAt", "endAt", "status"],
    fields: {
      driver: text("Driver"),
      vehicle: text("Vehicle"),
      startAt: time("Start"),
      endAt: time("End"),
      status: choice("Status", SHIFT_STATUSES),
      ending: choice("How it ended", SHIFT_ENDINGS),
      lengthMin: number("Length (min)"),
      startOdometer: number("Start odometer (km)"),
      endOdometer: number("End odometer (km)"),
      distanceKm: number("Distance (km)"),
      overridden: flag("Overridden"),
      licenceExpired: flag("Licence expired"),
    },
  },
  checklistAnswers: {
    label: "Checklist answers",
    usualFields: ["submittedAt", "driver", "item", "result", "note"],
    fields: {
      submittedAt: time("Submitted"),
      driver: text("Driver"),
      kind: choice("Checklist", CHECKLIST_KINDS),
      templateVersion: number("Version"),
      builtIn: flag("Built-in list"),
      vehicle: text("Vehicle"),
      jobNumber: serial("Job number"),
      item: text("Item"),
      critical: flag("Critical"),
      result: choice("Result", ANSWER_RESULTS),
      note: text("Note"),
      hasPhotos: flag("Has photos"),
    },
  },
  loadChecks: {
    label: "Load checks",
    usualFields: ["submittedAt", "jobNumber", "driver", "state", "decidedBy"],
    fields: {
      submittedAt: time("Submitted"),
      jobNumber: serial("Job number"),
      customer: text("Customer"),
      attempt: number("Attempt"),
      driver: text("Driver"),
      vehicle: text("Vehicle"),
      weightKg: number("Weight (kg)"),
      weightSource: choice("Weight taken from", WEIGHT_SOURCES),
      bookedKg: number("Booked (kg)"),
      dangerousGoods: flag("Dangerous goods"),
      hasFailures: flag("Has failed items"),
      state: choice("Status", CHECK_STATES),
      route: choice("How decided", APPROVAL_ROUTES),
      decidedBy: text("Decided by"),
      decidedAt: time("Decided"),
      reason: text("Reason"),
    },
  },
  workDays: {
    label: "Daily work and rest",
    usualFields: ["driver", "date", "workMin", "restMin", "unknownMin", "legalBreaches"],
    needsRange: true,
    fields: {
      driver: text("Driver"),
      date: date("Day"),
      zone: text("Base time zone"),
      workMin: number("Work (min)"),
      restMin: number("Rest (min)"),
      pauseMin: number("Short stops (min)"),
      unknownMin: number("Not recorded (min)"),
      legalBreaches: number("Standard hours breaches"),
      otherBreaches: number("Company or diary breaches"),
      amendedBreaches: number("Breaches cleared by amendment"),
      amended: flag("Amended"),
    },
  },
  alerts: {
    label: "Alerts",
    usualFields: ["createdAt", "kind", "message", "acknowledgedBy"],
    fields: {
      createdAt: time("Raised"),
      occurredAt: time("Happened"),
      kind: choice("Kind", ALERT_KINDS),
      message: text("Message"),
      driver: text("Driver"),
      acknowledgedBy: text("Acknowledged by"),
      acknowledgedAt: time("Acknowledged"),
      resolution: text("Resolution"),
      open: flag("Still open"),
    },
  },
  defects: {
    label: "Defects",
    usualFields: ["openedAt", "vehicle", "defect", "critical", "clearedAt"],
    fields: {
      openedAt: time("Reported"),
      vehicle: text("Vehicle"),
      defect: text("Defect"),
      note: text("Note"),
      critical: flag("Critical"),
      openedBy: text("Reported by"),
      open: flag("Still open"),
      clearedAt: time("Cleared"),
      clearedBy: text("Cleared by"),
      clearedNote: text("Clearing note"),
    },
  },
  inductions: {
    label: "Inductions",
    usualFields: ["driver", "induction", "status", "completedAt", "expiresAt"],
    fields: {
      driver: text("Driver"),
      induction: text("Induction"),
      version: number("Version"),
      status: choice("Status", RECORD_STATUSES),
      score: number("Score (%)"),
      completedAt: time("Completed"),
      expiresAt: date("Expires"),
      enteredByOffice: flag("Entered by office"),
      selfApproved: flag("Self-approved"),
    },
  },
  complianceItems: {
    label: "Register items",
    usualFields: ["subject", "kind", "expiresAt", "expiry", "status"],
    fields: {
      subject: text("For"),
      kind: choice("Kind", DOCUMENT_KINDS),
      title: text("Description"),
      number: text("Number"),
      licenceClass: text("Licence class"),
      licenceState: text("Licence state"),
      expiresAt: date("Expires"),
      dueOdometerKm: number("Due at odometer (km)"),
      expiry: choice("Expiry", EXPIRY_STATES),
      status: choice("Record status", DOCUMENT_STATUSES),
      selfApproved: flag("Self-approved"),
      createdAt: time("Added"),
    },
  },
} satisfies Record<string, Entity>;

export type EntityName = keyof typeof CATALOGUE;
export type FieldName<Name extends EntityName> = keyof (typeof CATALOGUE)[Name]["fields"];
export const ENTITY_NAMES = Object.keys(CATALOGUE) as EntityName[];

export interface NamedField extends ReportField {
  key: string;
}

export function entityOf(name: EntityName): Entity {
  return CATALOGUE[name];
}

export function fieldsOf(name: EntityName): NamedField[] {
  return Object.entries(entityOf(name).fields).map(([key, field]) => ({ ...field, key }));
}

export function maySeeField(reader: RoleHolder, { right }: ReportField): boolean {
  return !right || can(reader, right);
}

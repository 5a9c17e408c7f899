import { sql } from "kysely";
import type { SchemaEditor } from "../schema-editor";

/** In the order of the numbers that the first release named each table's indexes by. */
const NAMES = {
  organisations: "byCode",
  users: "byEmail byName",
  refreshTokens: "byUser bySignIn byExpiry",
  oneTimeCodes: "byUser",
  alerts: "byOccasion byTime open byKind openByKind byDriver officeByDriver byRef byJob byShift",
  auditEntries: "byTime byUser bySubjectKind bySubject",
  refusedRecords: "byTime byUser byJob byShift",
  checklistTemplates: "byId",
  checklistResponses: "byTime byShift byJob",
  issuedCodes: "byRequest",
  complianceItems: "byDate bySubject byAlertDue withOdometerDue",
  proofs: "byJob byTime byUser",
  proofNotes: "byProof byUser",
  failedDeliveries: "byJob byTime byUser",
  workRestEntries: "byDriverReach byDriver byTime byShift",
  fatigueDrivers: "byOrg byCheckDue bySilence",
  fatigueBreaches: "byDriverPeriod byTime byDriver",
  trackingChanges: "byDriver",
  trackingNoticeAnswers: "byUser",
  inductions: "byTime",
  inductionRecords: "byTime byStage byExpiry byUser byUserInduction byAlertDue",
  inductionFiles: "byRecord",
  inductionReviews: "byRecord",
  jobs: `byOwnerNumber byWindow unfinished cancelled needingAction subcontracted
    subcontractedUnfinished subcontractedCancelled subcontractedNeedingAction byPlannedStart
    byFinish byDriverFinish byDriver byVehicle byAlertDue subcontractedByFinish byNumber`,
  jobEvents: "byJob byTime byDriver",
  jobPlaces: "byLastUse",
  loadChecks: "byJob byTime byQueue byAlertDue",
  loadDecisions: "byJob verdictByCheck",
  loadAuthorities: "byJob inForceByUser",
  media: "byHash",
  partnerLinks: "liveByPair sent received",
  jobOffers: "sentByJob receivedByJob byLink sent received sentByStatus receivedByStatus",
  throttles: "byReset",
  savedReports: "byName",
  shifts: "byTime byStatus byDriver byDriverEnd byEndEntered byVehicle open",
  shiftEvents: "byShift",
  defects: "byTime open byVehicle byShift",
  vehicles: "byRego",
};

const INDEXES = {
  postgres: "select indexname as name from pg_indexes where schemaname = current_schema()",
  sqlite: "select name, sql as definition from sqlite_schema where type = 'index'",
};

export async function up({ db, dialect }: SchemaEditor): Promise<void> {
  const run = <Row>(statement: string) => sql.raw<Row>(statement).execute(db);
  const { rows } = await run<{ name: string; definition: string }>(INDEXES[dialect]);
  for (const [table, names] of Object.entries(NAMES)) {
    for (const [place, name] of names.split(/\s+/).entries()) {
      const old = rows.find((index) => index.name.startsWith(`${table}_${place}_`));
      if (!old) throw new Error(`Index ${place} of the table ${table} is missing`);
      if (dialect === "postgres") {
        await run(`alter index "${old.name}" rename to "${table}_${name}"`);
      } else {
        // SQLite cannot rename an index. The new one takes the pages that the old one frees.
        await run(`drop index "${old.name}"`);
        await run(old.definition.replace(old.name, `${table}_${name}`));
      }
    }
  }
}

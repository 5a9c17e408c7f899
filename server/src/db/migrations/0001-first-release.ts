// Released, so it never changes, and it uses no helper that could. The tables as they are now,
// with their comments, are in ../tables.
import { sql } from "kysely";
import type { SchemaEditor } from "../schema-editor";

/** One statement a line, as SQLite takes it. A table follows those that it references. */
const TABLES_AND_INDEXES = `
create table "organisations" ("id" text not null, "name" text not null, "abn" text not null, "code" text not null, "timezone" text not null, "phone" text not null, "loadAutoApprove" integer default 0 not null, "loadAutoApproveOffAt" integer, "createdAt" integer not null, "version" integer default 1 not null, constraint "organisations_pkey" primary key ("id")) strict
create unique index "organisations_0_code" on "organisations" ("code")
create table "users" ("id" text not null, "orgId" text not null references "organisations", "name" text not null, "phone" text not null, "email" text not null, "role" text not null, "extraRoles" text not null, "deactivatedAt" integer, "lastContactAt" integer, "passwordHash" text, "passwordNumber" integer default 0 not null, "createdAt" integer not null, "version" integer default 1 not null, constraint "users_pkey" primary key ("id")) strict
create unique index "users_0_email" on "users" ("email")
create index "users_1_orgId" on "users" ("orgId", "name", "id")
create table "refreshTokens" ("hash" text not null, "userId" text not null references "users", "signInId" text not null, "parentHash" text, "expiresAt" integer not null, constraint "refreshTokens_pkey" primary key ("hash")) strict
create index "refreshTokens_0_userId" on "refreshTokens" ("userId")
create index "refreshTokens_1_signInId" on "refreshTokens" ("signInId")
create index "refreshTokens_2_expiresAt" on "refreshTokens" ("expiresAt")
create table "oneTimeCodes" ("hash" text not null, "purpose" text not null, "userId" text not null references "users", "expiresAt" integer not null, constraint "oneTimeCodes_pkey" primary key ("hash")) strict
create index "oneTimeCodes_0_userId" on "oneTimeCodes" ("userId")
create table "alerts" ("id" text not null, "orgId" text not null references "organisations", "kind" text not null, "refId" text not null, "occasion" text not null, "audience" text not null, "message" text not null, "driverId" text, "jobId" text, "shiftId" text, "detail" text not null, "occurredAt" integer not null, "createdAt" integer not null, "acknowledgedBy" text references "users", "acknowledgedAt" integer, "resolution" text, "resolvedAt" integer, constraint "alerts_pkey" primary key ("id")) strict
create unique index "alerts_0_refId" on "alerts" ("refId", "kind", "occasion", "orgId")
create index "alerts_1_orgId" on "alerts" ("orgId", "createdAt", "id")
create index "alerts_2_orgId" on "alerts" ("orgId", "createdAt", "id") where "acknowledgedAt" is null and "resolvedAt" is null and "audience" <> 'driver'
create index "alerts_3_orgId" on "alerts" ("orgId", "kind", "createdAt", "id")
create index "alerts_4_orgId" on "alerts" ("orgId", "kind", "createdAt", "id") where "acknowledgedAt" is null and "resolvedAt" is null and "audience" <> 'driver'
create index "alerts_5_driverId" on "alerts" ("driverId", "createdAt", "id") where "driverId" is not null
create index "alerts_6_driverId" on "alerts" ("driverId", "orgId", "createdAt", "id") where "driverId" is not null and "audience" <> 'driver'
create index "alerts_7_refId" on "alerts" ("refId", "orgId", "createdAt", "id")
create index "alerts_8_jobId" on "alerts" ("jobId", "orgId", "createdAt", "id") where "jobId" is not null
create index "alerts_9_shiftId" on "alerts" ("shiftId", "orgId", "createdAt", "id") where "shiftId" is not null
create table "auditEntries" ("id" text not null, "orgId" text not null references "organisations", "at" integer not null, "userId" text references "users", "action" text not null, "subjectKind" text not null, "subjectId" text not null, "before" text, "after" text, constraint "auditEntries_pkey" primary key ("id")) strict
create index "auditEntries_0_orgId" on "auditEntries" ("orgId", "at", "id")
create index "auditEntries_1_orgId" on "auditEntries" ("orgId", "userId", "at", "id")
create index "auditEntries_2_orgId" on "auditEntries" ("orgId", "subjectKind", "at", "id")
create index "auditEntries_3_subjectId" on "auditEntries" ("subjectId", "orgId", "at", "id")
create table "refusedRecords" ("id" text not null, "orgId" text not null references "organisations", "userId" text not null references "users", "kind" text not null, "jobId" text, "shiftId" text, "at" integer not null, "receivedAt" integer not null, "clockOffsetMs" integer, "clockFlag" text, "code" text not null, "reason" text not null, "request" text not null, "fileKeys" text not null, constraint "refusedRecords_pkey" primary key ("id")) strict
create index "refusedRecords_0_orgId" on "refusedRecords" ("orgId", "at", "id")
create index "refusedRecords_1_orgId" on "refusedRecords" ("orgId", "userId", "at", "id")
create index "refusedRecords_2_jobId" on "refusedRecords" ("jobId", "orgId", "at", "id")
create index "refusedRecords_3_shiftId" on "refusedRecords" ("shiftId", "orgId", "at", "id")
create table "checklistTemplates" ("id" text not null, "version" integer not null, "orgId" text not null references "organisations", "kind" text not null, "items" text not null, "publishedAt" integer not null, "publishedBy" text not null references "users", constraint "checklistTemplates_pkey" primary key ("orgId", "kind", "version")) strict
create index "checklistTemplates_0_id" on "checklistTemplates" ("id")
create table "checklistResponses" ("id" text not null, "orgId" text not null references "organisations", "userId" text not null references "users", "kind" text not null, "templateId" text not null, "templateVersion" integer not null, "shiftId" text, "jobId" text, "submittedAt" integer not null, constraint "checklistResponses_pkey" primary key ("id")) strict
create index "checklistResponses_0_orgId" on "checklistResponses" ("orgId", "submittedAt", "id")
create index "checklistResponses_1_shiftId" on "checklistResponses" ("shiftId") where "shiftId" is not null
create index "checklistResponses_2_jobId" on "checklistResponses" ("jobId") where "jobId" is not null
create table "checklistAnswers" ("responseId" text not null references "checklistResponses", "position" integer not null, "itemId" text not null, "text" text not null, "critical" integer not null, "vehicleId" text, "result" text not null, "note" text not null, "photoKeys" text not null, constraint "checklistAnswers_pkey" primary key ("responseId", "position")) strict
create table "issuedCodes" ("id" text not null, "orgId" text not null references "organisations", "driverId" text not null references "users", "requestNumber" text not null, "purpose" text not null, "issuedBy" text not null references "users", "note" text not null, "issuedAt" integer not null, "usedFor" text, constraint "issuedCodes_pkey" primary key ("id")) strict
create unique index "issuedCodes_0_driverId" on "issuedCodes" ("driverId", "requestNumber")
create table "complianceItems" ("id" text not null, "orgId" text not null references "organisations", "subjectType" text not null, "subjectId" text not null, "kind" text not null, "title" text not null, "number" text not null, "expiresAt" text, "sortDate" text not null, "dueOdometerKm" integer, "licenceState" text, "licenceClass" text, "fileKeys" text not null, "status" text not null, "reason" text default '' not null, "selfApproved" integer default 0 not null, "createdAt" integer not null, "alertDueAt" integer, "odometerAlerted" text default 'current' not null, "version" integer default 1 not null, constraint "complianceItems_pkey" primary key ("id")) strict
create index "complianceItems_0_orgId" on "complianceItems" ("orgId", "status", "sortDate", "id")
create index "complianceItems_1_subjectId" on "complianceItems" ("subjectId", "status")
create index "complianceItems_2_alertDueAt" on "complianceItems" ("alertDueAt") where "alertDueAt" is not null
create index "complianceItems_3_status" on "complianceItems" ("status") where "dueOdometerKm" is not null
create table "jobs" ("id" text not null, "number" integer not null, "ownerOrgId" text not null references "organisations", "assigneeOrgId" text not null references "organisations", "offeredToOrgId" text, "status" text not null, "loadApproval" text default 'none' not null, "driverId" text references "users", "vehicleId" text, "trailerIds" text not null, "plannedStart" integer not null, "workMinutes" integer, "customer" text not null, "reference" text not null, "pickupAddress" text not null, "pickupLat" real, "pickupLng" real, "pickupContactName" text not null, "pickupContactPhone" text not null, "dropAddress" text not null, "dropLat" real, "dropLng" real, "dropContactName" text not null, "dropContactPhone" text not null, "timezone" text not null, "windowStart" integer not null, "pickupBy" integer, "deliverFrom" integer, "windowEnd" integer not null, "loadDesc" text not null, "weightKg" real not null, "expectedItemCount" integer, "dangerousGoods" integer not null, "instructions" text not null, "pricingNotes" text not null, "searchText" text not null, "deliveryProblem" text, "hasConflict" integer default 0 not null, "proofId" text, "wasDispatched" integer default 0 not null, "createdAt" integer not null, "finishedAt" integer, "cancelledAt" integer, "lateAt" integer, "eventCount" integer default 0 not null, "version" integer default 1 not null, "driverSeenVersion" integer default 0 not null, constraint "jobs_pkey" primary key ("id")) strict
create unique index "jobs_0_ownerOrgId" on "jobs" ("ownerOrgId", "number")
create index "jobs_1_assigneeOrgId" on "jobs" ("assigneeOrgId", "windowStart", "id")
create index "jobs_2_assigneeOrgId" on "jobs" ("assigneeOrgId", "windowStart", "id") where "finishedAt" is null
create index "jobs_3_assigneeOrgId" on "jobs" ("assigneeOrgId", "windowStart", "id") where "cancelledAt" is not null
create index "jobs_4_assigneeOrgId" on "jobs" ("assigneeOrgId", "windowStart", "id") where ("hasConflict" = 1 or "deliveryProblem" = 'not_delivered')
create index "jobs_5_ownerOrgId" on "jobs" ("ownerOrgId", "windowStart", "id") where "ownerOrgId" <> "assigneeOrgId"
create index "jobs_6_ownerOrgId" on "jobs" ("ownerOrgId", "windowStart", "id") where "ownerOrgId" <> "assigneeOrgId" and "finishedAt" is null
create index "jobs_7_ownerOrgId" on "jobs" ("ownerOrgId", "windowStart", "id") where "ownerOrgId" <> "assigneeOrgId" and "cancelledAt" is not null
create index "jobs_8_ownerOrgId" on "jobs" ("ownerOrgId", "windowStart", "id") where "ownerOrgId" <> "assigneeOrgId" and ("hasConflict" = 1 or "deliveryProblem" = 'not_delivered')
create index "jobs_9_assigneeOrgId" on "jobs" ("assigneeOrgId", "plannedStart")
create index "jobs_10_assigneeOrgId" on "jobs" ("assigneeOrgId", "finishedAt") where "finishedAt" is not null
create index "jobs_11_driverId" on "jobs" ("driverId", "finishedAt") where "driverId" is not null
create index "jobs_12_driverId" on "jobs" ("driverId", "windowStart", "id") where "driverId" is not null
create index "jobs_13_vehicleId" on "jobs" ("vehicleId", "windowStart", "id") where "vehicleId" is not null
create index "jobs_14_lateAt" on "jobs" ("lateAt") where "lateAt" is not null
create index "jobs_15_ownerOrgId" on "jobs" ("ownerOrgId", "finishedAt", "id") where "ownerOrgId" <> "assigneeOrgId"
create index "jobs_16_number" on "jobs" ("number")
create table "proofs" ("id" text not null, "jobId" text not null references "jobs", "orgId" text not null references "organisations", "byUserId" text not null references "users", "enteredByOffice" integer not null, "photoKeys" text not null, "note" text not null, "at" integer not null, "lat" real, "lng" real, "accuracyM" real, "receivedAt" integer not null, "clockOffsetMs" integer, "clockFlag" text, "receiverName" text not null, "signatureKey" text, "itemCount" integer, "exception" text, "refusedReason" text, constraint "proofs_pkey" primary key ("id")) strict
create index "proofs_0_jobId" on "proofs" ("jobId", "at", "id")
create index "proofs_1_orgId" on "proofs" ("orgId", "at", "id")
create index "proofs_2_byUserId" on "proofs" ("byUserId", "at", "id")
create table "proofNotes" ("id" text not null, "proofId" text not null references "proofs", "kind" text not null, "text" text not null, "byUserId" text not null references "users", "at" integer not null, constraint "proofNotes_pkey" primary key ("id")) strict
create index "proofNotes_0_proofId" on "proofNotes" ("proofId")
create index "proofNotes_1_byUserId" on "proofNotes" ("byUserId")
create table "failedDeliveries" ("id" text not null, "jobId" text not null references "jobs", "orgId" text not null references "organisations", "byUserId" text not null references "users", "enteredByOffice" integer not null, "photoKeys" text not null, "note" text not null, "at" integer not null, "lat" real, "lng" real, "accuracyM" real, "receivedAt" integer not null, "clockOffsetMs" integer, "clockFlag" text, "reason" text not null, constraint "failedDeliveries_pkey" primary key ("id")) strict
create index "failedDeliveries_0_jobId" on "failedDeliveries" ("jobId", "at", "id")
create index "failedDeliveries_1_orgId" on "failedDeliveries" ("orgId", "at", "id")
create index "failedDeliveries_2_byUserId" on "failedDeliveries" ("byUserId", "at", "id")
create table "workRestEntries" ("id" text not null, "orgId" text not null references "organisations", "driverId" text not null references "users", "position" integer not null, "shiftId" text, "kind" text not null, "source" text not null, "startAt" integer not null, "endAt" integer, "reachesTo" integer not null, "madeAt" integer not null, "reason" text, "byUserId" text not null references "users", "selfApproved" integer not null, "receivedAt" integer not null, "clockOffsetMs" integer, "clockFlag" text, constraint "workRestEntries_pkey" primary key ("id")) strict
create index "workRestEntries_0_driverId" on "workRestEntries" ("driverId", "reachesTo")
create index "workRestEntries_1_driverId" on "workRestEntries" ("driverId", "startAt", "id")
create index "workRestEntries_2_orgId" on "workRestEntries" ("orgId", "startAt", "id")
create index "workRestEntries_3_shiftId" on "workRestEntries" ("shiftId", "orgId", "startAt", "id") where "shiftId" is not null
create table "fatigueDrivers" ("driverId" text not null references "users", "orgId" text not null references "organisations", "baseZone" text, "writtenDiary" integer default 0 not null, "entryCount" integer default 0 not null, "knownSince" integer, "recent" text, "dueAt" integer, "checkFrom" integer, "silentSince" integer, constraint "fatigueDrivers_pkey" primary key ("driverId")) strict
create index "fatigueDrivers_0_orgId" on "fatigueDrivers" ("orgId")
create index "fatigueDrivers_1_dueAt" on "fatigueDrivers" ("dueAt") where "dueAt" is not null
create index "fatigueDrivers_2_silentSince" on "fatigueDrivers" ("silentSince") where "silentSince" is not null
create table "fatigueBreaches" ("id" text not null, "orgId" text not null references "organisations", "driverId" text not null references "users", "rule" text not null, "basis" text not null, "at" integer not null, "periodStart" integer not null, "periodEnd" integer not null, "allowed" integer not null, "measured" integer not null, "risk" text, "provisional" integer not null, "foundAt" integer not null, "clearedAt" integer, "clearedBy" text, constraint "fatigueBreaches_pkey" primary key ("id")) strict
create index "fatigueBreaches_0_driverId" on "fatigueBreaches" ("driverId", "periodEnd")
create index "fatigueBreaches_1_orgId" on "fatigueBreaches" ("orgId", "at", "id")
create index "fatigueBreaches_2_orgId" on "fatigueBreaches" ("orgId", "driverId", "at", "id")
create table "fatigueLimits" ("orgId" text not null references "organisations", "version" integer not null, "fromAt" integer not null, "limits" text not null, "reason" text not null, "byUserId" text not null references "users", constraint "fatigueLimits_pkey" primary key ("orgId", "version")) strict
create table "gpsBatches" ("shiftId" text not null, "driverId" text not null, "newestAt" integer not null, "digest" text not null, "points" blob not null, constraint "gpsBatches_pkey" primary key ("shiftId", "driverId", "newestAt", "digest")) strict
create table "gpsTracks" ("shiftId" text not null, "digest" text not null, "points" blob not null, constraint "gpsTracks_pkey" primary key ("shiftId", "digest")) strict
create table "trackingChanges" ("shiftId" text not null, "driverId" text not null references "users", "at" integer not null, "state" text not null, "deviceId" text not null, constraint "trackingChanges_pkey" primary key ("shiftId", "driverId", "at", "state")) strict
create index "trackingChanges_0_driverId" on "trackingChanges" ("driverId", "at")
create table "trackingNoticeAnswers" ("id" text not null, "userId" text not null references "users", "version" integer not null, "accepted" integer not null, "at" integer not null, "receivedAt" integer not null, "clockOffsetMs" integer, "clockFlag" text, constraint "trackingNoticeAnswers_pkey" primary key ("id")) strict
create index "trackingNoticeAnswers_0_userId" on "trackingNoticeAnswers" ("userId", "receivedAt")
create table "movedRests" ("driverId" text not null references "users", "startAt" integer not null, "movedAt" integer not null, constraint "movedRests_pkey" primary key ("driverId", "startAt")) strict
create table "inductions" ("id" text not null, "orgId" text not null references "organisations", "version" integer not null, "redoBeforeVersion" integer not null, "driverIds" text, "active" integer not null, "createdAt" integer not null, constraint "inductions_pkey" primary key ("id")) strict
create index "inductions_0_orgId" on "inductions" ("orgId", "createdAt", "id")
create table "inductionVersions" ("inductionId" text not null references "inductions", "version" integer not null, "title" text not null, "validMonths" integer not null, "material" text not null, "slots" text not null, "answerKey" text not null, "publishedAt" integer not null, constraint "inductionVersions_pkey" primary key ("inductionId", "version")) strict
create table "inductionRecords" ("id" text not null, "orgId" text not null references "organisations", "inductionId" text not null references "inductions", "inductionVersion" integer not null, "userId" text not null references "users", "answers" text not null, "score" integer, "stage" text not null, "reason" text not null, "completedAt" integer not null, "expiresAt" text not null, "enteredByOffice" integer default 0 not null, "overtaken" integer default 0 not null, "alertDueAt" integer, "receivedAt" integer not null, "clockOffsetMs" integer, "clockFlag" text, "version" integer default 1 not null, constraint "inductionRecords_pkey" primary key ("id")) strict
create index "inductionRecords_0_orgId" on "inductionRecords" ("orgId", "completedAt", "id")
create index "inductionRecords_1_orgId" on "inductionRecords" ("orgId", "stage", "completedAt", "id")
create index "inductionRecords_2_orgId" on "inductionRecords" ("orgId", "overtaken", "expiresAt", "id")
create index "inductionRecords_3_orgId" on "inductionRecords" ("orgId", "userId", "completedAt", "id")
create index "inductionRecords_4_userId" on "inductionRecords" ("userId", "inductionId")
create index "inductionRecords_5_alertDueAt" on "inductionRecords" ("alertDueAt") where "alertDueAt" is not null
create table "media" ("key" text not null, "orgId" text not null references "organisations", "uploaderId" text not null references "users", "type" text, "bytes" integer, "sha256" text, "missingReason" text, "name" text not null, "takenAt" integer, "lat" real, "lng" real, "accuracyM" real, "source" text not null, "passwordProtected" integer not null, "receivedAt" integer not null, constraint "media_pkey" primary key ("key")) strict
create index "media_0_orgId" on "media" ("orgId", "sha256")
create table "inductionFiles" ("id" text not null, "recordId" text not null references "inductionRecords", "slotId" text not null, "key" text not null references "media", "status" text not null, "reason" text not null, constraint "inductionFiles_pkey" primary key ("id")) strict
create unique index "inductionFiles_0_recordId" on "inductionFiles" ("recordId", "key")
create table "inductionReviews" ("id" text not null, "recordId" text not null references "inductionRecords", "approved" integer not null, "reason" text not null, "byUserId" text not null references "users", "at" integer not null, "selfApproved" integer not null, constraint "inductionReviews_pkey" primary key ("id")) strict
create index "inductionReviews_0_recordId" on "inductionReviews" ("recordId")
create table "jobWords" ("orgId" text not null, "word" text not null, "jobId" text not null, constraint "jobWords_pkey" primary key ("orgId", "word", "jobId")) strict
create table "jobCounters" ("orgId" text not null references "organisations", "lastNumber" integer not null, constraint "jobCounters_pkey" primary key ("orgId")) strict
create table "jobEvents" ("id" text not null, "jobId" text not null references "jobs", "sequence" integer not null, "orgId" text not null, "kind" text not null, "status" text not null, "at" integer not null, "lat" real, "lng" real, "accuracyM" real, "byUserId" text not null, "driverId" text, "reason" text, "enteredByOffice" integer not null, "receivedAt" integer not null, "clockOffsetMs" integer, "clockFlag" text, constraint "jobEvents_pkey" primary key ("id")) strict
create unique index "jobEvents_0_jobId" on "jobEvents" ("jobId", "sequence")
create index "jobEvents_1_orgId" on "jobEvents" ("orgId", "at", "id")
create index "jobEvents_2_driverId" on "jobEvents" ("driverId", "at", "id")
create table "jobPlaces" ("orgId" text not null references "organisations", "searchText" text not null, "address" text not null, "lat" real, "lng" real, "usedAt" integer not null, constraint "jobPlaces_pkey" primary key ("orgId", "searchText")) strict
create index "jobPlaces_0_orgId" on "jobPlaces" ("orgId", "usedAt")
create table "vehicles" ("id" text not null, "orgId" text not null references "organisations", "rego" text not null, "type" text not null, "description" text default '' not null, "odometerKm" integer default 0 not null, "odometerAt" integer, "payloadKg" real, "licenceClass" text, "active" integer default 1 not null, "version" integer default 1 not null, constraint "vehicles_pkey" primary key ("id")) strict
create unique index "vehicles_0_orgId" on "vehicles" ("orgId", "rego")
create table "loadChecks" ("id" text not null references "checklistResponses", "orgId" text not null references "organisations", "jobId" text not null references "jobs", "attempt" integer not null, "driverId" text not null references "users", "submittedAt" integer not null, "vehicleId" text references "vehicles", "trailerIds" text not null, "regos" text not null, "weightKg" real not null, "weightSource" text, "bookedKg" real not null, "onBoardKg" real not null, "payloadLimitKg" real, "dangerousGoods" integer not null, "goods" text not null, "photoKeys" text not null, "reusedPhotoKeys" text not null, "failures" text not null, "lat" real, "lng" real, "accuracyM" real, "receivedAt" integer not null, "clockOffsetMs" integer, "clockFlag" text, "state" text not null, "queue" text, "alertDueAt" integer, constraint "loadChecks_pkey" primary key ("id")) strict
create unique index "loadChecks_0_jobId" on "loadChecks" ("jobId", "attempt")
create index "loadChecks_1_orgId" on "loadChecks" ("orgId", "submittedAt", "id")
create index "loadChecks_2_orgId" on "loadChecks" ("orgId", "queue", "receivedAt", "id") where "queue" is not null
create index "loadChecks_3_alertDueAt" on "loadChecks" ("alertDueAt") where "alertDueAt" is not null
create table "loadDecisions" ("id" text not null, "jobId" text not null references "jobs", "checkId" text not null references "loadChecks", "outcome" text not null, "route" text, "byUserId" text references "users", "reason" text not null, "changes" text not null, "withdrawn" integer not null, "at" integer not null, "receivedAt" integer not null, "clockOffsetMs" integer, "clockFlag" text, constraint "loadDecisions_pkey" primary key ("id")) strict
create index "loadDecisions_0_jobId" on "loadDecisions" ("jobId")
create unique index "loadDecisions_1_checkId" on "loadDecisions" ("checkId") where "outcome" in ('approved', 'rejected')
create table "loadAuthorities" ("id" text not null, "orgId" text not null references "organisations", "jobId" text not null references "jobs", "byUserId" text not null references "users", "note" text not null, "at" integer not null, "withdrawnAt" integer, constraint "loadAuthorities_pkey" primary key ("id")) strict
create index "loadAuthorities_0_jobId" on "loadAuthorities" ("jobId")
create index "loadAuthorities_1_byUserId" on "loadAuthorities" ("byUserId") where "withdrawnAt" is null
create table "attachments" ("key" text not null references "media", "subjectKind" text not null, "subjectId" text not null, constraint "attachments_pkey" primary key ("key", "subjectKind", "subjectId")) strict
create table "partnerLinks" ("id" text not null, "fromOrgId" text not null references "organisations", "toOrgId" text not null references "organisations", "createdAt" integer not null, "changedAt" integer not null, "pair" text not null, "status" text not null, constraint "partnerLinks_pkey" primary key ("id")) strict
create unique index "partnerLinks_0_pair" on "partnerLinks" ("pair") where "status" in ('pending', 'active')
create index "partnerLinks_1_fromOrgId" on "partnerLinks" ("fromOrgId", "status")
create index "partnerLinks_2_toOrgId" on "partnerLinks" ("toOrgId", "status")
create table "jobOffers" ("id" text not null, "fromOrgId" text not null references "organisations", "toOrgId" text not null references "organisations", "createdAt" integer not null, "changedAt" integer not null, "linkId" text not null references "partnerLinks", "jobId" text not null references "jobs", "status" text not null, "note" text not null, "reason" text not null, "lastSeen" text, constraint "jobOffers_pkey" primary key ("id")) strict
create index "jobOffers_0_jobId" on "jobOffers" ("jobId", "fromOrgId", "createdAt", "id")
create index "jobOffers_1_jobId" on "jobOffers" ("jobId", "toOrgId", "createdAt", "id")
create index "jobOffers_2_linkId" on "jobOffers" ("linkId")
create index "jobOffers_3_fromOrgId" on "jobOffers" ("fromOrgId", "createdAt", "id")
create index "jobOffers_4_toOrgId" on "jobOffers" ("toOrgId", "createdAt", "id")
create index "jobOffers_5_fromOrgId" on "jobOffers" ("fromOrgId", "status", "createdAt", "id")
create index "jobOffers_6_toOrgId" on "jobOffers" ("toOrgId", "status", "createdAt", "id")
create table "serverFacts" ("name" text not null, "value" text not null, constraint "serverFacts_pkey" primary key ("name")) strict
create table "receipts" ("userId" text not null, "key" text not null, "requestHash" text not null, "status" integer not null, "answer" text not null, "at" integer not null, constraint "receipts_pkey" primary key ("userId", "key")) strict
create table "pullVersions" ("id" text not null, "version" integer not null, constraint "pullVersions_pkey" primary key ("id")) strict
create table "throttles" ("id" text not null, "tries" integer not null, "resetsAt" integer not null, constraint "throttles_pkey" primary key ("id")) strict
create index "throttles_0_resetsAt" on "throttles" ("resetsAt")
create table "savedReports" ("id" text not null, "orgId" text not null references "organisations", "name" text not null, "entity" text not null, "fields" text not null, "filters" text not null, "createdBy" text not null references "users", "createdAt" integer not null, "archivedAt" integer, "version" integer default 1 not null, constraint "savedReports_pkey" primary key ("id")) strict
create index "savedReports_0_orgId" on "savedReports" ("orgId", "name", "id")
create table "shifts" ("id" text not null, "orgId" text not null references "organisations", "driverId" text not null references "users", "vehicleId" text not null references "vehicles", "trailerIds" text not null, "startAt" integer not null, "workStartAt" integer not null, "endAt" integer, "startOdometer" integer not null, "endOdometer" integer, "status" text not null, "ending" text, "endEnteredAt" integer, "checkId" text not null, "blocks" text not null, "override" text, "flags" text not null, "receivedAt" integer not null, "clockOffsetMs" integer, "clockFlag" text, constraint "shifts_pkey" primary key ("id")) strict
create index "shifts_0_orgId" on "shifts" ("orgId", "startAt", "id")
create index "shifts_1_orgId" on "shifts" ("orgId", "status", "startAt", "id")
create index "shifts_2_driverId" on "shifts" ("driverId", "startAt", "id")
create index "shifts_3_driverId" on "shifts" ("driverId", "endAt")
create index "shifts_4_driverId" on "shifts" ("driverId", "endEnteredAt") where "endEnteredAt" is not null
create index "shifts_5_vehicleId" on "shifts" ("vehicleId", "startAt", "id")
create index "shifts_6_startAt" on "shifts" ("startAt") where "endAt" is null
create table "shiftEvents" ("id" text not null, "shiftId" text not null references "shifts", "kind" text not null, "at" integer not null, "receivedAt" integer not null, "byUserId" text references "users", "summary" text not null, "note" text not null, constraint "shiftEvents_pkey" primary key ("id")) strict
create index "shiftEvents_0_shiftId" on "shiftEvents" ("shiftId")
create table "defects" ("id" text not null, "orgId" text not null references "organisations", "vehicleId" text not null references "vehicles", "shiftId" text references "shifts", "itemId" text, "text" text not null, "note" text not null, "critical" integer not null, "photoKeys" text not null, "openedAt" integer not null, "openedBy" text not null references "users", "clearedAt" integer, "clearedBy" text references "users", "clearedNote" text, "receivedAt" integer not null, "clockOffsetMs" integer, "clockFlag" text, constraint "defects_pkey" primary key ("id")) strict
create index "defects_0_orgId" on "defects" ("orgId", "openedAt", "id")
create index "defects_1_orgId" on "defects" ("orgId", "openedAt", "id") where "clearedAt" is null
create index "defects_2_vehicleId" on "defects" ("vehicleId", "openedAt", "id")
create index "defects_3_shiftId" on "defects" ("shiftId", "orgId", "openedAt", "id") where "shiftId" is not null`;

const APPEND_ONLY = `auditEntries refusedRecords checklistTemplates checklistResponses
  checklistAnswers proofs proofNotes failedDeliveries workRestEntries fatigueLimits
  trackingChanges trackingNoticeAnswers movedRests inductionVersions inductionReviews jobEvents
  loadDecisions shiftEvents`;

const forPostgres = (statement: string): string =>
  statement
    .replaceAll('" text', '" text collate "C"')
    .replaceAll('" integer', '" bigint')
    .replaceAll('" real', '" double precision')
    .replaceAll('" blob', '" bytea')
    .replace(/references "\w+"/g, "$& deferrable")
    .replace(/ strict$/, "");

export async function up({ db, dialect }: SchemaEditor): Promise<void> {
  const run = (statement: string) => sql.raw(statement).execute(db);
  for (const statement of TABLES_AND_INDEXES.trim().split("\n")) {
    await run(dialect === "postgres" ? forPostgres(statement) : statement);
  }
  if (dialect === "postgres") {
    await run(`create or replace function refuse_change() returns trigger language plpgsql
      as $$ begin raise exception 'append-only table'; end $$`);
  }
  const refusal =
    dialect === "postgres"
      ? "for each row execute function refuse_change()"
      : "begin select raise(abort, 'append-only table'); end";
  for (const table of APPEND_ONLY.split(/\s+/)) {
    for (const verb of ["update", "delete"]) {
      await run(`create trigger "${table}_no_${verb}" before ${verb} on "${table}" ${refusal}`);
    }
  }
}

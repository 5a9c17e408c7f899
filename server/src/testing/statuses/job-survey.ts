import type { Dashboard } from "@tjd/core/contracts/dashboard";
import type { Proof } from "@tjd/core/contracts/deliveries";
import type { Job, JobSummary } from "@tjd/core/contracts/jobs";
import type { LoadCounts, LoadHistory, QueuedLoad } from "@tjd/core/contracts/loads";
import type { JobOffer, PartnerLink } from "@tjd/core/contracts/partners";
import { isFinished, isUnderWay, JOB_STATUSES } from "@tjd/core/jobs/states";
import { LOAD_WAIT_ALERT_MS } from "@tjd/core/loads/approval";
import { instantAt } from "@tjd/core/time/calendar";
import type { Seen, Survey } from "./survey";
import { everyRow, nowAt, reportRows, todayAt } from "./world";

async function surveyCounts(seen: Seen, survey: Survey, jobs: JobSummary[]): Promise<void> {
  const { office } = seen;
  const { jobCounts } = await office.get<Dashboard>("/dashboard");
  const midnight = instantAt(seen.zone, todayAt(seen));
  const todays = jobs.filter(({ finishedAt }) => !finishedAt || Date.parse(finishedAt) >= midnight);
  for (const status of JOB_STATUSES) {
    const view = isFinished(status) ? "&view=finished_today" : "";
    const opened = await everyRow<JobSummary>(office, `/jobs?status=${status}${view}`);
    survey.count(`${status} jobs`, jobCounts[status], opened);
    survey.members(`${status} jobs`, {
      opened,
      all: todays.filter((job) => job.status === status),
    });
  }
  survey.members("jobs that need action", {
    filter: await everyRow(office, "/jobs?view=needs_action"),
    all: jobs.filter((job) => job.hasConflict || job.deliveryProblem === "not_delivered"),
  });
}

/** Gives its check, if that waits for this firm's decision. */
async function surveyJob(seen: Seen, survey: Survey, job: JobSummary): Promise<{ id: string }[]> {
  const { office, driverIds } = seen;
  const { id, number, status, loadApproval, windowEnd, finishedAt } = job;
  const page = await office.get<Job>(`/jobs/${id}`);
  const loads = await office.get<LoadHistory>(`/jobs/${id}/load-history`);
  const proofs = await everyRow<Proof>(office, `/proofs-of-delivery?jobId=${id}`);
  const conflicts = proofs.filter(({ state }) => state === "conflict");
  survey.status(`job ${number}`, { list: status, page: page.status, loads: loads.job.status });
  survey.status(`load ${number}`, {
    list: loadApproval,
    page: page.loadApproval,
    loads: loads.job.loadApproval,
  });
  survey.status(`conflict ${number}`, { list: job.hasConflict, proofs: conflicts.length > 0 });

  const judgedAt = finishedAt ? Date.parse(finishedAt) : nowAt(seen);
  const isLate = status !== "cancelled" && judgedAt > Date.parse(windowEnd);
  survey.status(`late ${number}`, { times: status === "delivered" ? isLate : null });
  if (isLate) survey.cause("job_late", id);
  const isCarrier = job.assigneeOrgId === office.user.orgId;
  for (const { orgId } of conflicts) {
    const settler = orgId === job.assigneeOrgId && status !== "cancelled" ? orgId : job.ownerOrgId;
    if (settler === office.user.orgId) survey.cause("job_conflict", id);
  }
  if (isFinished(status)) return [];
  if (job.deliveryProblem === "not_delivered") survey.cause("delivery_failed", id);
  if (!isCarrier) return [];

  if (job.driverId && !driverIds.includes(job.driverId)) survey.cause("job_driver_inactive", id);
  if (isUnderWay(status) && loadApproval !== "approved") survey.cause("load_recheck", id);
  const waiting = loads.checks.filter(({ state }) => state === "waiting");
  survey.status(`wait ${number}`, {
    job: Number(loadApproval === "pending"),
    checks: waiting.length,
  });
  return waiting;
}

async function surveyQueues(seen: Seen, survey: Survey): Promise<void> {
  const { office } = seen;
  const counts = await office.get<LoadCounts>("/load-queue/counts");
  const queue = await everyRow<QueuedLoad>(office, "/load-queue");
  survey.count("loads waiting", counts.waiting, queue);
  survey.count("loads to review", counts.review, await everyRow(office, "/load-queue?list=review"));
  survey.members("loads waiting", { queue });
  for (const { id, receivedAt } of queue)
    if (nowAt(seen) - Date.parse(receivedAt) >= LOAD_WAIT_ALERT_MS)
      survey.cause("load_waiting", id);
}

async function surveyPartners({ office }: Seen, survey: Survey, jobs: JobSummary[]): Promise<void> {
  const isOurs = ({ toOrgId }: { toOrgId: string }): boolean => toOrgId === office.user.orgId;
  const links = await everyRow<PartnerLink>(office, "/partner-links?status=pending");
  const offers = await everyRow<JobOffer>(office, "/job-offers?status=offered");
  for (const { id } of links.filter(isOurs)) survey.cause("partner_request", id);
  for (const { id } of offers.filter(isOurs)) survey.cause("job_offer", id);
  survey.members("jobs on offer", {
    jobs: jobs.filter(({ offered }) => offered),
    offers: offers.filter((offer) => !isOurs(offer)).map(({ jobId }) => ({ id: jobId })),
  });
}

function surveyPhones({ phones }: Seen, survey: Survey, all: JobSummary[]): void {
  const isInHand = ({ status }: JobSummary): boolean => status !== "draft" && !isFinished(status);
  for (const { user, jobs, alerts } of phones) {
    survey.members(`${user.name}'s jobs`, {
      phone: jobs.filter(isInHand),
      office: all.filter((job) => job.driverId === user.id && isInHand(job)),
    });
    for (const { number, status, loadApproval } of jobs) {
      survey.status(`job ${number}`, { phone: status });
      survey.status(`load ${number}`, { phone: loadApproval });
    }
    for (const { id, kind, jobId, detail, resolvedAt } of alerts) {
      if (kind !== "load_decided" || resolvedAt) continue;
      const job = jobs.filter(isInHand).find((one) => one.id === jobId);
      survey.status(`load news ${id}`, { news: detail.outcome, job: job?.loadApproval });
    }
  }
}

export async function surveyJobs(seen: Seen, survey: Survey): Promise<void> {
  const jobs = await everyRow<JobSummary>(seen.office, "/jobs");
  const histories = [];
  for (const job of jobs) histories.push(...(await surveyJob(seen, survey, job)));
  survey.members("loads waiting", { histories });
  for (const { number, status } of seen.board.jobs)
    survey.status(`job ${number}`, { board: status });
  for (const row of await reportRows(seen, "jobs", ["number", "status", "loadApproval", "late"])) {
    survey.status(`job ${row.number}`, { report: row.status });
    survey.status(`load ${row.number}`, { report: row.loadApproval });
    survey.status(`late ${row.number}`, { report: row.late });
  }
  surveyPhones(seen, survey, jobs);
  await surveyCounts(seen, survey, jobs);
  await surveyQueues(seen, survey);
  await surveyPartners(seen, survey, jobs);
}

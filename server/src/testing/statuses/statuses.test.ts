import { iso } from "@tjd/core/time/iso";
import { MINUTE } from "@tjd/core/time/units";
import { expect, onTestFinished, test } from "vitest";
import { startTestServer } from "../test-server";
import { KINDS_SURVEYED, surveyAlerts } from "./alert-survey";
import { HOURS_ACTIONS } from "./hours-actions";
import { surveyHours } from "./hours-survey";
import { JOB_ACTIONS } from "./job-actions";
import { surveyJobs } from "./job-survey";
import { REGISTER_ACTIONS } from "./register-actions";
import { surveyInductions, surveyRegister } from "./register-survey";
import { SHIFT_ACTIONS } from "./shift-actions";
import { surveyShifts } from "./shift-survey";
import { lookAt, Survey } from "./survey";
import { newWorld, NothingToDo } from "./world";

const FIRST_SEED = Number(process.env.PROPERTY_SEED ?? 0);
const RUNS = Number(process.env.PROPERTY_RUNS ?? 4);
const SPARE_SEEDS = 20;
const STEPS = 80;
const SEED_TIMEOUT = 120_000;

async function acknowledge(world) {
  return world.home.office.patch(`/alerts/${(await world.anyAt("/alerts?open=true")).id}`);
}

const AREAS = [JOB_ACTIONS, SHIFT_ACTIONS, HOURS_ACTIONS, REGISTER_ACTIONS];
const PARTS = [surveyJobs, surveyShifts, surveyHours, surveyRegister, surveyInductions];

/** Each seed favours one area, so that its records get long histories. */
function actionsFor(seed) {
  const favoured = AREAS[seed % AREAS.length];
  return [...AREAS, favoured, favoured, favoured, [[3, acknowledge]]]
    .flat()
    .flatMap(([weight, play]) => Array(weight).fill(play));
}

/** Notes each write and its answer, to show how a failure came about. */
function recording(server, writes) {
  async function transport(method, path, body, headers) {
    const reply = await server.transport(method, path, body, headers);
    if (method !== "GET" && path !== "/reports/run") {
      const sent = JSON.stringify(body, (key, value) => (key === "answers" ? undefined : value));
      const answer = `${reply.status} ${reply.body?.code ?? reply.body?.id}`;
      writes.push(`${iso(server.now())} ${method} ${path} ${sent} → ${answer}`);
    }
    return reply;
  }
  return { ...server, transport };
}

/** False when there was nothing to act on. A refusal counts, as it may still store a record. */
async function played(action, world) {
  try {
    await action(world);
  } catch (error) {
    if (error instanceof NothingToDo) return false;
    if (!/^\w+ \S+: 4\d\d /.test(error.message)) throw error;
  }
  return true;
}

/** Gives the kinds of the firm's unresolved alerts. */
async function check(firm, parts, writes) {
  const [seen, survey] = [await lookAt(firm), new Survey()];
  for (const part of [...parts, surveyAlerts]) await part(seen, survey);
  const story = writes.join("\n");
  expect(survey.wrongCounts, story).toEqual([]);
  expect(survey.disagreements, story).toEqual([]);
  expect(survey.wrongAlerts, story).toEqual([]);
  return seen.alerts.filter(({ resolvedAt }) => !resolvedAt).map(({ kind }) => kind);
}

const unmetKinds = new Set(KINDS_SURVEYED);

async function playSeed(seed) {
  const server = await startTestServer({ now: "2027-03-10T06:00:00+10:00" });
  onTestFinished(() => server.close());
  const writes = [`Seed ${seed}`];
  const world = await newWorld(recording(server, writes), seed);
  const actions = actionsFor(seed);
  for (let step = 0; step < STEPS; step++) {
    // The sweep comes first, so that a write must put its own alerts right.
    await world.pass(MINUTE);
    while (!(await played(world.oneOf(actions), world)));
    for (const kind of await check(world.home, PARTS, writes)) unmetKinds.delete(kind);
    for (const kind of await check(world.partner, [surveyJobs], writes)) unmetKinds.delete(kind);
  }
}

test.each(Array.from({ length: RUNS }, (_, run) => FIRST_SEED + run))(
  "after each action of seed %i, counts equal their lists, routes agree and alerts match their causes",
  { timeout: SEED_TIMEOUT },
  playSeed,
);

// Any change of behaviour sends a seed down another path, so spare ones make up what is missed.
test.skipIf(process.env.PROPERTY_SEED)(
  "the actions bring about every kind of alert that is surveyed",
  { timeout: SPARE_SEEDS * SEED_TIMEOUT },
  async () => {
    for (let spare = 0; spare < SPARE_SEEDS && unmetKinds.size > 0; spare++)
      await playSeed(RUNS + spare);
    expect([...unmetKinds]).toEqual([]);
  },
);

import type { KindAbout } from "@tjd/core/alerts/kinds";
import type { Alert } from "@tjd/core/contracts/alerts";
import type { User } from "@tjd/core/contracts/accounts";
import type { Board } from "@tjd/core/contracts/scheduler";
import type { Vehicle } from "@tjd/core/contracts/vehicles";
import type { Firm as FirmPull, OwnWork } from "@tjd/core/contracts/workset";
import { everyRow, todayAt, type Firm } from "./world";

/** The reads that several parts of a survey share. */
export interface Seen extends Firm {
  alerts: Alert[];
  users: User[];
  /** Those who are active and hold the role. */
  driverIds: string[];
  vehicles: Vehicle[];
  board: Board;
  /** What each active driver's phone pulls. */
  phones: (OwnWork & FirmPull)[];
}

export async function lookAt(firm: Firm): Promise<Seen> {
  const { office, drivers } = firm;
  const users = await office.list<User>("/users");
  const driverIds = users
    .filter(({ active, role }) => active && role === "driver")
    .map(({ id }) => id);
  const phones = [];
  for (const driver of drivers.filter(({ id }) => driverIds.includes(id))) {
    const own = await driver.get<OwnWork>("/me/workset");
    phones.push({ ...own, ...(await driver.get<FirmPull>("/me/firm")) });
  }
  return {
    ...firm,
    users,
    driverIds,
    phones,
    alerts: await everyRow(office, "/alerts"),
    vehicles: await office.list("/vehicles"),
    board: await office.get(`/schedule?from=${todayAt(firm)}&days=1`),
  };
}

/** What one firm's routes say at one moment. */
export class Survey {
  readonly wrongCounts: string[] = [];
  readonly wrongAlerts: string[] = [];
  /** Each as an alert's kind, its record and any words that tell it from others of that kind. */
  readonly causes: string[] = [];
  private readonly answers = new Map<string, Record<string, string>>();

  count(name: string, count: number, list: unknown[]): void {
    if (count !== list.length) this.wrongCounts.push(`${name}: ${count}, but ${list.length} rows`);
  }

  /** What each of some routes gives for one thing. */
  status(thing: string, byRoute: Record<string, unknown>): void {
    const given = this.answers.get(thing) ?? {};
    for (const [route, answer] of Object.entries(byRoute)) given[route] = JSON.stringify(answer);
    this.answers.set(thing, given);
  }

  /** Lists that must hold the same records. */
  members(thing: string, byRoute: Record<string, { id: string }[]>): void {
    for (const [route, items] of Object.entries(byRoute))
      this.status(thing, { [route]: items.map(({ id }) => id).sort() });
  }

  cause(kind: KindAbout<"state">, refId: string, words = ""): void {
    this.causes.push(`${kind} ${refId} ${words}`);
  }

  get disagreements(): [string, Record<string, string>][] {
    return [...this.answers].filter(([, given]) => new Set(Object.values(given)).size > 1);
  }
}

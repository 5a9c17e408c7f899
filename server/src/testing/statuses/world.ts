import type { Page } from "@tjd/core/contracts/common";
import type { EntityName, FieldName } from "@tjd/core/reports/catalogue";
import { dateIn, plusDays, type CalendarDate } from "@tjd/core/time/calendar";
import type { Zone } from "@tjd/core/time/zones";
import fc from "fast-check";
import { addPerson, signUpFirm } from "../../accounts/testing";
import { confirmHistory } from "../../fatigue/testing";
import { addTrailer, addVehicle } from "../../vehicles/testing";
import type { Person } from "../person";
import type { TestServer } from "../test-server";

type Identified = { id: string };

export interface Firm {
  office: Person;
  zone: Zone;
  drivers: Person[];
  trucks: Identified[];
  trailer: Identified;
}

/** An action found no record to act on. */
export class NothingToDo extends Error {}

/** How often it is drawn, and what it does. It may be refused. */
export type Action = [weight: number, play: (world: World) => Promise<unknown>];

/** Two firms on one server, and the choices that a seed makes among their records. */
export class World {
  private readonly draws: Iterator<number>;
  /** Ids differ from run to run, so records are chosen by the order in which they were first met. */
  private readonly met: string[] = [];

  constructor(
    readonly server: TestServer,
    readonly home: Firm,
    readonly partner: Firm,
    seed: number,
  ) {
    this.draws = fc.sample(fc.infiniteStream(fc.noBias(fc.nat())), { seed, numRuns: 1 })[0]!;
  }

  oneOf<const Choice>(choices: readonly Choice[]): Choice {
    if (choices.length === 0) throw new NothingToDo();
    return choices[this.draws.next().value % choices.length]!;
  }

  anyOf<Item extends Identified>(items: Item[], fits: (item: Item) => unknown = () => true): Item {
    this.met.push(...items.map(({ id }) => id).filter((id) => !this.met.includes(id)));
    const placeOf = ({ id }: Item): number => this.met.indexOf(id);
    return this.oneOf(items.filter(fits).sort((a, b) => placeOf(a) - placeOf(b)));
  }

  /** Any fitting record of one of the home firm's lists. */
  async anyAt<Item extends Identified>(
    path: string,
    fits?: (item: Item) => unknown,
  ): Promise<Item> {
    return this.anyOf(await everyRow<Item>(this.home.office, path), fits);
  }

  firmOf(orgId: string): Firm {
    return this.home.office.user.orgId === orgId ? this.home : this.partner;
  }

  driverOf({ driverId }: { driverId: string | null }): Person {
    return [...this.home.drivers, ...this.partner.drivers].find(({ id }) => id === driverId)!;
  }

  inDays(days: number): CalendarDate {
    return plusDays(todayAt(this.home), days);
  }

  async pass(ms: number): Promise<void> {
    this.server.clock.advance(ms);
    await this.server.sweep();
  }
}

export const nowAt = ({ office }: Firm): number => office.site.now();
export const todayAt = (firm: Firm): CalendarDate => dateIn(firm.zone, nowAt(firm));

async function everyPage<Item>(read: (cursor?: string) => Promise<Page<Item>>): Promise<Item[]> {
  let page = await read();
  const { items } = page;
  while (page.nextCursor) items.push(...(page = await read(page.nextCursor)).items);
  return items;
}

export function everyRow<Item>(reader: Person, path: string): Promise<Item[]> {
  const next = `${path}${path.includes("?") ? "&" : "?"}cursor=`;
  return everyPage((cursor) => reader.get(cursor ? next + encodeURIComponent(cursor) : path));
}

export function reportRows<Name extends EntityName, Field extends FieldName<Name>>(
  { office }: Firm,
  entity: Name,
  fields: Field[],
): Promise<Record<Field, unknown>[]> {
  return everyPage((cursor) => office.post("/reports/run", { entity, fields, cursor }));
}

async function newFirm(server: TestServer, driverNames: string[]): Promise<Firm> {
  const office = await signUpFirm(server);
  const firm: Firm = {
    office,
    zone: "Australia/Brisbane",
    drivers: [],
    trucks: [],
    trailer: await addTrailer(office),
  };
  for (const name of driverNames) {
    const driver = await addPerson(office, "driver", { name });
    await confirmHistory(driver);
    firm.drivers.push(driver);
    firm.trucks.push(await addVehicle(office));
  }
  return firm;
}

export async function newWorld(server: TestServer, seed: number): Promise<World> {
  const home = await newFirm(server, ["Ann", "Bob"]);
  return new World(server, home, await newFirm(server, ["Pat"]), seed);
}

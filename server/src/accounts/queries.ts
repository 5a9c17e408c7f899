import { uploadsUntil, withRemainingRoles } from "@tjd/core/access/deactivation";
import { can, type Right } from "@tjd/core/access/roles";
import type { User, UserQuery } from "@tjd/core/contracts/accounts";
import type { Page } from "@tjd/core/contracts/common";
import { iso } from "@tjd/core/time/iso";
import type { z } from "zod";
import { readPage } from "../db/paging";
import type { Db, NewRow, Row, RowChange } from "../db/schema";
import { fromJson } from "../db/table";
import type { Caller, Read, Server, Work } from "../http/context";
import type { TokenHolder } from "../http/services";
import { forgetCallers, keptCaller } from "./callers";

export function withRoles<Stored extends Pick<Row<"users">, "extraRoles">>(
  row: Stored,
): Omit<Stored, "extraRoles"> & Pick<User, "extraRoles"> {
  return { ...row, extraRoles: fromJson(row.extraRoles) };
}

export function isActiveDriver(
  row: Pick<Row<"users">, "role" | "extraRoles" | "deactivatedAt">,
): boolean {
  return row.deactivatedAt === null && can(withRoles(row), "drive");
}

export function presentUser(row: Row<"users">): User {
  const { id, orgId, name, phone, email, role, version } = row;
  const [active, invited] = [row.deactivatedAt === null, row.passwordHash === null];
  const graceEnd = uploadsUntil(withRoles(row));
  return {
    id,
    orgId,
    name,
    phone,
    email,
    role,
    extraRoles: fromJson(row.extraRoles),
    active,
    invited,
    ...(graceEnd !== null && { uploadsUntil: iso(graceEnd) }),
    version,
  };
}

export function userRowBy(
  db: Db,
  field: "id" | "email",
  value: string,
): Promise<Row<"users"> | undefined> {
  return db.selectFrom("users").selectAll().where(field, "=", value).executeTakeFirst();
}

/** One of the organisation's own people. */
export async function findUser(db: Db, orgId: string, id: string): Promise<User | undefined> {
  const row = await userRowBy(db, "id", id);
  return row?.orgId === orgId ? presentUser(row) : undefined;
}

/** Undefined when the email is taken. */
export function insertUser(db: Db, values: NewRow<"users">): Promise<Row<"users"> | undefined> {
  return db
    .insertInto("users")
    .values(values)
    .onConflict((clash) => clash.column("email").doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function updateUser(
  work: Work,
  id: string,
  change: RowChange<"users">,
): Promise<Row<"users">> {
  forgetCallers(work);
  return work.db
    .updateTable("users")
    .set((row) => ({ ...change, version: row("version", "+", 1) }))
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function countUsers(db: Db, orgId: string): Promise<number> {
  const { count } = await db
    .selectFrom("users")
    .select((rows) => rows.fn.countAll<number>().as("count"))
    .where("orgId", "=", orgId)
    .where("deactivatedAt", "is", null)
    .executeTakeFirstOrThrow();
  return count;
}

export function listUsers(
  { db, caller }: Read,
  query: z.output<typeof UserQuery>,
): Promise<Page<User>> {
  const { role, active } = query;
  const users = db
    .selectFrom("users")
    .selectAll()
    .where("orgId", "=", caller.orgId)
    .$if(active !== undefined, (found) =>
      found.where("deactivatedAt", active ? "is" : "is not", null),
    )
    .$if(!!role, (found) =>
      found.where((where) =>
        where("role", "=", role!).or("extraRoles", "like", `%"${role}"%` as never),
      ),
    );
  return readPage(users, { by: "users.name", direction: "asc", isText: true }, query, presentUser);
}

/** The organisation's active people who hold a right, by name. */
export async function holdersOf(db: Db, orgId: string, right: Right): Promise<User[]> {
  const rows = await db
    .selectFrom("users")
    .selectAll()
    .where("orgId", "=", orgId)
    .where("deactivatedAt", "is", null)
    .$if(right !== "drive", (found) =>
      found.where((where) => where("role", "<>", "driver").or("extraRoles", "<>", "[]" as never)),
    )
    .orderBy("name")
    .execute();
  return rows.map(presentUser).filter((user) => can(user, right));
}

export async function someoneElseHolds({ db, caller }: Read, right: Right): Promise<boolean> {
  return (await holdersOf(db, caller.orgId, right)).some((user) => user.id !== caller.id);
}

async function callerFor(db: Db, holder: TokenHolder): Promise<Caller | undefined> {
  const row = await db
    .selectFrom("users")
    .innerJoin("organisations", "organisations.id", "users.orgId")
    .select([
      "users.id",
      "orgId",
      "users.name",
      "role",
      "extraRoles",
      "deactivatedAt",
      "lastContactAt",
      "timezone",
    ])
    .where("users.id", "=", holder.id)
    .where("passwordNumber", "=", holder.passwordNumber)
    .executeTakeFirst();
  return row && withRemainingRoles(withRoles(row));
}

export async function findCaller({ db, env }: Server, token: string): Promise<Caller | undefined> {
  const holder = await env.accessTokens.read(token);
  return holder ? keptCaller(env, holder, () => callerFor(db, holder)) : undefined;
}

export interface Contact {
  id: string;
  lastContactAt: number;
}

export async function setLastContact(db: Db, { id, lastContactAt }: Contact): Promise<void> {
  // eslint-disable-next-line no-restricted-syntax -- no right depends on it
  await db.updateTable("users").set({ lastContactAt }).where("id", "=", id).execute();
}

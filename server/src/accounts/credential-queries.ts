import type { Db, NewRow, Row } from "../db/schema";
import type { Scope } from "../http/context";

type Purpose = Row<"oneTimeCodes">["purpose"];

export async function insertCode(db: Db, code: NewRow<"oneTimeCodes">): Promise<void> {
  await db.insertInto("oneTimeCodes").values(code).execute();
}

export async function deletePasswordCodes(db: Db, userId: string): Promise<void> {
  await db
    .deleteFrom("oneTimeCodes")
    .where("userId", "=", userId)
    .where("purpose", "=", "password")
    .execute();
}

/** Their invite or reset, and the sign-up links that they issued. */
export async function deleteCodesOf(db: Db, userId: string): Promise<void> {
  await db.deleteFrom("oneTimeCodes").where("userId", "=", userId).execute();
}

/** Uses a code up, and gives the id of the user whom it names. */
export async function takeCode(
  { db, now }: Scope,
  purpose: Purpose,
  hash: string,
): Promise<string | undefined> {
  const code = await db
    .deleteFrom("oneTimeCodes")
    .where("hash", "=", hash)
    .where("purpose", "=", purpose)
    .where("expiresAt", ">", now)
    .returning("userId")
    .executeTakeFirst();
  return code?.userId;
}

export async function insertRefreshToken(db: Db, token: NewRow<"refreshTokens">): Promise<void> {
  await db.insertInto("refreshTokens").values(token).execute();
}

export function extendRefreshToken(
  { db, now }: Scope,
  hash: string,
  expiresAt: number,
): Promise<Row<"refreshTokens"> | undefined> {
  return db
    .updateTable("refreshTokens")
    .set({ expiresAt })
    .where("hash", "=", hash)
    .where("expiresAt", ">", now)
    .returningAll()
    .executeTakeFirst();
}

/** Deletes a token with the other successors that it was given, whose replies were lost. */
export async function retireRefreshToken(
  db: Db,
  used: Row<"refreshTokens">,
  parentHash: string,
): Promise<void> {
  await db
    .deleteFrom("refreshTokens")
    .where("signInId", "=", used.signInId)
    .where((where) => where("hash", "=", parentHash).or("parentHash", "=", parentHash))
    .where("hash", "<>", used.hash)
    .execute();
}

/** Deletes and gives a sign-in's tokens, if every one of them runs out before `expiresAt`. */
export function takeTokensOlderThan(
  db: Db,
  signInId: string,
  expiresAt: number,
): Promise<Row<"refreshTokens">[]> {
  const asNew = db
    .selectFrom("refreshTokens")
    .select("hash")
    .where("signInId", "=", signInId)
    .where("expiresAt", ">=", expiresAt);
  return db
    .deleteFrom("refreshTokens")
    .where("signInId", "=", signInId)
    .where(({ not, exists }) => not(exists(asNew)))
    .returningAll()
    .execute();
}

export async function deleteSignInsOf(db: Db, hashes: string[]): Promise<void> {
  if (hashes.length === 0) return;
  const signIns = db.selectFrom("refreshTokens").select("signInId").where("hash", "in", hashes);
  await db.deleteFrom("refreshTokens").where("signInId", "in", signIns).execute();
}

export async function deleteSignIn(db: Db, signInId: string): Promise<void> {
  await db.deleteFrom("refreshTokens").where("signInId", "=", signInId).execute();
}

export async function isSignInLive({ db, now }: Scope, signInId: string): Promise<boolean> {
  const token = await db
    .selectFrom("refreshTokens")
    .select("hash")
    .where("signInId", "=", signInId)
    .where("expiresAt", ">", now)
    .limit(1)
    .executeTakeFirst();
  return token !== undefined;
}

export async function holderOfRefreshToken(db: Db, hash: string): Promise<string | undefined> {
  const token = await db
    .selectFrom("refreshTokens")
    .select("userId")
    .where("hash", "=", hash)
    .executeTakeFirst();
  return token?.userId;
}

export async function holderOfSignIn(db: Db, signInId: string): Promise<string | undefined> {
  const token = await db
    .selectFrom("refreshTokens")
    .select("userId")
    .where("signInId", "=", signInId)
    .limit(1)
    .executeTakeFirst();
  return token?.userId;
}

export async function deleteRefreshTokensOf(db: Db, userId: string): Promise<void> {
  await db.deleteFrom("refreshTokens").where("userId", "=", userId).execute();
}

export async function deleteExpiredRefreshTokens({ db, now }: Scope): Promise<void> {
  await db.deleteFrom("refreshTokens").where("expiresAt", "<=", now).execute();
}

export async function deleteExpiredCodes({ db, now }: Scope): Promise<void> {
  await db.deleteFrom("oneTimeCodes").where("expiresAt", "<=", now).execute();
}

/** Keeps only the newest of the tokens that were issued for `used`, which are filed under `parentHash`. */
export async function trimSuccessors(
  db: Db,
  used: Row<"refreshTokens">,
  parentHash: string | null,
  kept: number,
): Promise<void> {
  const successors = db
    .selectFrom("refreshTokens")
    .select("hash")
    .where("signInId", "=", used.signInId)
    .where("parentHash", parentHash === null ? "is" : "=", parentHash)
    .where("hash", "<>", used.hash);
  await db
    .deleteFrom("refreshTokens")
    .where("hash", "in", successors)
    .where("hash", "not in", successors.orderBy("expiresAt", "desc").limit(kept))
    .execute();
}

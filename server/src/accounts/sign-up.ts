import type { Role } from "@tjd/core/access/roles";
import type { PublicConfig, RegisterRequest } from "@tjd/core/contracts/accounts";
import { atField, refuse, type Refusal } from "@tjd/core/refusals";
import type { z } from "zod";
import { audit } from "../audit/audit";
import { newId } from "../db/ids";
import type { Row } from "../db/schema";
import { readServerFact, claimServerFact } from "../db/server-facts";
import { toJson } from "../db/table";
import type { Scope, Server, Work } from "../http/context";
import { RefusalError } from "../http/refusal-error";
import { rehearse, transact } from "../http/transact";
import { takeCode } from "./credential-queries";
import { insertOrganisation, presentOrganisation } from "./organisation-queries";
import { insertUser } from "./queries";
import { derivedCode, hashOfSecret, randomCode } from "./secrets";
import { startSession, type SignIn } from "./sessions";

const FIRST_ORGANISATION = "firstOrganisation";

/** What the first sign-up must give, so that only the operator can claim a new server. */
export async function setupCode({ db, env }: Server): Promise<string | null> {
  const isNeeded =
    env.settings.SIGN_UP === "link" && !(await readServerFact(db, FIRST_ORGANISATION));
  return isNeeded ? derivedCode(env, "first sign-up") : null;
}

export async function publicConfig({ db, env }: Scope): Promise<PublicConfig> {
  const { SIGN_UP, GOOGLE_MAPS_KEY } = env.settings;
  const isFirst = SIGN_UP !== "closed" && !(await readServerFact(db, FIRST_ORGANISATION));
  return {
    googleMapsKey: GOOGLE_MAPS_KEY ?? null,
    signUp: isFirst ? "first" : SIGN_UP,
    signUpNeedsCode: SIGN_UP === "link",
  };
}

async function checkAdmission(
  work: Work,
  orgId: string,
  signUpCode?: string,
): Promise<Refusal | null> {
  const { SIGN_UP } = work.env.settings;
  if (SIGN_UP === "closed") return refuse("sign_up_closed");
  const needed = await setupCode(work);
  if (needed && hashOfSecret(signUpCode ?? "") !== hashOfSecret(needed))
    return atField("signUpCode", refuse("setup_code_needed"));
  const isFirst = (await claimServerFact(work.db, FIRST_ORGANISATION, orgId)) === orgId;
  if (isFirst || SIGN_UP === "open") return null;
  if (!signUpCode) return refuse("sign_up_closed");
  const isValid = await takeCode(work, "sign_up", hashOfSecret(signUpCode));
  return isValid ? null : atField("signUpCode", refuse("invite_invalid"));
}

export async function register(
  scope: Scope,
  request: z.output<typeof RegisterRequest>,
): Promise<SignIn | Refusal> {
  // Asked first too, so that a stranger cannot make the server hash.
  const barred = await rehearse(scope, (work) => checkAdmission(work, newId(), request.signUpCode));
  if (barred) return barred;
  const passwordHash = await scope.env.passwords.hash(request.password);
  return transact(scope, async (work) => {
    const [orgId, createdAt] = [newId(), work.now];
    const refusal = await checkAdmission(work, orgId, request.signUpCode);
    if (refusal) return refusal;

    let organisation: Row<"organisations"> | undefined;
    while (!organisation) {
      organisation = await insertOrganisation(work.db, {
        ...request.organisation,
        id: orgId,
        code: randomCode(6),
        createdAt,
      });
    }
    const extraRoles: Role[] = request.drives ? ["driver", "dispatcher", "compliance"] : [];
    const { name, email } = request;
    const admin = await insertUser(work.db, {
      id: newId(),
      orgId,
      name,
      email,
      phone: "",
      role: "admin",
      extraRoles: toJson(extraRoles),
      passwordHash,
      createdAt,
    });
    // Thrown, so that the organisation is undone and the sign-up link stays usable.
    if (!admin) throw new RefusalError(atField("email", refuse("email_taken")));
    await audit(
      { ...work, caller: admin },
      {
        action: "created",
        subjectKind: "organisation",
        subjectId: orgId,
        after: presentOrganisation(organisation),
      },
    );
    return startSession(work, admin, request.keepSignedIn);
  });
}

import type { Organisation } from "@tjd/core/contracts/accounts";
import { LIMITS } from "@tjd/core/limits";
import { HOUR } from "@tjd/core/time/units";
import { expect, test } from "vitest";
import { addPerson, signUpFirm } from "../accounts/testing";
import { serverForFile } from "../testing/server-for-file";
import { answerLink, linkFirms, requestLink } from "./testing";

const server = await serverForFile();

const twoFirms = async () =>
  [
    await signUpFirm(server, { organisation: { name: "Inland Haulage" } }),
    await signUpFirm(server, { organisation: { name: "Coastal Freight", abn: "53 004 085 616" } }),
  ] as const;

test("both admins see the other's name and ABN, and only the one asked can accept", async () => {
  const [inland, coastal] = await twoFirms();
  const dispatcher = await addPerson(inland, "dispatcher");
  const { code } = await coastal.get<Organisation>("/organisation");
  const typed = ` ${code.slice(0, 3)}-${code.slice(3)} `.toLowerCase();
  const link = await inland.post<{ id: string }>("/partner-links", { code: typed });
  expect(link).toMatchObject({
    status: "pending",
    partner: { name: "Coastal Freight", abn: "53004085616" },
  });
  expect(await coastal.list("/partner-links")).toMatchObject([
    { partner: { name: "Inland Haulage", abn: "51824753556" } },
  ]);
  expect(await coastal.list("/alerts?open=true")).toMatchObject([{ kind: "partner_request" }]);
  expect(await dispatcher.list("/partner-links")).toEqual([]);

  await expect(answerLink(inland, link, "active")).rejects.toThrow("link_not_yours_to_answer");
  await answerLink(coastal, link, "active");
  await expect(answerLink(coastal, link, "rejected")).rejects.toThrow(
    "This link is already active",
  );
  expect(await coastal.list("/alerts?open=true")).toEqual([]);
  expect(await dispatcher.list("/partner-links")).toMatchObject([{ status: "active" }]);
});

test("a pair has one live link, and may start again once it has ended", async () => {
  const [inland, coastal] = await twoFirms();
  await expect(requestLink(inland, inland)).rejects.toThrow("partner_code_own");
  const first = await requestLink(inland, coastal);
  await expect(requestLink(inland, coastal)).rejects.toThrow("You have already asked Coastal");
  await expect(requestLink(coastal, inland)).rejects.toThrow("Inland Haulage has already asked");
  await answerLink(coastal, first, "rejected");
  await expect(answerLink(coastal, first, "active")).rejects.toThrow("already rejected");

  const second = await linkFirms(coastal, inland);
  await expect(requestLink(inland, coastal)).rejects.toThrow("link_exists");
  await answerLink(inland, second, "revoked");
  const both = await Promise.allSettled([
    requestLink(inland, coastal),
    requestLink(coastal, inland),
  ]);
  expect(both.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
});

test("a firm may try 30 codes an hour", async () => {
  const [inland, coastal] = await twoFirms();
  for (let tries = 0; tries < 30; tries++) {
    const { body } = await inland.send("POST", "/partner-links", { code: "000000" });
    expect(body).toMatchObject({ code: "partner_code_unknown", field: "code" });
  }
  await expect(requestLink(inland, coastal)).rejects.toThrow(/429.*30 partner codes an hour/);
  server.clock.advance(HOUR);
  expect(await requestLink(inland, coastal)).toMatchObject({ status: "pending" });
});

test("a firm holds at most 500 partners", async () => {
  const [inland, coastal] = await twoFirms();
  const waiting = await requestLink(coastal, inland);
  const { orgId } = inland.user;
  const links = Array.from({ length: LIMITS.partners }, (_, place) => ({
    ...{ id: `${orgId} ${place}`, pair: `${orgId} ${place}`, fromOrgId: orgId, toOrgId: orgId },
    ...{ status: "active" as const, createdAt: 0, changedAt: 0 },
  }));
  await server.db.insertInto("partnerLinks").values(links).execute();
  await expect(answerLink(inland, waiting, "active")).rejects.toThrow("limit of 500 partners");
  await expect(requestLink(inland, await signUpFirm(server))).rejects.toThrow(
    "limit of 500 partners",
  );
});

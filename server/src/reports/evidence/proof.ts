import { refuse, type Refusal } from "@tjd/core/refusals";
import type { FastifyReply } from "fastify";
import { audit } from "../../audit/audit";
import { mayRead } from "../../deliveries/access";
import { proofsBy } from "../../deliveries/queries";
import type { Read } from "../../http/context";
import { findVisibleJob } from "../../jobs/access";
import { sendPdf } from "../pdf/send";
import { consignmentFacts, proofBlocks } from "./delivery";

export async function sendProof(
  read: Read,
  id: string,
  reply: FastifyReply,
): Promise<FastifyReply | Refusal> {
  const [proof] = (await mayRead(read, "proofs", id)) ? await proofsBy(read.db, "id", id) : [];
  const job = proof && (await findVisibleJob(read, proof.jobId));
  if (!proof || !job) return refuse("not_found", "Proof of delivery");
  const after = { number: job.number, file: "Proof of delivery PDF" };
  await audit(read, { action: "exported", subjectKind: "job", subjectId: job.id, after });
  return sendPdf(read, reply, `proof-of-delivery-${job.number}.pdf`, async () => ({
    title: `Proof of delivery: job ${job.number}`,
    zone: read.caller.timezone,
    blocks: [
      { heading: "Consignment" },
      { facts: consignmentFacts(proof.consignment) },
      { heading: "Delivery" },
      ...(await proofBlocks(read, proof)),
    ],
  }));
}

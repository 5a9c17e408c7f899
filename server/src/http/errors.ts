import { atField, refuse, type Refusal } from "@tjd/core/refusals";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { isPrimaryKeyClash } from "../db/errors";
import { answerFor, sendAnswer } from "./answer";
import { RefusalError } from "./refusal-error";
import { HungUp } from "./turns";

const FAULT = JSON.stringify({
  code: "server_fault",
  reason: "The server could not do this. Try again",
});

function refusalFor(error: FastifyError): Refusal | null {
  if (error instanceof RefusalError) return error.refusal;
  if (isPrimaryKeyClash(error)) return refuse("id_taken");
  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll("/", ".");
    const refusal = refuse(
      "invalid_input",
      `${field || error.validationContext}: ${issue.message}`,
    );
    return field ? atField(field, refusal) : refusal;
  }
  if (error.statusCode === 413) return refuse("request_too_large");
  if (error.statusCode === 415) return refuse("unsupported_request");
  return error.statusCode && error.statusCode < 500 ? refuse("invalid_input", error.message) : null;
}

/** A fault must never look like a refusal: a device parks refusals, but retries faults. */
export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const refusal = refusalFor(error);
  if (refusal) return sendAnswer(reply, answerFor(refusal));
  // Only the stack is logged: a database error's other fields can quote the row.
  if (!(error instanceof HungUp))
    request.log.error({ route: request.routeOptions.url, stack: error.stack }, "request failed");
  return sendAnswer(reply, { status: 500, json: FAULT });
}

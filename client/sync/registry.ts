import type { Operation } from "./operation";
import { operations as compliance } from "./operations/compliance";
import { operations as deliveries } from "./operations/deliveries";
import { operations as fatigue } from "./operations/fatigue";
import { operations as gps } from "./operations/gps";
import { operations as inductions } from "./operations/inductions";
import { operations as jobs } from "./operations/jobs";
import { operations as loads } from "./operations/loads";
import { operations as shifts } from "./operations/shifts";

export type OperationRegistry = ReadonlyMap<string, Operation>;

/** Every operation that a stored item may name. One that has been released is never removed. */
export const allOperations: OperationRegistry = new Map(
  [compliance, deliveries, fatigue, gps, inductions, jobs, loads, shifts]
    .flat()
    .map((operation) => [operation.name, operation]),
);

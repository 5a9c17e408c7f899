import { instant, integer, table, text } from "../table";

export const plumbingTables = {
  /** Facts about the whole server, such as its signing key. */
  serverFacts: table({ name: text(), value: text() }).keyedBy("name"),
  receipts: table({
    userId: text(),
    key: text(),
    requestHash: text(),
    status: integer(),
    answer: text(),
    at: instant(),
  }).keyedBy("userId", "key"),
  throttles: table({
    id: text(),
    tries: integer(),
    resetsAt: instant(),
  }).index("byReset", ["resetsAt"]),
};

import { expect, test } from "vitest";
import { CONTRACT_VERSION, versionNeededBy } from "./contract-version";
import { ALL_ENDPOINTS, requestFieldsOf } from "./contracts/testing/endpoints";
import released from "./contracts/testing/released-requests.json";

const endpoints = Object.fromEntries(
  ALL_ENDPOINTS.map((endpoint) => [`${endpoint.method} ${endpoint.path}`, endpoint]),
);
const releasedFields = (name) => released.requests[name]?.split(" ").filter(Boolean);
const isUnreleased = (version) => version > released.version && version <= CONTRACT_VERSION;

test.each([
  [{}, 1],
  [{ body: { note: "", pallets: null, drop: { address: "" }, stops: [{}] } }, 1],
  [{ body: { pallets: 0 } }, 2],
  [{ query: { pallets: 0 } }, 2],
  [{ body: { pallets: 4, drop: { siteId: "" } } }, 3],
  [{ body: { stops: [{}, { kind: "drop" }] } }, 4],
])("%j needs version %i", (request, version) => {
  const fieldsSince = { pallets: 2, "drop.siteId": 3, "stops.kind": 4 };
  expect(versionNeededBy({ fieldsSince }, request)).toBe(version);
  expect(versionNeededBy({ fieldsSince, since: 3 }, request)).toBe(Math.max(3, version));
});

test("whatever requests gained since the last release says which version added it", () => {
  const unmarked = Object.entries(endpoints).flatMap(([name, endpoint]) => {
    const known = releasedFields(name);
    if (!known) return isUnreleased(endpoint.since) ? [] : [name];
    const marked = Object.entries(endpoint.fieldsSince ?? {}).filter(([, at]) => isUnreleased(at));
    return requestFieldsOf(endpoint)
      .filter((field) => !known.includes(field))
      .filter((field) => !marked.some(([path]) => `${field}.`.startsWith(`${path}.`)))
      .map((field) => `${name} ${field}`);
  });
  expect(unmarked).toEqual([]);
});

test("every released endpoint still takes each of its fields", () => {
  for (const name of Object.keys(released.requests)) {
    expect(endpoints).toHaveProperty([name]);
    expect(requestFieldsOf(endpoints[name]), name).toEqual(
      expect.arrayContaining(releasedFields(name)),
    );
  }
});

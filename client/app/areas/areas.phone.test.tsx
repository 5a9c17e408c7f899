import { screen } from "@testing-library/react-native";
import { pulls, renderAsDriver } from "@/testing/render-app";
import { screens as driverScreens } from "./driver";
import { screens as officeScreens } from "./office";

const { own } = pulls.withJob;
const ids = { jobId: own.jobs[0].id, shiftId: own.shifts[0].id, kind: "shift" };
const owner = { user: { ...own.user, extraRoles: ["admin"] } };

// An id that the driver's cache does not hold must not crash a screen either.
const addresses = [...driverScreens, ...officeScreens].map(({ path }) => [
  path,
  path.replace(/:(\w+)(\?)?/g, (_, param, optional) => ids[param] ?? (optional ? "" : "unknown")),
]);

/** A browser draws a string or a number that is not in a `Text`, but a phone refuses it. */
const bareText = (node) =>
  typeof node === "string"
    ? [node]
    : node.type === "Text"
      ? []
      : (node.children ?? []).flatMap(bareText);

test.each(addresses)("%s opens with no signal", async (_path, address) => {
  const faults = jest.spyOn(console, "error");
  await renderAsDriver(address, address.startsWith("/office") ? owner : {}, pulls.withJob);
  expect(screen.getAllByRole("heading")[0]).toBeOnTheScreen();
  expect([screen.toJSON()].flat().flatMap(bareText)).toEqual([]);
  expect(
    faults.mock.calls.filter(([message]) => !String(message).includes("not wrapped in act")),
  ).toEqual([]);
  faults.mockRestore();
});

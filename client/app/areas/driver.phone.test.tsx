import { screen } from "@testing-library/react-native";
import { pulls, renderAsDriver } from "@/testing/render-app";
import { screens } from "./driver";

const { own } = pulls.withJob;
const ids = { jobId: own.jobs[0].id, shiftId: own.shifts[0].id };

const addresses = screens.map(({ name, path }) => [
  name,
  // An id that the driver's cache does not hold must not crash a screen either.
  path.replace(/:(\w+)\??/g, (_, param) => ids[param] ?? "unknown"),
]);

test.each(addresses)("%s opens with no signal", async (_name, path) => {
  const faults = jest.spyOn(console, "error");
  await renderAsDriver(path, {}, pulls.withJob);
  expect(screen.getAllByRole("heading")[0]).toBeOnTheScreen();
  expect(
    faults.mock.calls.filter(([message]) => !String(message).includes("not wrapped in act")),
  ).toEqual([]);
  faults.mockRestore();
});

import { act, fireEvent, screen, within } from "@testing-library/react-native";
import type { Vehicle } from "@tjd/core/contracts/vehicles";
import { openURL } from "expo-linking";
import { getWorkset } from "@/stores/workset";
import { pulls, renderAsDriver } from "@/testing/render-app";

// The real sheet calls a hook that the animation library's mock lacks.
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
}));

const { organisation } = pulls.newDriver.firm;
const truck: Vehicle = {
  id: "7f3c1c1e-0000-4000-8000-000000000001",
  orgId: organisation.id,
  rego: "XQ12AB",
  type: "prime_mover",
  description: "",
  odometerKm: 120_000,
  payloadKg: null,
  licenceClass: null,
  active: true,
  version: 1,
};
const trailer: Vehicle = {
  ...truck,
  id: "7f3c1c1e-0000-4000-8000-000000000002",
  rego: "TR4401",
  type: "trailer",
};
const firm = { vehicles: [truck, trailer], organisation: { ...organisation, phone: "0730001234" } };

async function press(name: string | RegExp): Promise<void> {
  const buttons = await screen.findAllByRole("button", { name });
  await act(async () => fireEvent.press(buttons.at(-1)!));
}

async function submitChecklist(failing: string[] = []): Promise<void> {
  await renderAsDriver("/shift-checklist", firm);
  fireEvent.changeText(screen.getByLabelText(/^Odometer/), "120,050");
  for (const text of [
    /I am rested/,
    /Brakes/,
    /Steering/,
    /Tyres/,
    /Lights/,
    /Windscreen/,
    /No oil/,
    /Seatbelt/,
  ]) {
    const name = failing.some((item) => text.test(item)) ? "Fail" : "Pass";
    fireEvent.press(within(screen.getAllByLabelText(text)[0]!).getByRole("radio", { name }));
  }
  await press("Submit checklist");
}

test("Home offers a shift, and the checklist says what to do when the firm has no vehicle", async () => {
  await renderAsDriver("/home");
  expect(screen.getByRole("switch", { name: "On shift" })).not.toBeChecked();
  await press("Start shift");
  expect(await screen.findByText("No vehicles yet")).toBeOnTheScreen();
});

test("a critical fail blocks at once with no signal, and offers the office's number", async () => {
  await submitChecklist(["Brakes"]);
  expect(await screen.findByText("Shift blocked: do not drive")).toBeOnTheScreen();
  expect(screen.getByText(/The office has not been told yet/)).toBeOnTheScreen();
  await press(/Call the office/);
  expect(openURL).toHaveBeenCalledWith("tel:0730001234");
});

test("a clean checklist opens the shift, and the header's toggle asks before ending it", async () => {
  await submitChecklist();
  fireEvent.press(await screen.findByRole("switch", { name: "On shift", checked: true }));
  fireEvent.changeText(await screen.findByLabelText(/^Closing odometer/), "120310");
  await press("End shift");
  await screen.findByRole("button", { name: "Start shift" });
  expect(getWorkset()?.shifts).toMatchObject([{ status: "closed", endOdometer: 120_310 }]);
});

test("a defect is not reported until it names a unit and a fault", async () => {
  await renderAsDriver("/report-defect", firm);
  await press("Report defect");
  expect(await screen.findByText("Required")).toBeOnTheScreen();
  expect(getWorkset()?.defects).toEqual([]);
});

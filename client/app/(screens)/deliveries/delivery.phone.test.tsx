import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { fileStore } from "@/device/files/file-store";
import { getWorkset } from "@/stores/workset";
import { pulls, renderAsDriver } from "@/testing/render-app";
import { deliver } from "@/sync/operations/deliveries";

const [scheduled] = pulls.withJob.own.jobs;
const PNG = "data:image/png;base64,iVBORw0KGgo=";

const openJob = (job: object, path = "") =>
  renderAsDriver(
    `/jobs/${scheduled.id}${path}`,
    { jobs: [{ ...scheduled, ...job }] },
    pulls.withJob,
  );
const press = async (name: string) => fireEvent.press(await screen.findByRole("button", { name }));
const swipe = (title: string) =>
  act(async () => screen.UNSAFE_getAllByProps({ title })[0].props.onSwipeSuccess());
const statusNow = () => getWorkset()!.jobs[0]!.status;

test("a swipe takes the next step, and Depart is refused at the pickup", async () => {
  await openJob({ status: "accepted" });
  await swipe("Arrived at pickup");
  await press("Depart");
  expect(await screen.findByText("Load not approved")).toBeOnTheScreen();
  expect(statusNow()).toBe("at_pickup");
});

test("the pad holds the page still, and its strokes are saved into the proof", async () => {
  const copyIn = jest.spyOn(fileStore, "copyIn").mockResolvedValue(8);
  const queued = jest.spyOn(deliver, "apply");
  await openJob({ status: "at_drop", loadApproval: "approved" }, "/delivery");
  const pad = await screen.findByLabelText("Signature pad");
  const scrolls = () =>
    screen.UNSAFE_getAllByType(ScrollView).every(({ props }) => props.scrollEnabled !== false);

  fireEvent(pad, "touchStart");
  expect(scrolls()).toBe(false);
  fireEvent(pad, "touchEnd");
  expect(scrolls()).toBe(true);
  const canvas = within(pad).UNSAFE_getByType("WebView" as never);
  expect(canvas.props.nestedScrollEnabled).toBe(true);
  fireEvent(canvas, "message", { nativeEvent: { data: PNG } });
  expect(await screen.findByText("Signed")).toBeOnTheScreen();
  expect(copyIn).toHaveBeenCalledWith(expect.any(String), "image/png", PNG);

  fireEvent.changeText(screen.getByLabelText("Receiver name"), "Rita Receiver");
  await press("Complete delivery");
  await waitFor(() => expect(statusNow()).toBe("delivered"));
  expect(queued.mock.lastCall?.[1].signature?.key).toBe(copyIn.mock.lastCall?.[0]);
});

test("a signature that cannot be stored is wiped, so that it never looks saved", async () => {
  jest.spyOn(fileStore, "copyIn").mockRejectedValue(new Error("Disk full"));
  await openJob({ status: "at_drop", loadApproval: "approved" }, "/delivery");
  const canvas = async () =>
    within(await screen.findByLabelText("Signature pad")).UNSAFE_getByType("WebView" as never);
  const drawnOn = await canvas();
  fireEvent(drawnOn, "message", { nativeEvent: { data: PNG } });
  await waitFor(async () => expect(await canvas()).not.toBe(drawnOn));
  expect(screen.queryByText("Signed")).toBeNull();
});

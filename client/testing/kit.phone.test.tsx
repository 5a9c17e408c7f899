import { NavigationContainer } from "@react-navigation/native";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";
import { Dropdown } from "react-native-element-dropdown";
import EmptyState from "@/components/EmptyState";
import Overlays from "@/components/Overlays";
import Sheet from "@/components/Sheet";
import SwipeButton from "@/components/SwipeButton";
import Table from "@/components/Table";
import { useSyncState } from "@/stores/engine";
import { askReason } from "@/stores/questions";
import EveryFieldForm from "./every-field-form";

jest.mock("@gorhom/bottom-sheet", () => ({
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
  __esModule: true,
}));

const press = (role, name) => act(async () => fireEvent.press(screen.getByRole(role, { name })));
const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

async function show(content) {
  useSyncState.setState({ firm: { organisation: { timezone: "Australia/Brisbane" } } });
  render(
    <NavigationContainer>
      <Overlays>{content}</Overlays>
    </NavigationContainer>,
  );
  await act(async () => {});
}

test("a form keeps what it cannot read, and submits parsed values once it can", async () => {
  await show(<EveryFieldForm />);
  await type("Email", " Mei@Example.com");
  await type("Password", " spaces are kept ");
  await type("Weight", "1,25");
  await type("Expires", "5/4/27");
  await type("Earliest pickup date", "3 oct 2027");
  await type("Earliest pickup time", "2:30");
  await act(async () => screen.UNSAFE_getByType(Dropdown).props.onChange({ value: "XQ42KD" }));
  await press("radio", "Fail");
  await press("radio", "Docket");
  await press("checkbox", "I have read the notice");
  await press("button", "Submit");
  expect(screen.getAllByRole("alert").map((alert) => alert.props.children)).toEqual([
    expect.stringContaining("unclear"),
    expect.stringContaining("clocks skip"),
  ]);
  expect(screen.getByLabelText("Weight")).toHaveDisplayValue("1,25");

  await type("Weight", "1.25 t");
  await type("Earliest pickup time", "3pm");
  await press("button", "Submit");
  expect(JSON.parse(screen.getByText(/^\{/).props.children)).toEqual({
    email: "mei@example.com",
    password: " spaces are kept ",
    weightKg: 1250,
    expiresAt: "2027-04-05",
    windowStart: "2027-10-03T04:00:00.000Z",
    vehicle: "XQ42KD",
    brakes: "Fail",
    source: "Docket",
    agreed: true,
  });
});

test("a reason sheet keeps its text after a failure, and asks before dropping it", async () => {
  await show(null);
  const onSubmit = () => Promise.reject(new Error("Load not approved"));
  await act(async () => void askReason({ title: "Why?", confirmLabel: "Cancel job", onSubmit }));
  await type("Reason", "Wrong day");
  await press("button", "Cancel job");
  await screen.findByText("Load not approved", {}, { timeout: 20_000 });
  await press("button", "Go back");
  await press("button", "Keep editing");
  expect(screen.getByLabelText("Reason")).toHaveDisplayValue("Wrong day");
});

test("a step is taken by a swipe, or by a tap and a confirmation, but never by a tap alone", async () => {
  const onConfirm = jest.fn();
  await show(<SwipeButton label="Depart" onConfirm={onConfirm} />);
  await press("button", "Depart");
  expect(onConfirm).not.toHaveBeenCalled();
  await press("button", "Confirm: Depart");
  await act(async () => fireEvent(screen.getByRole("button", { name: "Depart" }), "swipeSuccess"));
  expect(onConfirm).toHaveBeenCalledTimes(2);
});

test("a redraw does not take the swipe from the finger", async () => {
  const step = () => <SwipeButton label="Depart" onConfirm={() => undefined} />;
  render(step());
  await act(async () =>
    fireEvent(screen.getByTestId("SwipeButton"), "layout", {
      nativeEvent: { layout: { width: 300 } },
    }),
  );
  const { onResponderMove } = screen.getByTestId("SwipeThumb").props;
  screen.rerender(step());
  expect(screen.getByTestId("SwipeThumb").props.onResponderMove).toBe(onResponderMove);
});

test("a sheet puts away the page's keyboard, which would cover it", async () => {
  const dismiss = jest.spyOn(Keyboard, "dismiss");
  await show(<Sheet open title="End shift" onClose={jest.fn()} />);
  expect(dismiss).toHaveBeenCalled();
});

test("tables and drawings render on a phone", async () => {
  const drawings = ["truck", "checklist", "route", "done", "offline", "documents"];
  const columns = [{ title: "Customer", cell: String }];
  await show(
    <>
      <Table
        label="Jobs"
        rows={["Darling Downs Grain"]}
        rowKey={String}
        columns={columns}
        onRowPress={jest.fn()}
      />
      {drawings.map((art) => (
        <EmptyState key={art} art={art} title={art} />
      ))}
    </>,
  );
  expect(screen.getByRole("button", { name: "Darling Downs Grain" })).toBeOnTheScreen();
  expect(screen.getByText("documents")).toBeOnTheScreen();
});

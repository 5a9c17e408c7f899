import { act, fireEvent, screen } from "@testing-library/react-native";
import { openPath } from "@/device/address";
import { pulls, renderAsDriver, renderSignedOut } from "@/testing/render-app";

test("an invite link opens with its code filled in", async () => {
  await renderSignedOut("/invite/ABCD2345EFGH");
  expect(screen.getByDisplayValue("ABCD2345EFGH")).toBeOnTheScreen();
});

test("a phone's sign-in does not ask whether to stay signed in", async () => {
  await renderSignedOut("/sign-in");
  expect(screen.getByLabelText("Email")).toBeOnTheScreen();
  expect(screen.queryByText(/Keep me signed in/)).toBeNull();
});

test("a link to a pushed screen opens it with the tabs beneath", async () => {
  await renderAsDriver("/settings");
  expect(screen.getByDisplayValue("Dana Driver")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("button", { name: "Back" }));
  expect(await screen.findByRole("tab", { name: "More" })).toBeOnTheScreen();
});

test("a link into the office opens there for someone who also works in it", async () => {
  await renderAsDriver("/more", { user: { ...pulls.newDriver.own.user, extraRoles: ["admin"] } });
  await act(async () => openPath("/office/more"));
  expect(await screen.findByRole("button", { name: "People" })).toBeOnTheScreen();
});

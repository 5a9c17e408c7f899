import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { pulls, renderAsDriver } from "@/testing/render-app";

const admin = { user: { ...pulls.newDriver.own.user, extraRoles: ["admin"] } };

test("the phone's Back ends the preview, and stays in the editor", async () => {
  const listen = jest.spyOn(BackHandler, "addEventListener");
  await renderAsDriver("/office/induction-editor", admin);
  fireEvent.changeText(await screen.findByLabelText("Title"), "Depot safety");
  fireEvent.press(screen.getByRole("button", { name: "Preview as a driver" }));
  expect(await screen.findByText("Preview: Depot safety")).toBeOnTheScreen();

  await act(async () => listen.mock.calls.at(-1)[1]());
  expect(await screen.findByLabelText("Title")).toHaveDisplayValue("Depot safety");
});

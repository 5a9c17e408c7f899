import { getLinkingURL } from "expo-linking";
import { AppState } from "react-native";
import { currentPath, replacePath } from ".";

function comeToScreen() {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener("active");
}

test("a link that opens a new window on a running app is followed, once", () => {
  jest.mocked(getLinkingURL).mockReturnValue("tjd://invite/ABCD2345EFGH");
  comeToScreen();
  expect(currentPath()).toBe("/invite/ABCD2345EFGH");

  replacePath("/home");
  comeToScreen();
  expect(currentPath()).toBe("/home");
});

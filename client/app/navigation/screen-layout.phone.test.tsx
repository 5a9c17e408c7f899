import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { TextInput } from "react-native";
import { NO_HEADER, screensOf, Stack } from "./navigators";

function Form() {
  const [text, setText] = useState("");
  return <TextInput aria-label="Receiver" value={text} onChangeText={setText} />;
}

test("a screen starts afresh for another record, and not for any other param", async () => {
  const navigation = createNavigationContainerRef();
  const form = { name: "Form", path: "/forms/:jobId?", title: "Form", component: Form };
  render(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator screenOptions={NO_HEADER}>{screensOf(Stack.Screen, [form])}</Stack.Navigator>
    </NavigationContainer>,
  );
  const open = (params) => act(async () => navigation.navigate("Form", params));
  await open({ jobId: "1" });
  fireEvent.changeText(screen.getByLabelText("Receiver"), "Rita");
  await open({ jobId: "1", tab: "photos" });
  expect(screen.getByLabelText("Receiver")).toHaveDisplayValue("Rita");
  await open({ jobId: "2" });
  expect(screen.getByLabelText("Receiver")).toHaveDisplayValue("");
});

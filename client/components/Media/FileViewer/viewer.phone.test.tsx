import { fireEvent, render, screen } from "@testing-library/react-native";
import { startActivityAsync } from "expo-intent-launcher";
import { Platform } from "react-native";
import PdfPages from "./PdfPages";
import ZoomablePhoto from "./ZoomablePhoto";

jest.mock("expo-intent-launcher", () => ({ startActivityAsync: jest.fn() }));

const uri = "file:///mock/document/licence.pdf";

test("a PDF is drawn in place on iOS, and handed to the system's viewer on Android", async () => {
  startActivityAsync.mockRejectedValue(new Error("No activity found"));
  render(<PdfPages uri={uri} name="Licence" />);
  if (Platform.OS === "ios") {
    expect(screen.getByLabelText("Licence").props.source).toEqual({ uri });
    return;
  }
  fireEvent.press(screen.getByRole("button", { name: "Open the PDF" }));
  expect(await screen.findByText(/No app on this phone opens PDFs/)).toBeOnTheScreen();
  expect(startActivityAsync).toHaveBeenCalledWith(
    "android.intent.action.VIEW",
    expect.objectContaining({ type: "application/pdf", flags: 1 }),
  );
});

test("a photo is drawn at the viewer's zoom", () => {
  render(<ZoomablePhoto uri={uri} label="Load" zoom={2} onZoom={jest.fn()} />);
  expect(JSON.stringify(screen.toJSON())).toContain('{"scale":2}');
});

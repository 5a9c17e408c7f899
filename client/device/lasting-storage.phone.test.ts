import { File, Paths } from "expo-file-system";
import * as SecureStore from "expo-secure-store";
import { shareAsync } from "expo-sharing";
import { keepFile, viewLocalFile } from "./files";
import { fileStore } from "./files/file-store";
import { saveFile } from "./sharing";
import { tokens } from "./storage/tokens";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "after first unlock",
  setItemAsync: jest.fn(),
}));

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const PDF = { type: "application/pdf", name: "Licence 50% #2 (Nguyễn).pdf" } as const;

function picked(content: string | Uint8Array): File {
  const file = new File(Paths.cache, "picked.pdf");
  file.write(content);
  return file;
}

test("a picked file is copied under our own name, and outlasts the cache", async () => {
  const original = picked("%PDF-1.7 licence");
  const stored = await keepFile({ ...PDF, uri: original.uri });
  original.delete();

  const { uri } = await viewLocalFile(stored.key);
  expect(uri).toBe(new File(Paths.document, "files", `${stored.key}.pdf`).uri);
  expect(await new File(uri).text()).toBe("%PDF-1.7 licence");
  expect(stored).toMatchObject({ ...PDF, bytes: 16 });
  expect(await fileStore.part(stored)).toEqual({ uri, name: `${stored.key}.pdf`, type: PDF.type });

  await fileStore.remove([stored.key]);
  expect(await fileStore.part(stored)).toBeNull();
});

test("a signature's data address is stored as its bytes", async () => {
  const uri = "data:image/png;base64,iVBORw==";
  const { key } = await keepFile({ uri, type: "image/png", name: "signature.png" });
  expect([...(await new File((await viewLocalFile(key)).uri).bytes())]).toEqual([
    0x89, 0x50, 0x4e, 0x47,
  ]);
  expect(await fileStore.keys()).toContain(key);
});

test("a file that cannot be copied, or is over 10 MB, is reported at once and not kept", async () => {
  const before = await fileStore.keys();
  const gone = new File(Paths.cache, "gone.pdf");
  await expect(keepFile({ ...PDF, uri: gone.uri })).rejects.toThrow("could not be saved");
  await expect(keepFile({ ...PDF, uri: picked(new Uint8Array(10_485_761)).uri })).rejects.toThrow(
    "Over 10 MB",
  );
  expect(await fileStore.keys()).toEqual(before);
});

test("an export's address holds nothing that Android rejects, whatever it was named", async () => {
  await saveFile("a,b", "Jobs [March] | 50%.csv", "text/csv");
  expect(decodeURI(jest.mocked(shareAsync).mock.calls[0][0])).toMatch(/\/Jobs March 50 \.csv$/);
});

test("the refresh token is stored so that a locked phone can read it", async () => {
  await tokens.write("dana", "secret");
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("refresh-token.dana", "secret", {
    keychainAccessible: "after first unlock",
  });
});

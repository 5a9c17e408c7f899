import * as DocumentPicker from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { viewLocalFile } from "@/device/files";
import { choosePdfs } from "./documents";
import { choosePhotos, recoverPhoto, takePhoto } from "./photos";

jest.mock("expo-image-picker");
jest.mock("expo-document-picker");
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: { manipulate: jest.fn() },
}));

function cached(name, content) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file;
}

/** A portrait HEIC whose picker reports the sideways size at which it is stored. */
const heic = () => ({
  canceled: false,
  assets: [
    { uri: cached("a.heic", "heic").uri, fileName: "IMG_1.HEIC", width: 4032, height: 3024 },
  ],
});

beforeEach(() => {
  jest.clearAllMocks();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  // The "JPEG" that this decoder saves says how it was made.
  ImageManipulator.manipulate.mockImplementation(() => {
    let size = { width: 3024, height: 4032 };
    const saveAsync = async (options) => cached("out.jpg", JSON.stringify({ ...size, ...options }));
    const context = {
      resize: (to) => ((size = to), context),
      renderAsync: async () => ({ ...size, saveAsync, release() {} }),
      release() {},
    };
    return context;
  });
});

const contentOf = async ({ key }) => new File((await viewLocalFile(key)).uri).text();

test("a portrait HEIC is kept outside the cache as a 1200 x 1600 JPEG, with its source", async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue(heic());
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(heic());
  const files = [...(await takePhoto("load")).files, ...(await choosePhotos(5)).files];

  expect(files).toMatchObject([
    { type: "image/jpeg", name: "IMG_1.jpg", source: "camera" },
    { type: "image/jpeg", source: "library" },
  ]);
  expect((await viewLocalFile(files[0].key)).uri).toContain(Paths.document.uri);
  expect(JSON.parse(await contentOf(files[0]))).toEqual({
    width: 1200,
    height: 1600,
    format: "jpeg",
    compress: 0.7,
  });
});

test("a refused camera says how to go on", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await takePhoto("load")).toEqual({
    files: [],
    problems: [expect.stringContaining("Allow it in Settings")],
  });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test("a photo taken as the app was ended goes to the field that asked for it", async () => {
  await new Promise((cameraOpens) => {
    ImagePicker.launchCameraAsync.mockImplementation(() => new Promise(() => cameraOpens()));
    void takePhoto("delivery");
  });
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce(heic()).mockResolvedValue(null);

  expect(await recoverPhoto("load")).toBeNull();
  expect((await recoverPhoto("delivery")).files).toMatchObject([{ source: "camera" }]);
  expect(await recoverPhoto("delivery")).toBeNull();
});

test("a PDF with an awkward name outlasts the cache, and files past the limit are counted", async () => {
  const content = "%PDF-1.5\n%%EOF";
  const picked = cached("picked.pdf", content);
  const asset = { uri: picked.uri, name: "Licence 50% #2 (Nguyễn).pdf", size: content.length };
  DocumentPicker.getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [asset, asset, asset],
  });
  const { files, problems } = await choosePdfs(1);
  picked.delete();

  expect(files).toMatchObject([{ name: asset.name, passwordProtected: false }]);
  expect(problems).toEqual([expect.stringContaining("2 files were left out")]);
  expect(await contentOf(files[0])).toBe(content);
});

import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Gives a file to the user, through the share sheet. */
export async function handOver(
  content: string | Uint8Array<ArrayBuffer>,
  fileName: string,
  mimeType: string,
): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}

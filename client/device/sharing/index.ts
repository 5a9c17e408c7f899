import { handOver } from "./hand-over";

/**
 * File names are made from what users typed, such as a report's name. expo-file-system leaves
 * square brackets unescaped, and Android then rejects the address.
 */
const safeName = (fileName: string): string =>
  fileName.replace(/[\\/:*?"<>|#%[\]\s]+/g, " ").replace(/^[. ]+/, "");

export const saveFile: typeof handOver = (content, fileName, mimeType) =>
  handOver(content, safeName(fileName), mimeType);

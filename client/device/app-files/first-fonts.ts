/** An installed app holds its fonts. */
export const firstFonts: Promise<unknown>[] = [];

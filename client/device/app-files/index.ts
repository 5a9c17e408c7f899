/** An installed app already holds all of its files. */
export async function fetchRestOfApp(): Promise<void> {}

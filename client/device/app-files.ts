/** An installed app already holds all of its files. */
export function fetchRestOfApp(): void {}

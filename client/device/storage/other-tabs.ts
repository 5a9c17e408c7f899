/** A phone runs one copy of the app, so nothing else ever writes to its storage. */
export function onOtherTabWrite(_listener: (key: string, removed: boolean) => void): void {}

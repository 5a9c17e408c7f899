/** Built from random bytes because browsers keep `randomUUID` from pages served over plain HTTP. */
export function newId(): string {
  const random = crypto.getRandomValues(new Uint8Array(36));
  return "xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx".replace(/[xy]/g, (slot, index: number) => {
    const digit = random[index]! % 16;
    return (slot === "x" ? digit : 8 + (digit % 4)).toString(16);
  });
}

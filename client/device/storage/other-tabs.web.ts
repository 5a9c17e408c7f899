export function onOtherTabWrite(listener: (key: string, removed: boolean) => void): void {
  addEventListener("storage", ({ key, newValue }) => {
    if (key !== null) listener(key, newValue === null);
  });
}

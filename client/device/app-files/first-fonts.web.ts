// Asked for as the script starts, they arrive while the browser is busy running it.
// Any sooner and they would share a slow link with the script; CSS alone would wait for a paint.
const families = new Set([...document.fonts].map(({ family }) => family));

export const firstFonts: Promise<unknown>[] = [...families].map((family) =>
  document.fonts.load(`1em ${family}`).catch(() => undefined),
);

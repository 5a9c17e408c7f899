import { box, drawing, repeat } from "./draw";

/** A scrawl with a loop for each letter of the name, and a tall one for each capital. */
export async function signature(name: string): Promise<Buffer> {
  const loops = [...name].map((letter) => {
    if (letter === " ") return "m26 4";
    const code = letter.codePointAt(0)!;
    const height = letter === letter.toLowerCase() ? 22 + (code % 5) * 13 : 150;
    return `c${34 + height / 4} ${-height} ${-18 + (code % 4) * 7} ${-height} 12 -2 q5 12 16 0`;
  });
  const stroke = `<path d="M70 165 ${loops.join(" ")} q40 30 -260 52" fill="none" stroke="#111" stroke-width="4" stroke-linecap="round"/>`;
  return (await drawing(600, 240, box(0, 0, 600, 240, "#fff") + stroke)).png().toBuffer();
}

/** A card lying on a desk, with a portrait and lines in place of words. */
export async function cardPhoto(band: string): Promise<Buffer> {
  const portrait =
    box(140, 240, 160, 190, "#cdd9e2", 8) +
    `<circle cx="220" cy="312" r="42" fill="#66788a"/><path d="M150 430q0 -68 70 -68t70 68z" fill="#66788a"/>`;
  const lines = repeat(5, (n) =>
    box(335, 248 + n * 39, 310 - ((n * 70) % 170), 15, n ? "#9aa3ab" : "#39424a", 7),
  );
  const card =
    box(116, 128, 580, 360, "#5d4631", 24) +
    box(110, 120, 580, 360, "#f8f7f2", 24) +
    box(140, 148, 520, 62, band, 10);
  return (
    await drawing(
      800,
      600,
      `${box(0, 0, 800, 600, "#86664a")}<g transform="rotate(-3 400 300)">${card}${portrait}${lines}</g>`,
    )
  )
    .jpeg({ quality: 70 })
    .toBuffer();
}

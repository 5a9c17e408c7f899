import { box, drawing, repeat } from "./draw";

const DECK = 420;
const STACK_WIDTH = 200;

/** Each draws one pallet's worth, from the origin upwards. */
const CARGOES = {
  cartons: () =>
    repeat(9, (n) => {
      const [x, y] = [(n % 3) * 67, -70 * (Math.floor(n / 3) + 1)];
      const card = ["#c9a06a", "#bd925b", "#d3ac78", "#c49a63"][n % 4]!;
      return (
        box(x, y, 65, 68, card, 2) +
        box(x + 27, y, 11, 22, "#e6cfa4") +
        box(x + 8, y + 42, 24, 16, "#f7f4ec")
      );
    }),
  bricks: () =>
    repeat(32, (n) => {
      const clay = ["#b5573a", "#a84e35", "#c06545", "#9c4a34", "#b85f41"][n % 5]!;
      return box((n % 4) * 50, -21 * (Math.floor(n / 4) + 1), 48, 19, clay, 2);
    }),
  timber: () =>
    repeat(11, (n) => {
      const pine = ["#e3c48d", "#d9b679", "#ebd0a0"][n % 3]!;
      return (
        box(-10 + (n % 3) * 3, -17 * (n + 1), 216, 15, pine) +
        box(20 + ((n * 53) % 150), -17 * n - 12, 9, 5, "#a97f45", 3)
      );
    }),
  drums: () =>
    repeat(2, (n) => {
      const x = n * 102;
      const ribs = repeat(4, (rib) => box(x - 2, -160 + rib * 51, 102, 7, "#173f78", 3));
      return (
        box(x, -158, 98, 158, "#2460b0", 6) +
        box(x + 12, -158, 13, 158, "#5b8fd4") +
        ribs +
        box(x + 38, -95, 40, 30, "#f4f4f0")
      );
    }),
};
export type Cargo = keyof typeof CARGOES;

const CARGO_HEIGHT: Record<Cargo, number> = { cartons: 210, bricks: 168, timber: 187, drums: 160 };

const SHED =
  box(0, 0, 800, 600, "#cfe3f0") +
  box(0, 95, 800, 400, "#aeb8bc") +
  repeat(40, (n) => box(n * 20, 95, 5, 400, "#9faaaf")) +
  box(0, 82, 800, 16, "#6d787d") +
  box(0, 495, 800, 105, "#8b8a86") +
  box(0, 580, 800, 7, "#e2c23c");

const wheel = (x: number): string =>
  `<g transform="translate(${x} 512)"><circle r="54" fill="#1d1e20"/><circle r="31" fill="#c9ccd0"/><circle r="12" fill="#55585c"/></g>`;

const TRAY =
  `<ellipse cx="400" cy="564" rx="420" ry="13" fill="#5f5e5b"/>` +
  box(-40, DECK + 24, 800, 34, "#26282b") +
  box(-40, DECK, 820, 24, "#e9ebec") +
  box(-40, DECK + 30, 820, 5, "#aab0b4") +
  box(22, 150, 16, 270, "#dfe2e4") +
  repeat(6, (n) => box(20 + n * 140, DECK + 8, 26, 8, "#f0a020", 2)) +
  box(110, DECK + 50, 150, 56, "#b9bec2", 10) +
  wheel(500) +
  wheel(620);

const pallet = (): string =>
  box(-4, -24, 208, 7, "#b98d55") +
  repeat(3, (n) => box(n * 89, -17, 22, 12, "#8f6a3c")) +
  box(-4, -6, 208, 6, "#b98d55");

function strap(x: number, top: number, colour: string, slack: number): string {
  const line = `M${x} ${top} q${slack} ${-top / 2} 0 ${34 - top}`;
  const webbing = `<path d="${line}" fill="none" stroke="${colour}" stroke-width="11"/>`;
  return box(x - 15, top - 2, 30, 20, "#202124", 3) + webbing + box(x - 9, 2, 18, 26, "#73787d", 3);
}

const STRAP_COLOURS: Record<Cargo, string> = {
  cartons: "#f26a1b",
  bricks: "#f2c21b",
  timber: "#1fa35c",
  drums: "#f26a1b",
};

function scene(cargo: Cargo, looseStrap: boolean): string {
  const colour = STRAP_COLOURS[cargo];
  const top = -24 - CARGO_HEIGHT[cargo];
  const stacks = repeat(3, (n) => {
    const straps =
      strap(48, top, colour, 0) +
      strap(STACK_WIDTH - 48, top, colour, looseStrap && n === 2 ? 95 : 0);
    return `<g transform="translate(${58 + n * 228} ${DECK})">${pallet()}<g transform="translate(0 -24)">${CARGOES[cargo]()}</g>${straps}</g>`;
  });
  return `<g transform="translate(400 300) rotate(-1.5) scale(1.04) translate(-400 -300)">${SHED}${TRAY}${stacks}</g>`;
}

let takes = 0;

/** A strapped load on a tray. Each is framed differently, or the server would call it reused. */
export async function loadPhoto(cargo: Cargo, looseStrap = false): Promise<Buffer> {
  const take = takes++;
  const frame = { left: take % 40, top: Math.floor(take / 40) % 30, width: 760, height: 570 };
  return (await drawing(800, 600, scene(cargo, looseStrap)))
    .extract(frame)
    .jpeg({ quality: 70 })
    .toBuffer();
}

import sharp, { type Sharp } from "sharp";

const drawn = new Map<string, Promise<Buffer>>();

/** Turning shapes into pixels is slow, so each picture is drawn once. */
export async function drawing(width: number, height: number, shapes: string): Promise<Sharp> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`;
  if (!drawn.has(svg)) drawn.set(svg, sharp(Buffer.from(svg)).removeAlpha().raw().toBuffer());
  return sharp(await drawn.get(svg), { raw: { width, height, channels: 3 } });
}

export function box(x: number, y: number, w: number, h: number, fill: string, radius = 0): string {
  return `<rect x="${x}" y="${y}" width="${w}" height="${h}" rx="${radius}" fill="${fill}"/>`;
}

export function repeat(count: number, shape: (place: number) => string): string {
  return Array.from({ length: count }, (_, place) => shape(place)).join("");
}

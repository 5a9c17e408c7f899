import sharp, { type Sharp } from "sharp";

export function drawing(width: number, height: number, shapes: string): Sharp {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`;
  return sharp(Buffer.from(svg));
}

export function box(x: number, y: number, w: number, h: number, fill: string, radius = 0): string {
  return `<rect x="${x}" y="${y}" width="${w}" height="${h}" rx="${radius}" fill="${fill}"/>`;
}

export function repeat(count: number, shape: (place: number) => string): string {
  return Array.from({ length: count }, (_, place) => shape(place)).join("");
}

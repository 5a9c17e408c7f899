import { hash } from "node:crypto";

/** Every choice in a run comes from one of these, so that a seed replays exactly. */
export class Dice {
  private rolls = 0;

  constructor(private readonly seed: string) {}

  private digest(): string {
    return hash("md5", `${this.seed} ${this.rolls++}`, "hex");
  }

  readonly fraction = (): number => parseInt(this.digest().slice(0, 8), 16) / 2 ** 32;

  readonly uuid = (): string =>
    this.digest().replace(/(.{8})(.{4}).(.{3}).(.{3})(.{12})/, "$1-$2-4$3-8$4-$5");

  chance(probability: number): boolean {
    return this.fraction() < probability;
  }

  /** From `least` to `most`, both included. */
  between(least: number, most: number): number {
    return least + Math.floor(this.fraction() * (most - least + 1));
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.between(0, items.length - 1)]!;
  }
}

import { SECOND } from "@tjd/core/time/units";
import { backUpToRestore } from "@tjd/server/backup/testing";
import type { TestServer } from "@tjd/server/testing/test-server";
import type { Dice } from "./dice";

/** Takes real backups during a run, and restores each while requests and replies are still out. */
export class Backups {
  private putBack: (() => Promise<void>) | undefined;
  private readonly toEnterAgain: (() => Promise<unknown>)[] = [];

  constructor(
    private readonly server: TestServer,
    private readonly dice: Dice,
    private readonly note: (event: string) => void,
  ) {}

  /** Whatever the server stores now, a restore will lose. */
  get isInLostTime(): boolean {
    return this.putBack !== undefined;
  }

  /** Something that the office does, and does again if a restore loses it. */
  entered<Result>(enter: () => Promise<Result>): Promise<Result> {
    if (this.isInLostTime) this.toEnterAgain.push(enter);
    return enter();
  }

  async perhapsAct(): Promise<void> {
    if (this.dice.chance(0.08) && !(await this.restore())) await this.take();
  }

  async take(): Promise<void> {
    this.putBack = await backUpToRestore(this.server);
    this.server.clock.advance(SECOND);
    this.note("backup taken");
  }

  /** False when there is no backup to restore. */
  async restore(): Promise<boolean> {
    if (!this.putBack) return false;
    await this.putBack();
    this.putBack = undefined;
    for (const enter of this.toEnterAgain.splice(0)) await enter();
    this.note("backup restored");
    return true;
  }
}

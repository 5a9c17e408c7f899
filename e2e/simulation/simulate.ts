import { messageOf } from "@/sync/api-error";
import { DAWN, openDepot, startServer } from "./depot";
import { Dice } from "./dice";
import { Run } from "./run";

/** Each seed has a firm of its own. A new server now and then keeps memory level. */
const SEEDS_PER_SERVER = 250;

interface Simulation {
  firstSeed: number;
  seeds: number;
  /** Forgets each receipt as soon as it is written, to show that the checks can fail. */
  withoutReceipts?: boolean;
}

export interface Failure {
  seed: number;
  message: string;
  /** Everything that happened in the run, in order. */
  story: string[];
}

interface Findings {
  failures: Failure[];
  /** How often each action and each fault came up. */
  tally: Record<string, number>;
}

export async function simulate({
  firstSeed,
  seeds,
  withoutReceipts,
}: Simulation): Promise<Findings> {
  const findings: Findings = { failures: [], tally: {} };
  const end = firstSeed + seeds;
  for (let from = firstSeed; from < end; from += SEEDS_PER_SERVER) {
    const server = await startServer();
    const afterServer = async (): Promise<void> => {
      if (withoutReceipts) await server.db.deleteFrom("receipts").execute();
    };
    for (let seed = from; seed < Math.min(from + SEEDS_PER_SERVER, end); seed++) {
      const story: string[] = [];
      const note = (event: string, detail = ""): void => {
        findings.tally[event] = (findings.tally[event] ?? 0) + 1;
        story.push(`${event} ${detail}`);
      };
      server.clock.set(DAWN);
      const dice = new Dice(String(seed));
      const depot = await openDepot(server, dice.pick([1, 1, 2]));
      const run = new Run(server, depot, dice, { note, afterServer });
      await run.play().catch((error: unknown) => {
        findings.failures.push({ seed, message: messageOf(error), story });
      });
      await run.stop();
    }
    await server.close();
  }
  return findings;
}

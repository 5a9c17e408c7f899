import { messageOf } from "@/sync/api-error";
import { DAWN, openCarrier, openDepot, startServer } from "./depot";
import { Dice } from "./dice";
import { Run } from "./run";
import { spoil, unguard, type Sabotage } from "./sabotage";

/** Each seed has a firm of its own. A new server now and then keeps memory level. */
const SEEDS_PER_SERVER = 250;

export interface Simulation {
  firstSeed: number;
  seeds: number;
  sabotage?: Sabotage;
}

export interface Failure {
  seed: number;
  message: string;
  /** Everything that happened in the run, in order. */
  story: string[];
}

export interface Findings {
  failures: Failure[];
  /** How often each action and each fault came up. */
  tally: Record<string, number>;
}

export async function simulate({ firstSeed, seeds, sabotage }: Simulation): Promise<Findings> {
  const findings: Findings = { failures: [], tally: {} };
  const end = firstSeed + seeds;
  for (let from = firstSeed; from < end; from += SEEDS_PER_SERVER) {
    const server = await startServer();
    if (sabotage) await unguard(server.db);
    const afterServer = async (): Promise<void> => {
      if (sabotage) await spoil(server.db, sabotage);
    };
    for (let seed = from; seed < Math.min(from + SEEDS_PER_SERVER, end); seed++) {
      const story: string[] = [];
      const note = (event: string, detail = ""): void => {
        findings.tally[event] = (findings.tally[event] ?? 0) + 1;
        story.push(`${event} ${detail}`);
      };
      server.clock.set(DAWN);
      const dice = new Dice(String(seed));
      const open = dice.chance(0.25) ? openCarrier : openDepot;
      const depot = await open(server, dice.pick([1, 1, 2]));
      if (dice.chance(0.3)) await depot.admin.patch("/organisation", { loadAutoApprove: false });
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

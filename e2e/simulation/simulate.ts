import { messageOf } from "@/sync/api-error";
import { DAWN, openCarrier, openDepot, startServer } from "./depot";
import { Dice } from "./dice";
import { Run } from "./run";
import { spoil, unguard, type Sabotage } from "./sabotage";

/** Each seed has a firm of its own. A new server now and then keeps memory level. */
const SEEDS_PER_SERVER = 250;
/** A restore takes every firm back, so such a seed needs a server of its own. */
const RESTORE_EVERY = 15;

export interface Simulation {
  firstSeed: number;
  seeds: number;
  sabotage?: Sabotage;
  /** Seeds that are a multiple of this restore a backup during the shift. */
  restoreEvery?: number;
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

export async function simulate({
  firstSeed,
  seeds,
  sabotage,
  restoreEvery = RESTORE_EVERY,
}: Simulation): Promise<Findings> {
  const findings: Findings = { failures: [], tally: {} };
  const end = firstSeed + seeds;
  for (let from = firstSeed; from < end; from += SEEDS_PER_SERVER) {
    const shared = await startServer();
    if (sabotage) await unguard(shared.db);
    const afterServer = async (): Promise<void> => {
      if (sabotage) await spoil(shared.db, sabotage);
    };
    for (let seed = from; seed < Math.min(from + SEEDS_PER_SERVER, end); seed++) {
      const story: string[] = [];
      const note = (event: string, detail = ""): void => {
        findings.tally[event] = (findings.tally[event] ?? 0) + 1;
        story.push(`${event} ${detail}`);
      };
      const restores = seed % restoreEvery === 0;
      const server = restores ? await startServer() : shared;
      server.clock.set(DAWN);
      const dice = new Dice(String(seed));
      const open = dice.chance(0.25) ? openCarrier : openDepot;
      const depot = await open(server, dice.pick([1, 1, 2]));
      if (dice.chance(0.3)) await depot.admin.patch("/organisation", { loadAutoApprove: false });
      const run = new Run(server, depot, dice, { note, afterServer, restores });
      await run.play().catch((error: unknown) => {
        findings.failures.push({ seed, message: messageOf(error), story });
      });
      await run.stop();
      if (restores) await server.close();
    }
    await shared.close();
  }
  return findings;
}

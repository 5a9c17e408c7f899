import { DATA_EPOCH_HEADER, FIRST_EPOCH } from "@tjd/core/data-epoch";
import type { Api } from "../api/api";
import type { Call } from "../api/call";
import type { Records } from "../records";
import { storageKeys } from "../storage-keys";

/** The epoch of the server's data that one user's outbox is in step with. */
export interface HeldEpoch {
  /** What it sends and pulls is refused by a server in any other epoch. */
  api: Api;
  id(): string;
  load(): Promise<void>;
  /** Unless it is `lasting`, the next start of the app finds the restore again. */
  enter(id: string, lasting: boolean): Promise<void>;
}

interface EpochPorts {
  userId: string;
  api: Api;
  records: Records;
  onFault(error: unknown): void;
}

export function holdEpoch({ userId, api, records, onFault }: EpochPorts): HeldEpoch {
  const key = storageKeys.epoch(userId);
  let held = FIRST_EPOCH;
  const inEpoch = <Sent extends Call>(call: Sent): Sent => ({
    ...call,
    headers: { [DATA_EPOCH_HEADER]: held },
  });
  return {
    api: {
      ...api,
      send: (call, ...rest) => api.send(inEpoch(call), ...rest),
      revalidate: (call, ...rest) => api.revalidate(inEpoch(call), ...rest),
    },
    id: () => held,
    async load() {
      held = (await records.read<string>(key).catch(() => undefined)) ?? FIRST_EPOCH;
    },
    async enter(id, lasting) {
      held = id;
      if (lasting) await records.write(key, id).catch(onFault);
    },
  };
}

import type { Session } from "@tjd/core/contracts/accounts";
import type { Records } from "../records";
import { SIGN_OUTS, storageKeys } from "../storage-keys";

interface Note {
  ref?: string;
  /** Always written, so that setting it needs no room on a full device. */
  ended: boolean;
}

/** What the device knows of its sign-ins through a restart. It holds no secret, and never rejects. */
export interface SignInNotes {
  read(userId: string): Promise<Note | undefined>;
  opened(session: Session): Promise<void>;
  /** The server has ended the sign-in with this reference. */
  ended(userId: string, ref: string | undefined, isDeactivated: boolean): Promise<void>;
  /** The person has ended it, and the server has yet to hear. */
  signedOut(userId: string, ref: string | undefined): Promise<void>;
  unreportedSignOuts(): Promise<string[]>;
  reported(ref: string): Promise<void>;
}

export function noteDeactivation(
  records: Records,
  userId: string,
  isDeactivated: boolean,
): Promise<void> {
  return records.write(storageKeys.deactivated(userId), isDeactivated);
}

export function createSignInNotes(
  records: Records,
  onFault: (error: unknown) => void,
): SignInNotes {
  const report = (error: unknown): undefined => void onFault(error);
  const read = (userId: string): Promise<Note | undefined> =>
    records.read<Note>(storageKeys.signIn(userId)).catch(report);
  const write = (userId: string, note: Note): Promise<void> =>
    records.write(storageKeys.signIn(userId), note).catch(report);

  return {
    read,

    async opened({ user, signInRef }) {
      await noteDeactivation(records, user.id, !user.active).catch(report);
      await write(user.id, { ref: signInRef, ended: false });
    },

    async ended(userId, ref, isDeactivated) {
      if (isDeactivated) await noteDeactivation(records, userId, true).catch(report);
      // Another tab may have signed in afresh.
      const latest = (await read(userId))?.ref ?? ref;
      if (latest === ref) await write(userId, { ref, ended: true });
    },

    async signedOut(userId, ref) {
      await records.remove([storageKeys.signIn(userId)]).catch(report);
      if (ref) await records.write(SIGN_OUTS + ref, true).catch(report);
    },

    async unreportedSignOuts() {
      const keys = (await records.keys(SIGN_OUTS).catch(report)) ?? [];
      return keys.map((key) => key.slice(SIGN_OUTS.length));
    },

    reported: (ref) => records.remove([SIGN_OUTS + ref]).catch(report),
  };
}

import type { User } from "@tjd/core/contracts/accounts";
import { create } from "zustand";

/**
 * `expired` shows Sign-in but keeps the user, so that an open shift keeps its GPS logging and its
 * break warnings until they sign in again.
 */
type SessionStatus = "restoring" | "signedOut" | "expired" | "signedIn";

interface SessionState {
  status: SessionStatus;
  user: User | null;
}

export const useSession = create<SessionState>(() => ({ status: "restoring", user: null }));

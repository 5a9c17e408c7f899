import type { User } from "@tjd/core/contracts/accounts";
import { useSyncExternalStore, type ComponentType, type ReactElement } from "react";
import SignedOutArea from "@/app/areas/signed-out";
import { currentPath, onPathChange, replacePath } from "@/device/address";
import { useChunk } from "@/hooks/use-chunk";
import { usePreferences } from "@/stores/preferences";
import { useSession } from "@/stores/session";
import { areaFor, isJoiningPath } from "./area-choice";
import Opening from "./opening";

// On the web each is a chunk, so a driver never downloads the office's screens.
const IMPORTS = {
  driver: () => import("@/app/areas/driver"),
  office: () => import("@/app/areas/office"),
};

// The next person to sign in starts at their own home, not on the last person's screen.
useSession.subscribe(({ status }, before) => {
  const signedOut = status === "signedOut" && before.status === "signedIn";
  if (signedOut && !isJoiningPath(currentPath())) replacePath("/sign-in");
});

function SignedInArea({ user, isOpen }: { user: User; isOpen: boolean }): ReactElement {
  const last = usePreferences(user.id).area;
  const area = useSyncExternalStore(onPathChange, () => areaFor(user, currentPath(), last));
  const { chunk, fault } = useChunk<{ default: ComponentType }>(IMPORTS[area]);
  if (fault && isOpen) throw fault;
  return chunk && isOpen ? <chunk.default /> : <Opening />;
}

/** While a stored sign-in is being checked, its area downloads but does not show. */
export default function CurrentArea({ isReady }: { isReady: boolean }): ReactElement {
  const { status, user } = useSession();
  if (user && status !== "expired") {
    return <SignedInArea key={user.id} user={user} isOpen={isReady && status === "signedIn"} />;
  }
  return isReady ? <SignedOutArea /> : <Opening />;
}

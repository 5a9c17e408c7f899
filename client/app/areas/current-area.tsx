import type { User } from "@tjd/core/contracts/accounts";
import { useSyncExternalStore, type ComponentType, type ReactElement } from "react";
import { areaFor, isJoiningPath } from "@/app/navigation/area-choice";
import { currentPath, onPathChange, replacePath } from "@/device/address";
import { useChunk } from "@/hooks/navigation/use-chunk";
import { usePreferences } from "@/stores/preferences";
import { useSession } from "@/stores/session";
import Opening from "./opening";
import SignedOutArea from "./signed-out";

// On the web each is a chunk, so a driver never downloads the office's screens.
const IMPORTS = {
  driver: () => import("./driver"),
  office: () => import("./office"),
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

import type { User } from "@tjd/core/contracts/accounts";
import { useEffect, useState, useSyncExternalStore, type ReactElement } from "react";
import { create } from "zustand";
import SignedOutArea from "@/app/areas/signed-out";
import { currentPath, onPathChange, replacePath } from "@/device/address";
import { usePreferences, type Area } from "@/stores/preferences";
import { useSession } from "@/stores/session";
import { areaFor, isJoiningPath } from "./area-choice";
import Opening from "./opening";

// On the web each is a chunk, so a driver never downloads the office's screens.
const IMPORTS = {
  driver: () => import("@/app/areas/driver"),
  office: () => import("@/app/areas/office"),
};

// Not `React.lazy`: React holds a suspended area back for 300 ms, and then shows it even if Back
// has left it meanwhile.
const useAreas = create<Partial<Record<Area, ReactElement>>>(() => ({}));

async function load(area: Area): Promise<void> {
  const { default: Screens } = await IMPORTS[area]();
  useAreas.setState({ [area]: <Screens /> });
}

// The next person to sign in starts at their own home, not on the last person's screen.
useSession.subscribe(({ status }, before) => {
  const signedOut = status === "signedOut" && before.status === "signedIn";
  if (signedOut && !isJoiningPath(currentPath())) replacePath("/sign-in");
});

function SignedInArea({ user, isOpen }: { user: User; isOpen: boolean }): ReactElement {
  const last = usePreferences(user.id).area;
  const area = useSyncExternalStore(onPathChange, () => areaFor(user, currentPath(), last));
  const screens = useAreas((loaded) => loaded[area]);
  const [fault, setFault] = useState<unknown>();
  useEffect(() => void load(area).catch(setFault), [area]);
  if (!screens && fault && isOpen) throw fault;
  return screens && isOpen ? screens : <Opening />;
}

/** While a stored sign-in is being checked, its area downloads but does not show. */
export default function CurrentArea({ isReady }: { isReady: boolean }): ReactElement {
  const { status, user } = useSession();
  if (user && status !== "expired") {
    return <SignedInArea key={user.id} user={user} isOpen={isReady && status === "signedIn"} />;
  }
  return isReady ? <SignedOutArea /> : <Opening />;
}

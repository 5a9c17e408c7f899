import type { User } from "@tjd/core/contracts/accounts";
import { lazy, useSyncExternalStore, type ReactElement } from "react";
import SignedOutArea from "@/app/areas/signed-out";
import { currentPath, onPathChange, replacePath } from "@/device/address";
import { usePreferences } from "@/stores/preferences";
import { useSession } from "@/stores/session";
import { areaFor, isJoiningPath } from "./area-choice";

// On the web each is a chunk, so a driver never downloads the office's screens.
const AREAS = {
  driver: lazy(() => import("@/app/areas/driver")),
  office: lazy(() => import("@/app/areas/office")),
};

// The next person to sign in starts at their own home, not on the last person's screen.
useSession.subscribe(({ status }, before) => {
  const signedOut = status === "signedOut" && before.status === "signedIn";
  if (signedOut && !isJoiningPath(currentPath())) replacePath("/sign-in");
});

function SignedInArea({ user }: { user: User }): ReactElement {
  const last = usePreferences(user.id).area;
  const area = useSyncExternalStore(onPathChange, () => areaFor(user, currentPath(), last));
  const Area = AREAS[area];
  return <Area />;
}

export default function CurrentArea(): ReactElement {
  const user = useSession((session) => (session.status === "signedIn" ? session.user : null));
  return user ? <SignedInArea key={user.id} user={user} /> : <SignedOutArea />;
}

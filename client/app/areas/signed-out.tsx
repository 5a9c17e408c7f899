import type { ReactElement } from "react";
import { screens as accounts } from "@/app/(screens)/accounts/signed-out-screens";
import { screens as gps } from "@/app/(screens)/gps/signed-out-screens";
import Container from "@/app/navigation/container";
import { linkingFor, pathsOf } from "@/app/navigation/links";
import { screensOf, Stack, STACK_OPTIONS } from "@/app/navigation/navigators";
import { useSession } from "@/stores/session";

const screens = [gps, accounts].flat();

// Any other address stays in the address bar over Sign-in, and opens once the person is in.
const linking = linkingFor({ screens: pathsOf(screens) }, (path) => {
  const isFreshStart = /^\/?$/.test(path) && useSession.getState().status !== "expired";
  return { routes: [isFreshStart ? { name: "Launch" } : { name: "SignIn", path }] };
});

export default function SignedOutArea(): ReactElement {
  return (
    <Container linking={linking}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        {screensOf(Stack.Screen, screens)}
      </Stack.Navigator>
    </Container>
  );
}

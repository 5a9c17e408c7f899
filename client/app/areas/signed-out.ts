import { screens as accounts } from "@/app/(screens)/accounts/signed-out-screens";
import { screens as gps } from "@/app/(screens)/gps/signed-out-screens";
import type { ScreenDefinition } from "@/app/navigation/screen-definition";

export const screens: ScreenDefinition[] = [gps, accounts].flat();

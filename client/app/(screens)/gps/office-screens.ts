import type { ScreenDefinition } from "@/app/navigation/screen-definition";

export const screens: ScreenDefinition[] = [];

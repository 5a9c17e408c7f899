import { lazy } from "react";
import type { ScreenDefinition } from "@/app/navigation/screen-definition";

// Without the flag the bundler drops this branch, and the gallery with it.
export const screens: ScreenDefinition[] = process.env.EXPO_PUBLIC_GALLERY
  ? [
      {
        name: "Gallery",
        path: "/office/gallery",
        title: "Component gallery",
        component: lazy(() => import(".")),
        tile: "palette",
      },
    ]
  : [];

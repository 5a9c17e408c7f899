/** Australia's driver licence classes, each of which also covers those before it. */
export const LICENCE_CLASSES = ["C", "LR", "MR", "HR", "HC", "MC"] as const;
export type LicenceClass = (typeof LICENCE_CLASSES)[number];

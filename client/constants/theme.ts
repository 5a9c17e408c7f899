const brand = {
  0: "#F2FFFE",
  100: "#BEFDF8",
  400: "#3FE9DB",
  800: "#03A093",
  900: "#00877C",
  deep: "#007A7A",
} as const;

const neutral = {
  0: "#F7F7F7",
  100: "#E8E8E8",
  200: "#D0D0D0",
  500: "#898989",
  600: "#717171",
  700: "#5A5A5A",
  800: "#414141",
  900: "#2A2A2A",
} as const;

export const color = {
  page: "#FFFFFF",
  ink: "#000000",
  onDark: "#FFFFFF",
  muted: neutral[700],
  placeholder: neutral[600],
  card: neutral[0],
  rule: neutral[100],
  edge: neutral[200],
  controlEdge: neutral[500],
  track: neutral[100],
  link: brand.deep,
  focus: brand[900],
  wash: "#E5FEFC",
  error: "#CD1515",
  dangerFill: "#DD2626",
  warningFill: "#E9A840",
  scrim: "rgba(0, 0, 0, 0.7)",
  clear: "transparent",
} as const;

/** `text` keeps a contrast of 4.5 on `fill`, `wash` and white; `mark` keeps 3 on white. */
export const tones = {
  neutral: {
    text: neutral[800],
    fill: neutral[100],
    wash: neutral[0],
    edge: neutral[200],
    mark: neutral[600],
  },
  info: { text: "#0924B8", fill: "#C0C9FD", wash: "#F5F6FF", edge: "#8D9EF9", mark: "#2642DD" },
  brand: { text: brand.deep, fill: brand[100], wash: brand[0], edge: brand[800], mark: brand[900] },
  success: { text: "#0B6E0B", fill: "#D9F9D9", wash: "#F5FFF5", edge: "#8AD48A", mark: "#0E870E" },
  warning: { text: "#875300", fill: "#FDE6C0", wash: "#FFFBF5", edge: "#F2BB62", mark: "#B87509" },
  danger: { text: "#A00303", fill: "#FDC0C0", wash: "#FFF5F5", edge: "#F98D8D", mark: "#DD2626" },
} as const;

export type Tone = keyof typeof tones;

export const gradient = {
  button: [brand[400], brand[800]],
  rail: [brand[400], "#23837B"],
} as const;

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export type Space = keyof typeof space;

export const radius = {
  input: 8,
  card: 8,
  block: 10,
  button: 12,
  tab: 14,
  sheet: 16,
  full: 999,
} as const;

export const size = {
  target: 44,
  mouseRow: 32,
  button: 46,
  input: 52,
  driverAction: 56,
  header: 56,
  wideHeader: 72,
  icon: 24,
  smallIcon: 20,
  tinyIcon: 16,
  tabBar: 76,
  tabWidth: 90,
  tabHeight: 64,
  sidebar: 240,
} as const;

export const maxWidth = { narrow: 420, dialog: 480, form: 640, page: 1200 } as const;

export const breakpoint = { wide: 768, desktop: 1100 } as const;

export const shadow = {
  knob: "0 1px 2px rgba(0, 0, 0, 0.15)",
  floating: "0 2px 4px rgba(0, 0, 0, 0.1)",
  lifted: "0 8px 24px rgba(0, 0, 0, 0.18)",
} as const;

export const motionMs = { quick: 180, shimmer: 1200, toast: 5000 } as const;

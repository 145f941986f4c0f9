/** Hero cards and the manoeuvre banner are dark in both themes. */
const heroColors = {
  onHero: "#FFFFFF",
  onHeroMuted: "#C2DDD9",
  heroAccent: "#00FF88",
  heroWarning: "#FFC94D",
};

export const heroGradients = {
  green: ["#052E16", "#0A4A2A", "#06393A"],
  amber: ["#3A2205", "#573407", "#3B1E12"],
  navy: ["#0A1F3A", "#0F2855", "#14124A"],
} as const;

const darkColors = {
  background: "#050510",
  surface: "#0C0C1E",
  surfaceRaised: "#15152E",
  border: "#202044",
  textPrimary: "#F0F4FF",
  textMuted: "#98A2B8",
  primary: "#00FF88",
  onPrimary: "#03130A",
  info: "#00E5FF",
  warning: "#FFB300",
  danger: "#FF6B6B",
  ...heroColors,
};

export type ColorName = keyof typeof darkColors;

const lightColors: Record<ColorName, string> = {
  background: "#F0F4F8",
  surface: "#FFFFFF",
  surfaceRaised: "#EBF0F6",
  border: "#D9E0EA",
  textPrimary: "#10141C",
  textMuted: "#556072",
  primary: "#047857",
  onPrimary: "#FFFFFF",
  info: "#0369A1",
  warning: "#A14A06",
  danger: "#C62020",
  ...heroColors,
};

export type Tone = "primary" | "info" | "warning" | "danger" | "neutral";

/** The colour of a tone's text and icons. */
export const toneColorNames: Record<Tone, ColorName> = {
  primary: "primary",
  info: "info",
  warning: "warning",
  danger: "danger",
  neutral: "textMuted",
};

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  /** Opaque backgrounds, so that their contrast does not depend on the view behind them. */
  tints: Record<Tone, string>;
  scrim: string;
  map: Record<
    | "land"
    | "park"
    | "water"
    | "minorRoad"
    | "majorRoad"
    | "route"
    | "label"
    | "driver"
    | "driverArrow",
    string
  >;
}

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  tints: {
    primary: "#0A2926",
    info: "#082433",
    warning: "#271E15",
    danger: "#2B1624",
    neutral: "#1C1D33",
  },
  scrim: "rgba(0, 0, 0, 0.68)",
  map: {
    land: "#0A0C1B",
    park: "#0B2020",
    water: "#0B2240",
    minorRoad: "#1B2040",
    majorRoad: "#2B3260",
    route: darkColors.info,
    label: darkColors.textMuted,
    driver: "#FFFFFF",
    driverArrow: "#0B57D0",
  },
};

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tints: {
    primary: "#DBF0E7",
    info: "#DAEBF7",
    warning: "#FAEAD7",
    danger: "#FCE5E5",
    neutral: "#E3E8F0",
  },
  scrim: "rgba(16, 20, 28, 0.48)",
  map: {
    ...darkTheme.map,
    land: "#E6EBF0",
    park: "#CDE8D2",
    water: "#B5D6F2",
    minorRoad: "#F8FAFC",
    majorRoad: "#FFFFFF",
    route: lightColors.info,
    label: lightColors.textMuted,
  },
};

/** Returns `color` (#RRGGBB) with an alpha channel of `opacity` (0 to 1). */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, "0");
}

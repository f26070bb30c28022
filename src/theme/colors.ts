export type ColorScheme = "light" | "dark";

const DARK_COLORS = {
  background: "#121214",
  navigationBackground: "#18181B",
  surface: "#1E1E22",
  controlBackground: "#28282D",
  text: "#EDE8DF",
  secondaryText: "#C4C0B8",
  mutedText: "#9B9790",
  separator: "#2C2C2F",
  controlBorder: "#77746F",
  /** A fill. Amber text and icons use `accentText`. */
  accent: "#C8A84B",
  onAccent: "#121214",
  accentText: "#D4B65E",
  accentBackground: "#302B1D",
  hypothesis: "#B0A2CF",
  success: "#8FB283",
  danger: "#DB9090",
  info: "#86ABC0",
  switchThumb: "#FFFFFF",
  backdrop: "rgba(0, 0, 0, 0.6)",
  shadow: "rgba(0, 0, 0, 0.45)",
};

export type ColorName = keyof typeof DARK_COLORS;
export type ThemeColors = Record<ColorName, string>;

const LIGHT_COLORS: ThemeColors = {
  background: "#F7F4EE",
  navigationBackground: "#EFEBE2",
  surface: "#FFFFFF",
  controlBackground: "#EBE6DB",
  text: "#1F1D1A",
  secondaryText: "#4B4740",
  mutedText: "#676258",
  separator: "#E3DED2",
  controlBorder: "#8A8478",
  accent: "#D4B24F",
  onAccent: "#121214",
  accentText: "#7D5F0B",
  accentBackground: "#F5EBCB",
  hypothesis: "#64519A",
  success: "#3E6D33",
  danger: "#A53E3E",
  info: "#32657F",
  switchThumb: "#FFFFFF",
  backdrop: "rgba(31, 29, 26, 0.4)",
  shadow: "rgba(31, 29, 26, 0.2)",
};

export const COLORS_BY_SCHEME: Record<ColorScheme, ThemeColors> = { dark: DARK_COLORS, light: LIGHT_COLORS };

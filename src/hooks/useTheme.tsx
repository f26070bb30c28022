import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from "react";

import type { ColorScheme } from "../theme/colors";
import { createTheme, type Theme } from "../theme/theme";
import { useFontScale } from "./useFontScale";

const ThemeContext = createContext(createTheme("dark", 1));

export function ThemeProvider({ scheme, children }: { scheme: ColorScheme; children: ReactNode }): ReactElement {
  const fontScale = useFontScale();
  const theme = useMemo(() => createTheme(scheme, fontScale), [scheme, fontScale]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

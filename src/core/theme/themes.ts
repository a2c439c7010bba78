import { DefaultTheme, type Theme as NavigationTheme } from "@react-navigation/native";
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";

import { type Colors, darkColors, lightColors } from "./colors";

export interface Theme {
  isDark: boolean;
  colors: Colors;
  paperTheme: MD3Theme;
  navigationTheme: NavigationTheme;
}

function createPaperTheme(baseTheme: MD3Theme, colors: Colors): MD3Theme {
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.overlay,
      onSurface: colors.text,
      surfaceVariant: colors.fill,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.border,
      outlineVariant: colors.divider,
      error: colors.error,
      backdrop: colors.backdrop,
    },
  };
}

function createTheme(isDark: boolean): Theme {
  const colors = isDark ? darkColors : lightColors;
  return {
    isDark,
    colors,
    paperTheme: createPaperTheme(isDark ? MD3DarkTheme : MD3LightTheme, colors),
    navigationTheme: {
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.text,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.divider,
        notification: colors.errorSolid,
      },
    },
  };
}

export const lightTheme = createTheme(false);
export const darkTheme = createTheme(true);

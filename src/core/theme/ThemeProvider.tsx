import { StatusBar } from "expo-status-bar";
import { createContext, type PropsWithChildren, useContext } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";

import { darkTheme, lightTheme, type Theme } from "./themes";

const ThemeContext = createContext(lightTheme);

/** Provides the theme that matches the system colour scheme, to the app and to Paper. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const theme = useColorScheme() === "dark" ? darkTheme : lightTheme;
  return (
    <ThemeContext value={theme}>
      <StatusBar style="auto" />
      <PaperProvider theme={theme.paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export * from "./colors";
export * from "./metrics";
export * from "./ThemeProvider";
export type { Theme } from "./themes";

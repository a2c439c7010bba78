export * from "./colors";
export * from "./metrics";
export * from "./ThemeProvider";
export * from "./textScale";
export type { Theme } from "./themes";

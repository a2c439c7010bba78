import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";

import { createTemporaryFile } from "./files";

export interface Printer {
  /** Lays `html` out on A4 pages in a temporary PDF file and resolves with its URI. */
  printToFile(fileName: string, html: string): Promise<string>;
}

export const PAGE_MARGIN_POINTS = 48;

const A4_POINTS = { width: 595, height: 842 };

/** iOS takes these margins; Android takes those of the document's `@page` rule. */
const MARGINS = {
  top: PAGE_MARGIN_POINTS,
  right: PAGE_MARGIN_POINTS,
  bottom: PAGE_MARGIN_POINTS,
  left: PAGE_MARGIN_POINTS,
};

export const devicePrinter: Printer = {
  async printToFile(fileName, html) {
    const { uri } = await printToFileAsync({ html, ...A4_POINTS, margins: MARGINS });
    // The move names the file for the share sheet and includes it in the temporary file clean-up.
    const destination = createTemporaryFile(fileName);
    await new File(uri).move(destination);
    return destination.uri;
  },
};

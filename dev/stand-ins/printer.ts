import type { Printer } from "../../src/core/services/printer";
import { browserFiles } from "./files";

/** A page cannot write a PDF, so the file holds the HTML that a phone would print. */
export const browserPrinter: Printer = {
  printToFile: (fileName, html) => browserFiles.writeTextFile(`${fileName}.html`, html),
};

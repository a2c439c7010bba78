import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";

import { deviceFiles } from "./files";
import { devicePrinter } from "./printer";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));

test("printToFile moves the printed file to the requested name", async () => {
  const printedUri = await deviceFiles.writeTextFile("printed.pdf", "%PDF");
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: printedUri, numberOfPages: 1 });

  const uri = await devicePrinter.printToFile("Review.pdf", "<p>Plan</p>");

  expect(new File(uri).name).toBe("Review.pdf");
  expect(await new File(uri).text()).toBe("%PDF");
});

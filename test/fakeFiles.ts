import { createHash } from "node:crypto";

export function computeMd5(content: string) {
  return createHash("md5").update(content).digest("hex");
}

/** An in-memory file service. `contents` maps each URI to its text. */
export function createFakeFiles() {
  const contents = new Map<string, string>();

  function writeTemporaryFile(fileName: string, text: string) {
    contents.set(`temporary/${fileName}`, text);
    return `temporary/${fileName}`;
  }

  return {
    contents,
    pickFile: jest.fn(async () => null),
    shareFile: jest.fn(async () => {}),
    uploadFile: jest.fn(async () => ({ status: 501, body: "{}" })),
    downloadFile: jest.fn(async (_url, fileName) => ({
      status: 200,
      uri: writeTemporaryFile(fileName, ""),
    })),
    writeTextFile: jest.fn(async (fileName, text) => writeTemporaryFile(fileName, text)),
    deleteTemporaryFiles: jest.fn(async () => {}),
    getPersistentUri: (path) => `persistent/${path}`,
    getFileSize: jest.fn(async (uri) => contents.get(uri)?.length ?? 0),
    getFreeBytes: jest.fn(async () => 10 ** 10),
    computeMd5: async (uri) => computeMd5(contents.get(uri) ?? ""),
    async moveFile(sourceUri, destinationUri) {
      contents.set(destinationUri, contents.get(sourceUri));
      contents.delete(sourceUri);
    },
    concatenateFiles: jest.fn(async (sourceUris, destinationUri) => {
      contents.set(destinationUri, sourceUris.map((uri) => contents.get(uri)).join(""));
    }),
    deleteFile: async (uri) => void contents.delete(uri),
  };
}

import { getDocumentAsync } from "expo-document-picker";
import { File, UploadType } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { deviceFiles as files } from "./files";

jest.mock("expo-document-picker");
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const transferOptions = {
  headers: { Authorization: "Bearer a" },
  signal: new AbortController().signal,
  onProgress: jest.fn(),
};

test("concatenateFiles keeps every byte of files larger than its buffer", async () => {
  const texts = ["a".repeat(1024 * 1024 + 5), "bc"];
  const uris = await Promise.all(texts.map((text) => files.writeTextFile("segment.aac", text)));
  const joinedUri = files.getPersistentUri("joined.aac");
  await files.concatenateFiles(uris, joinedUri);
  expect((await new File(joinedUri).text()) === texts.join("")).toBe(true);
});

test("a missing file has size 0 and can be deleted", async () => {
  const uri = files.getPersistentUri("missing.aac");
  await files.deleteFile(uri);
  expect(await files.getFileSize(uri)).toBe(0);
});

test.each([
  ["ವರದಿ año.pdf", "ವರದಿ año.pdf"],
  ["../50% #1.csv", ".._50_ _1.csv"],
  ["..", "_"],
])("the temporary file for %j is named %j", async (fileName, expectedName) => {
  const uri = await files.writeTextFile(fileName, "text");
  expect(decodeURIComponent(uri.split("/").at(-1))).toBe(expectedName);
});

test("deleteTemporaryFiles leaves persistent files", async () => {
  const persistentUri = files.getPersistentUri("kept.aac");
  await files.moveFile(await files.writeTextFile("kept.aac", "audio"), persistentUri);
  const temporaryUri = await files.writeTextFile("export.csv", "text");
  await files.deleteTemporaryFiles();
  expect(await files.getFileSize(temporaryUri)).toBe(0);
  expect(await files.getFileSize(persistentUri)).toBe(5);
});

test("uploadFile streams from disk through the native multipart task", async () => {
  const upload = jest.spyOn(File.prototype, "upload");
  const fields = { name: "año.pdf" };
  const uri = await files.writeTextFile("report.pdf", "text");
  await files.uploadFile("https://api.example.com/attachments", uri, {
    ...transferOptions,
    fields,
  });
  expect(upload.mock.lastCall[1]).toMatchObject({
    uploadType: UploadType.MULTIPART,
    fieldName: "file",
    parameters: fields,
    headers: transferOptions.headers,
  });
});

test.each(["response has status 404", "response has status: 404"])(
  "downloadFile reads the status from %j",
  async (message) => {
    jest.spyOn(File, "downloadFileAsync").mockRejectedValueOnce(new Error(message));
    const result = await files.downloadFile("https://api.example.com/a", "a.pdf", transferOptions);
    expect(result).toEqual({ status: 404, uri: null });
  },
);

test("pickFile resolves with null on cancellation", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pickFile()).toBeNull();
});

test("pickFile asks for a copy in the cache, which outlives Android's access grant", async () => {
  const asset = { uri: "file:///cache/a.pdf", name: "Agenda.pdf", mimeType: "application/pdf" };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ ...asset, size: 12 }] });
  expect(await files.pickFile()).toEqual({ ...asset, sizeBytes: 12 });
  expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(true);
});

test("shareFile passes the type, by which Android lists the receiving apps", async () => {
  await files.shareFile("file:///cache/tasks.csv", "text/csv");
  expect(shareAsync).toHaveBeenCalledWith("file:///cache/tasks.csv", { mimeType: "text/csv" });
});

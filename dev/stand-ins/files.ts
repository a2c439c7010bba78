import { md5 } from "@noble/hashes/legacy.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import { randomUUID } from "expo-crypto";

import type { Files } from "../../src/core/services/files";
import { deleteBlobs, readBlob, writeBlob } from "./blobStore";

const TEMPORARY_PREFIX = "temporary/";

async function writeTemporaryBlob(fileName: string, blob: Blob): Promise<string> {
  const uri = `${TEMPORARY_PREFIX}${randomUUID()}/${fileName.replaceAll("/", "_")}`;
  await writeBlob(uri, blob);
  return uri;
}

function openFileChooser(mimeTypes: string[]): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.accept = mimeTypes.join(",");
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

export const browserFiles: Files = {
  async pickFile(mimeTypes = []) {
    const file = await openFileChooser(mimeTypes);
    if (!file) return null;
    const uri = await writeTemporaryBlob(file.name, file);
    return { uri, name: file.name, mimeType: file.type || undefined, sizeBytes: file.size };
  },

  /** A download stands in for the share sheet. */
  async shareFile(uri) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(await readBlob(uri));
    link.download = uri.slice(uri.lastIndexOf("/") + 1);
    link.click();
  },

  async uploadFile(url, uri, { headers, fields = {}, signal, onProgress }) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    form.append("file", await readBlob(uri), "upload");
    signal.throwIfAborted();

    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open("POST", url);
      for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
      request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = request.onabort = () => reject(new Error(`POST ${url} got no response.`));
      signal.addEventListener("abort", () => request.abort());
      request.send(form);
    });
  },

  async downloadFile(url, fileName, { headers, signal }) {
    const response = await fetch(url, { headers, signal });
    const uri = response.ok ? await writeTemporaryBlob(fileName, await response.blob()) : null;
    return { status: response.status, uri };
  },

  writeTextFile: (fileName, text) => writeTemporaryBlob(fileName, new Blob([text])),
  deleteTemporaryFiles: () =>
    deleteBlobs(IDBKeyRange.bound(TEMPORARY_PREFIX, `${TEMPORARY_PREFIX}\uffff`)),

  getPersistentUri: (path) => `persistent/${path}`,
  getFileSize: async (uri) => (await readBlob(uri)).size,

  async getFreeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },

  async computeMd5(uri) {
    return bytesToHex(md5(new Uint8Array(await (await readBlob(uri)).arrayBuffer())));
  },

  async moveFile(sourceUri, destinationUri) {
    await writeBlob(destinationUri, await readBlob(sourceUri));
    await deleteBlobs(sourceUri);
  },

  async concatenateFiles(sourceUris, destinationUri) {
    await writeBlob(destinationUri, new Blob(await Promise.all(sourceUris.map(readBlob))));
  },

  deleteFile: deleteBlobs,
};

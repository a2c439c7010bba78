import { randomUUID } from "expo-crypto";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths, UploadType } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export interface PickedFile {
  /** A copy in the cache directory. */
  uri: string;
  name: string;
  mimeType: string | undefined;
  sizeBytes: number;
}

export interface TransferOptions {
  headers: Record<string, string>;
  signal: AbortSignal;
  /** Receives the transferred fraction, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface UploadOptions extends TransferOptions {
  fields?: Record<string, string>;
  mimeType?: string;
}

export interface Files {
  /** Opens the document picker. Resolves with null if the user cancels. */
  pickFile(mimeTypes?: string[]): Promise<PickedFile | null>;
  /** Opens the share sheet, which also previews and saves. */
  shareFile(uri: string, mimeType?: string): Promise<void>;

  /** Streams `uri` as the multipart part `file`. Rejects only if no response arrives. */
  uploadFile(
    url: string,
    uri: string,
    options: UploadOptions,
  ): Promise<{ status: number; body: string }>;
  /** Streams `url` into a temporary file. `uri` is null unless `status` is a success. */
  downloadFile(
    url: string,
    fileName: string,
    options: TransferOptions,
  ): Promise<{ status: number; uri: string | null }>;
  /** Writes `text` as UTF-8 into a temporary file and resolves with its URI. */
  writeTextFile(fileName: string, text: string): Promise<string>;
  deleteTemporaryFiles(): Promise<void>;

  /** Resolves `path` in persistent storage. Store paths, not URIs: iOS updates move the directory. */
  getPersistentUri(path: string): string;
  /** Resolves with 0 for a missing file. */
  getFileSize(uri: string): Promise<number>;
  getFreeBytes(): Promise<number>;
  computeMd5(uri: string): Promise<string | null>;
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Replaces `destinationUri` with the bytes of `sourceUris`, in order. */
  concatenateFiles(sourceUris: string[], destinationUri: string): Promise<void>;
  /** Does nothing for a missing file. */
  deleteFile(uri: string): Promise<void>;
}

const COPY_BUFFER_BYTES = 1024 * 1024;
const MAX_FILE_NAME_CHARACTERS = 60;

function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, "temporary");
}

/** Removes path and URI syntax, and keeps the end of a long name: file systems allow 255 bytes. */
function sanitiseFileName(fileName: string): string {
  const characters = [...fileName.replace(/[/\\:*?"<>|%#[\]^\u0000-\u001f]/g, "_")];
  return characters.slice(-MAX_FILE_NAME_CHARACTERS).join("").replace(/^\.*$/, "_");
}

/** Each file gets its own directory, so that the share sheet shows `fileName` unchanged. */
export function createTemporaryFile(fileName: string): File {
  const directory = new Directory(getTemporaryDirectory(), randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, sanitiseFileName(fileName));
}

function appendFile(source: File, destination: File): void {
  const handle = source.open(FileMode.ReadOnly);
  try {
    for (let offset = 0; offset < source.size; offset += COPY_BUFFER_BYTES) {
      destination.write(handle.readBytes(COPY_BUFFER_BYTES), { append: true });
    }
  } finally {
    handle.close();
  }
}

export const deviceFiles: Files = {
  async pickFile(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const { uri, name, mimeType } = asset;
    return { uri, name, mimeType, sizeBytes: asset.size ?? new File(uri).size };
  },

  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),

  uploadFile: (url, uri, { fields, onProgress, ...options }) =>
    new File(uri).upload(url, {
      ...options,
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      parameters: fields,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),

  async downloadFile(url, fileName, { onProgress, ...options }) {
    try {
      const { uri } = await File.downloadFileAsync(url, createTemporaryFile(fileName), {
        ...options,
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress(totalBytes > 0 ? bytesWritten / totalBytes : 0),
      });
      return { status: 200, uri };
    } catch (error) {
      // Both systems report an HTTP error only in the exception's message.
      const status = /response has status:? (\d{3})/.exec(String(error))?.[1];
      if (!status) throw error;
      return { status: Number(status), uri: null };
    }
  },

  async writeTextFile(fileName, text) {
    const file = createTemporaryFile(fileName);
    file.create();
    file.write(text);
    return file.uri;
  },

  async deleteTemporaryFiles() {
    const directory = getTemporaryDirectory();
    if (directory.exists) directory.delete();
  },

  getPersistentUri: (path) => new File(Paths.document, path).uri,

  async getFileSize(uri) {
    const file = new File(uri);
    return file.exists ? file.size : 0;
  },

  getFreeBytes: async () => Paths.availableDiskSpace,

  computeMd5: async (uri) => new File(uri).md5,

  moveFile: (sourceUri, destinationUri) =>
    new File(sourceUri).move(new File(destinationUri), { overwrite: true }),

  async concatenateFiles(sourceUris, destinationUri) {
    const destination = new File(destinationUri);
    destination.create({ overwrite: true });
    for (const sourceUri of sourceUris) appendFile(new File(sourceUri), destination);
  },

  async deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};

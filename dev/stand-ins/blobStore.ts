/** The browser's file system: blobs by URI in IndexedDB, which survives a reload. */

const STORE_NAME = "blobs";

function awaitRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

let database: Promise<IDBDatabase> | undefined;

async function runRequest<Result>(createRequest: (store: IDBObjectStore) => IDBRequest<Result>) {
  if (!database) {
    const request = indexedDB.open("quorate.files");
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    database = awaitRequest(request);
  }
  const transaction = (await database).transaction(STORE_NAME, "readwrite");
  return awaitRequest(createRequest(transaction.objectStore(STORE_NAME)));
}

/** Resolves with an empty blob for a missing `uri`. */
export async function readBlob(uri: string): Promise<Blob> {
  return (await runRequest<Blob | undefined>((store) => store.get(uri))) ?? new Blob();
}

export async function writeBlob(uri: string, blob: Blob): Promise<void> {
  await runRequest((store) => store.put(blob, uri));
}

export async function deleteBlobs(uris: string | IDBKeyRange): Promise<void> {
  await runRequest((store) => store.delete(uris));
}

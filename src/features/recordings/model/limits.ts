const MEBIBYTE = 1024 * 1024;

export const MAX_DURATION_SEC = 3 * 3600;
export const WARNING_DURATION_SEC = MAX_DURATION_SEC - 10 * 60;
export const MAX_FILE_BYTES = 500 * MEBIBYTE;

/** Recording pauses below this, while the queue can still be saved. */
export const MIN_FREE_BYTES = 30 * MEBIBYTE;

export const PROCESSING_POLL_INTERVAL_MS = 5_000;

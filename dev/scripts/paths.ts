import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, "dev");
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");
/** Git-ignored: the secret key, media, mails and the web export. */
export const STATE_DIRECTORY = path.join(DEV_DIRECTORY, ".state");

export const PYTHON_EXECUTABLE = path.join(SERVER_DIRECTORY, ".venv/bin/python");

import { existsSync } from "node:fs";
import path from "node:path";

import { ROOT_DIRECTORY } from "./paths";

const DEFAULT_DATABASE_URL = "mysql+pymysql://root@127.0.0.1:3306/quorate_dev";
const DEFAULT_REDIS_URL = "redis://127.0.0.1:6379/0";

/** Environment variables for the server, by name. */
export type Settings = Record<string, string>;

export interface ServiceAddresses extends Settings {
  QUORATE_DATABASE_URL: string;
  QUORATE_REDIS_URL: string;
}

/** Adds the variables of the root `.env` file, if there is one. The environment takes precedence. */
export function loadEnvironmentFile(): void {
  const environmentFile = path.join(ROOT_DIRECTORY, ".env");
  if (existsSync(environmentFile)) process.loadEnvFile(environmentFile);
}

export function getServiceAddresses(): ServiceAddresses {
  return {
    QUORATE_DATABASE_URL: process.env.QUORATE_DATABASE_URL ?? DEFAULT_DATABASE_URL,
    QUORATE_REDIS_URL: process.env.QUORATE_REDIS_URL ?? DEFAULT_REDIS_URL,
  };
}

interface SettingsOptions {
  addresses: ServiceAddresses;
  secretKey: string;
  mediaDirectory: string;
  smtpUrl: string;
}

export function buildSettings(options: SettingsOptions): Settings {
  return {
    ...options.addresses,
    QUORATE_SECRET_KEY: options.secretKey,
    QUORATE_MEDIA_DIRECTORY: options.mediaDirectory,
    QUORATE_SMTP_URL: options.smtpUrl,
    QUORATE_MAIL_FROM: "Quorate <no-reply@quorate.example>",
    QUORATE_TRANSCRIBER: "pocketsphinx",
  };
}

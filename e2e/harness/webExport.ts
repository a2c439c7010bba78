/** Exports the dev entry for the browser and serves the result. */
import { createHash } from "node:crypto";
import { once } from "node:events";
import { createReadStream, existsSync, readFileSync, statSync } from "node:fs";
import { mkdir, readdir, rename, rm } from "node:fs/promises";
import { createServer } from "node:http";
import path from "node:path";

import { buildExpoCommand } from "../../dev/scripts/expo";
import { DEV_DIRECTORY, ROOT_DIRECTORY, STATE_DIRECTORY } from "../../dev/scripts/paths";
import { listenOnFreePort, LOOPBACK_HOST, runCommand } from "../../dev/scripts/processes";

const EXPORTS_DIRECTORY = path.join(STATE_DIRECTORY, "web");
const ROOT_SOURCES = /^(package-lock\.json|(app|babel|metro)\..*)$/;
const UNBUNDLED_PATHS = /^dev\/(\.|demo\/|scripts\/|server\/|node_modules\/)|\.test\.tsx?$/;
const CONTENT_TYPES: Record<string, string> = {
  ".css": "text/css",
  ".html": "text/html; charset=utf-8",
  ".js": "text/javascript; charset=utf-8",
  ".svg": "image/svg+xml",
};

async function listBundledFiles(directory: string): Promise<string[]> {
  const files: string[] = [];
  for (const entry of await readdir(path.join(ROOT_DIRECTORY, directory), {
    withFileTypes: true,
  })) {
    const file = `${directory}/${entry.name}`;
    if (UNBUNDLED_PATHS.test(entry.isDirectory() ? `${file}/` : file)) continue;
    files.push(...(entry.isDirectory() ? await listBundledFiles(file) : [file]));
  }
  return files;
}

async function hashSources(): Promise<string> {
  const files = [
    ...(await readdir(ROOT_DIRECTORY)).filter((name) => ROOT_SOURCES.test(name)),
    ...(await listBundledFiles("src")),
    ...(await listBundledFiles("dev")),
  ];
  const hash = createHash("sha256");
  for (const file of files.sort()) {
    hash.update(file).update(readFileSync(path.join(ROOT_DIRECTORY, file)));
  }
  return hash.digest("hex").slice(0, 16);
}

/** Returns the directory of the web export, which is rebuilt only when a source has changed. */
export async function exportWebApp(): Promise<string> {
  const exportDirectory = path.join(EXPORTS_DIRECTORY, await hashSources());
  if (existsSync(exportDirectory)) return exportDirectory;

  await rm(EXPORTS_DIRECTORY, { recursive: true, force: true });
  await mkdir(EXPORTS_DIRECTORY, { recursive: true });
  // An interrupted export must not be mistaken for a complete one.
  const partialDirectory = `${exportDirectory}.partial`;
  const args = ["export", "--platform=web", "--no-minify", `--output-dir=${partialDirectory}`];
  await runCommand(
    buildExpoCommand(args, { cwd: DEV_DIRECTORY, stdio: ["ignore", "ignore", "inherit"] }),
  );
  await rename(partialDirectory, exportDirectory);
  return exportDirectory;
}

/** Maps `url` to a file of the export. Any other path is a route of the app and gets its page. */
export function resolveExportedFile(exportDirectory: string, url: string): string {
  const { pathname } = new URL(url, "http://localhost");
  const file = path.join(exportDirectory, pathname);
  const isFile = statSync(file, { throwIfNoEntry: false })?.isFile();
  return isFile ? file : path.join(exportDirectory, "index.html");
}

export async function serveWebApp(exportDirectory: string) {
  const server = createServer((request, response) => {
    const file = resolveExportedFile(exportDirectory, request.url ?? "/");
    const contentType = CONTENT_TYPES[path.extname(file)] ?? "application/octet-stream";
    response.writeHead(200, { "Content-Type": contentType });
    createReadStream(file).pipe(response);
  });
  const port = await listenOnFreePort(server);
  return {
    url: `http://${LOOPBACK_HOST}:${port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}

/** `npm run check:release`: checks the native configuration and the exported iOS and Android bundles. */
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { buildExpoCommand } from "./expo";
import { findNativeConfigViolations } from "./nativeConfig";
import { DEV_DIRECTORY, ROOT_DIRECTORY } from "./paths";
import { runCommand } from "./processes";

const PLATFORMS = ["ios", "android"];
const API_URL = "https://api.quorate.example";
const MAX_BUNDLE_BYTES = 8_000_000;
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "dist");
// Source maps name modules by their path from the repository root.
const RELEASE_ENTRY = "/index.ts";
const NON_RELEASE_MODULE = /^\/(dev|e2e|test)\//;

function exportBundles(): Promise<void> {
  // The Hermes compiler has no build for Linux on Arm.
  const hasHermesCompiler = !(process.platform === "linux" && process.arch === "arm64");
  const args = [
    "export",
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    "--source-maps",
    `--output-dir=${OUTPUT_DIRECTORY}`,
    ...(hasHermesCompiler ? [] : ["--no-bytecode"]),
  ];
  return runCommand(
    buildExpoCommand(args, {
      cwd: ROOT_DIRECTORY,
      variables: { EXPO_PUBLIC_API_URL: API_URL },
      stdio: ["ignore", "ignore", "inherit"],
    }),
  );
}

function readTestLogins(): string[] {
  const source = readFileSync(path.join(DEV_DIRECTORY, "demo/logins.json"), "utf8");
  const { password, emails } = JSON.parse(source) as { password: string; emails: string[] };
  return [password, ...emails];
}

function listBundles(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  return readdirSync(directory)
    .filter((name) => !name.endsWith(".map"))
    .map((name) => path.join(directory, name));
}

function findViolations(bundlePath: string, testLogins: string[]): string[] {
  const bundle = readFileSync(bundlePath);
  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")) as { sources: string[] };
  const name = path.relative(OUTPUT_DIRECTORY, bundlePath);
  console.log(`${name}: ${bundle.length} bytes, ${sourceMap.sources.length} modules`);

  const violations = [
    ...sourceMap.sources.filter((source) => NON_RELEASE_MODULE.test(source)),
    ...testLogins.filter((login) => bundle.includes(login)),
  ].map((content) => `${name} contains ${content}.`);
  if (!sourceMap.sources.includes(RELEASE_ENTRY)) {
    violations.push(
      `The source map of ${name} lacks ${RELEASE_ENTRY}: its paths cannot be checked.`,
    );
  }
  if (!bundle.includes(API_URL)) {
    violations.push(`${name} lacks the EXPO_PUBLIC_API_URL of this export, ${API_URL}.`);
  }
  if (bundle.length > MAX_BUNDLE_BYTES) {
    violations.push(`${name} has ${bundle.length} bytes; the limit is ${MAX_BUNDLE_BYTES}.`);
  }
  return violations;
}

async function checkRelease(): Promise<void> {
  const testLogins = readTestLogins();
  await exportBundles();
  const violations = [
    ...findNativeConfigViolations(),
    ...PLATFORMS.flatMap(listBundles).flatMap((bundlePath) =>
      findViolations(bundlePath, testLogins),
    ),
  ];
  if (violations.length > 0) throw new Error(violations.join("\n"));
}

checkRelease().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

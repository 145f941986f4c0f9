import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

import { EXPO_ENVIRONMENT } from "../runner/environment";
import { EXPO_CLI_PATH, ROOT_DIRECTORY } from "../runner/paths";
import { type Bundle, findBundleErrors, formatMegabytes, MAX_BUNDLE_BYTES } from "./bundleChecks";

const PLATFORMS = ["ios", "android"] as const;
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "dist");
/** The Hermes compiler has no build for Linux on Arm. */
const HAS_HERMES_COMPILER = !(process.platform === "linux" && process.arch.startsWith("arm"));

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

function readOutputJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), "utf8"));
}

function readBundle(platform: Platform): Bundle {
  const bundlePath = readOutputJson<ExportMetadata>("metadata.json").fileMetadata[platform].bundle;
  return {
    byteCount: statSync(path.join(OUTPUT_DIRECTORY, bundlePath)).size,
    sources: readOutputJson<Pick<Bundle, "sources">>(`${bundlePath}.map`).sources,
  };
}

execFileSync(
  process.execPath,
  [
    EXPO_CLI_PATH,
    "export",
    ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
    ...["--output-dir", OUTPUT_DIRECTORY, "--max-workers", "2", "--source-maps"],
    ...(HAS_HERMES_COMPILER ? [] : ["--no-bytecode"]),
  ],
  { cwd: ROOT_DIRECTORY, env: EXPO_ENVIRONMENT, stdio: "inherit" },
);

const format = HAS_HERMES_COMPILER ? "Hermes bytecode" : "JavaScript";
console.log(`\nProduction bundles (${format}, limit ${formatMegabytes(MAX_BUNDLE_BYTES)})`);
for (const platform of PLATFORMS) {
  const bundle = readBundle(platform);
  console.log(`  ${platform.padEnd(9)}${formatMegabytes(bundle.byteCount)}`);
  for (const error of findBundleErrors(bundle)) {
    console.error(`    ${error}`);
    process.exitCode = 1;
  }
}

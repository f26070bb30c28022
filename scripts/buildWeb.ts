import { spawnSync } from "node:child_process";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { brotliCompressSync, constants, gzipSync } from "node:zlib";

import { generateSW } from "workbox-build";

const OUTPUT_DIRECTORY = "dist/web";
const COMPRESSIBLE_FILE_PATTERN = /\.(css|html|ico|js|json|svg|ttf|webmanifest)$/;
/** Qualities 10 and 11 are many times slower for a slightly smaller bundle. */
const BROTLI_QUALITY = 9;

const SERVICE_WORKER_FILE = "service-worker.js";
const REGISTRATION_FILE = "register-service-worker.js";
/** `navigator.serviceWorker` does not exist on a plain `http` origin. */
const REGISTRATION_SCRIPT = `addEventListener("load", () => navigator.serviceWorker?.register("/${SERVICE_WORKER_FILE}"));\n`;
const API_PATH_PATTERN = /^\/(auth|sync|health)([/?]|$)/;
/** Workbox's default of 2 MiB excludes the main bundle. */
const MAX_PRECACHED_FILE_BYTES = 16 * 1024 * 1024;

function exportWebApp(extraArguments: string[]): void {
  const exportArguments = ["export", "--platform", "web", "--output-dir", OUTPUT_DIRECTORY, ...extraArguments];
  const { status } = spawnSync(process.execPath, [require.resolve("expo/bin/cli"), ...exportArguments], {
    stdio: "inherit",
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

/** Only the build has a service worker, so only the build's index.html registers one. */
function addServiceWorkerRegistration(): void {
  const indexPath = path.join(OUTPUT_DIRECTORY, "index.html");
  const scriptTag = `<script src="/${REGISTRATION_FILE}" defer></script>`;
  writeFileSync(path.join(OUTPUT_DIRECTORY, REGISTRATION_FILE), REGISTRATION_SCRIPT);
  writeFileSync(indexPath, readFileSync(indexPath, "utf8").replace("</body>", `${scriptTag}</body>`));
}

/** The worker answers only for the files of the build and the routes of the app. It has no runtime cache. */
async function generateServiceWorker(): Promise<void> {
  const { warnings } = await generateSW({
    swDest: path.join(OUTPUT_DIRECTORY, SERVICE_WORKER_FILE),
    globDirectory: OUTPUT_DIRECTORY,
    globPatterns: ["**/*"],
    // The default ignores node_modules, which is part of each font's path.
    globIgnores: ["metadata.json"],
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
    // These file names contain a content hash, so the worker can reuse what the page has just downloaded.
    dontCacheBustURLsMatching: /^(_expo\/static|assets)\//,
    navigateFallback: "/index.html",
    navigateFallbackDenylist: [API_PATH_PATTERN],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    mode: "production",
    sourcemap: false,
  });
  if (warnings.length > 0) {
    throw new Error(`The precache manifest is incomplete: ${warnings.join(" ")}`);
  }
}

/** Writes the `.br` and `.gz` siblings that the server sends in place of each file. */
function compressFiles(): void {
  const relativePaths = readdirSync(OUTPUT_DIRECTORY, { recursive: true, encoding: "utf8" });
  for (const relativePath of relativePaths.filter((candidate) => COMPRESSIBLE_FILE_PATTERN.test(candidate))) {
    const filePath = path.join(OUTPUT_DIRECTORY, relativePath);
    const content = readFileSync(filePath);
    writeFileSync(
      `${filePath}.br`,
      brotliCompressSync(content, { params: { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY } }),
    );
    writeFileSync(`${filePath}.gz`, gzipSync(content));
  }
}

exportWebApp(process.argv.slice(2));
addServiceWorkerRegistration();
void generateServiceWorker().then(compressFiles);

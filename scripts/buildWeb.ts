import { spawnSync } from "node:child_process";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { brotliCompressSync, constants, gzipSync } from "node:zlib";

const OUTPUT_DIRECTORY = "dist/web";
const COMPRESSIBLE_FILE_PATTERN = /\.(css|html|ico|js|json|svg|ttf|webmanifest)$/;
/** Qualities 10 and 11 are many times slower for a slightly smaller bundle. */
const BROTLI_QUALITY = 9;

function exportWebApp(extraArguments: string[]): void {
  const exportArguments = ["export", "--platform", "web", "--output-dir", OUTPUT_DIRECTORY, ...extraArguments];
  const { status } = spawnSync(process.execPath, [require.resolve("expo/bin/cli"), ...exportArguments], {
    stdio: "inherit",
  });
  if (status !== 0) {
    process.exit(status ?? 1);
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
compressFiles();

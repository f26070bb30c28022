import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { brotliCompressSync, gzipSync } from "node:zlib";

import { beforeAll, expect, it } from "vitest";

import { setUpTestDatabase, startTestServer } from "../../../test/server/testServer";

const INDEX_HTML = "<!doctype html><title>Toido</title>";
const SCRIPT = "console.log('app');";
const SCRIPT_PATH = "/_expo/static/js/web/entry-0123abcd.js";
const FONT_PATH = "/assets/node_modules/@expo-google-fonts/outfit/Outfit.0123abcd.ttf";
const ALLOWED_ORIGIN = "https://app.example.com";

const database = setUpTestDatabase();
let outputDirectory: string;

beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), "toido-web-"));
  const files = {
    "private.txt": "private",
    "web/index.html": INDEX_HTML,
    "web/index.html.br": brotliCompressSync(INDEX_HTML),
    "web/service-worker.js": SCRIPT,
    [`web${FONT_PATH}`]: "font",
    [`web${SCRIPT_PATH}`]: SCRIPT,
    [`web${SCRIPT_PATH}.br`]: brotliCompressSync(SCRIPT),
    [`web${SCRIPT_PATH}.gz`]: gzipSync(SCRIPT),
  };
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(outputDirectory, name)), { recursive: true });
    writeFileSync(path.join(outputDirectory, name), content);
  }
  return () => rmSync(outputDirectory, { recursive: true });
});

async function fetchPath(urlPath: string, headers = {}, method = "GET") {
  const environment = { DATABASE_URL: database.url, CORS_ORIGINS: ALLOWED_ORIGIN };
  const server = await startTestServer(environment, path.join(outputDirectory, "web"));
  const response = await fetch(server.url + urlPath, { method, headers });
  return { status: response.status, headers: Object.fromEntries(response.headers), text: await response.text() };
}

it.each([
  ["gzip, br", "br"],
  ["gzip", "gzip"],
  ["identity", undefined],
])("answers Accept-Encoding %j with encoding %s", async (acceptEncoding, expectedEncoding) => {
  const { headers, text } = await fetchPath(SCRIPT_PATH, { "accept-encoding": acceptEncoding });

  expect(headers["content-encoding"]).toBe(expectedEncoding);
  expect(headers).toMatchObject({ "content-type": expect.stringContaining("javascript"), vary: "accept-encoding" });
  expect(text).toBe(SCRIPT);
});

it.each([
  [SCRIPT_PATH, "public, max-age=31536000, immutable"],
  [FONT_PATH, "public, max-age=31536000, immutable"],
  ["/", "no-cache"],
  ["/service-worker.js", "no-cache"],
  ["/health", "no-store"],
])("serves %s with Cache-Control %j", async (urlPath, expectedValue) => {
  expect(await fetchPath(urlPath)).toMatchObject({ status: 200, headers: { "cache-control": expectedValue } });
});

it("serves index.html for a navigation to a route of the app", async () => {
  const response = await fetchPath("/issues/123?query=a.b", { accept: "text/html" });

  expect(response).toMatchObject({ status: 200, text: INDEX_HTML });
});

it.each([
  ["/issues/123", "application/json"],
  ["/assets", "*/*"],
  ["/assets/", "*/*"],
  ["/_expo/static/js/web/missing.js", "text/html"],
])("answers 404 to %s with Accept %s", async (urlPath, accept) => {
  expect((await fetchPath(urlPath, { accept })).status).toBe(404);
});

it.each(["/..%2fprivate.txt", "/%252e%252e/private.txt", "/index.html%00.js", "/%25.js", `/${"a".repeat(300)}.js`])(
  "answers 4xx to the invalid file path %s",
  async (urlPath) => {
    expect([400, 404]).toContain((await fetchPath(urlPath)).status);
  },
);

it("sends a policy that allows only the app's own scripts", async () => {
  const { headers } = await fetchPath("/");

  expect(headers["content-security-policy"].split(";")).toContain("script-src 'self'");
});

it("sends a policy that works over plain http", async () => {
  const { headers } = await fetchPath("/");

  expect(headers["content-security-policy"].split(";")).not.toContain("upgrade-insecure-requests");
});

it.each([
  [ALLOWED_ORIGIN, ALLOWED_ORIGIN],
  ["https://other.example.com", undefined],
])("answers a preflight from %s with the allowed origin %s", async (origin, expectedOrigin) => {
  const { headers } = await fetchPath(
    "/auth/account",
    { origin, "access-control-request-method": "DELETE" },
    "OPTIONS",
  );

  expect(headers["access-control-allow-origin"]).toBe(expectedOrigin);
});

it("serves the API when the web directory does not exist", async () => {
  const server = await startTestServer({ DATABASE_URL: database.url }, path.join(outputDirectory, "missing"));

  expect(await server.sendRequest("GET /health")).toEqual({ status: 200, body: { status: "ok" } });
});

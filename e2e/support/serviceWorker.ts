import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";

import { expect, type Page } from "@playwright/test";

import type { BuiltServer } from "./builtServer";

const TRANSPORT_HEADERS = ["content-encoding", "content-length", "transfer-encoding", "etag", "last-modified"];

export interface DeploymentProxy extends BuiltServer {
  /** Changes index.html and its revision in the worker. Returns the new value of the body's `data-version`. */
  deployNewVersion: () => string;
}

export async function waitForServiceWorker(page: Page): Promise<void> {
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe("activated");
}

/** Forwards GET requests to `server`. Playwright's routes cannot change the script of an installed worker. */
export async function startDeploymentProxy(server: BuiltServer): Promise<DeploymentProxy> {
  let version = randomUUID();

  function insertVersion(text: string): string {
    return text
      .replace("<body>", `<body data-version="${version}">`)
      .replace(/"index\.html",revision:"[^"]+"/, `"index.html",revision:"${version}"`);
  }

  async function forwardRequest({ url, headers }: IncomingMessage, response: ServerResponse): Promise<void> {
    const upstream = await fetch(`${server.url}${url}`, { headers: { accept: headers.accept ?? "*/*" } });
    const isVersioned = url === "/service-worker.js" || upstream.headers.get("content-type")?.includes("text/html");
    const forwardedHeaders = [...upstream.headers].filter(([name]) => !TRANSPORT_HEADERS.includes(name));
    response.writeHead(upstream.status, Object.fromEntries(forwardedHeaders));
    response.end(isVersioned ? insertVersion(await upstream.text()) : Buffer.from(await upstream.arrayBuffer()));
  }

  const proxy = createServer((request, response) => void forwardRequest(request, response)).listen(0, "127.0.0.1");
  await once(proxy, "listening");

  return {
    ...server,
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    deployNewVersion: () => (version = randomUUID()),
    async stop() {
      proxy.close();
      proxy.closeAllConnections();
      await once(proxy, "close");
    },
  };
}
